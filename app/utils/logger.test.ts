import { captureLoggedErrors } from "@test/support/loggedErrors"

import { logError, logRejection } from "./logger"

it("logs the operation with the error's name, code and message", () => {
  const messages = captureLoggedErrors()

  logError("Reading settings", Object.assign(new TypeError("disk error"), { code: "EIO" }))

  expect(messages[0]).toMatch(/^Reading settings failed: TypeError: EIO: disk error\n/)
})

it.each([
  ["a property of the error", Object.assign(new Error("refused"), { password: "secret-value" })],
  ["the error's cause", new Error("refused", { cause: "secret-value" })],
  ["a thrown string", "secret-value"],
])("omits a secret in %s", (_name, error) => {
  const messages = captureLoggedErrors()

  logError("Sending mail", error)

  expect(messages[0]).not.toContain("secret-value")
})

it("logs a rejection instead of propagating it", async () => {
  const messages = captureLoggedErrors()

  await logRejection("Removing a photo", Promise.reject(new Error("read-only")))

  expect(messages).toEqual([expect.stringContaining("Removing a photo failed: Error: read-only")])
})
