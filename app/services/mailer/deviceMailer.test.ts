import { TurboModuleRegistry } from "react-native"

import { MailError } from "@core/mail/mailFailure"
import { encodeValue } from "@core/storage/storedFormat"
import { SAMPLE_ACCOUNT } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"

const nativeMail = { send: jest.fn() }

function sendMessage(storedAccount: string | null = encodeValue(SAMPLE_ACCOUNT)) {
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeMail)
  const { createDeviceMailer } = jest.requireActual("./deviceMailer")
  return createDeviceMailer(
    { getSecret: async () => storedAccount },
    { getInstant: jest.fn() }
  ).send("jo@example.com", "Subject", "Body", null)
}

it("passes the saved account to the native module", async () => {
  nativeMail.send.mockResolvedValue(undefined)

  await sendMessage()

  expect(nativeMail.send).toHaveBeenCalledWith(SAMPLE_ACCOUNT, {
    to: "jo@example.com",
    subject: "Subject",
    body: "Body",
    attachmentPath: null,
  })
})

it.each([null, "{"])(
  "rejects with noAccount when the stored account is %j",
  async (storedAccount) => {
    captureLoggedErrors()

    await expect(sendMessage(storedAccount)).rejects.toEqual(new MailError("noAccount"))
  }
)

it.each([
  ["hostNameMismatch", "hostNameMismatch"],
  ["EUNSPECIFIED", "unknown"],
] as const)("maps the native code %s to %s", async (code, expectedKind) => {
  captureLoggedErrors()
  nativeMail.send.mockRejectedValue({ code })

  await expect(sendMessage()).rejects.toEqual(new MailError(expectedKind))
})

it("logs an unreadable account without its password", async () => {
  const loggedErrors = captureLoggedErrors()

  await expect(sendMessage('{"password":hunter2}')).rejects.toThrow(MailError)

  expect(loggedErrors).toEqual([expect.not.stringContaining("hunter2")])
})
