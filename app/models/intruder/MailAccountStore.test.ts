import { MailError } from "@core/mail/mailFailure"
import { SAMPLE_ACCOUNT } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { captureWithEmail, createAlertEvents, FAILED_ALERT } from "@test/support/mail"
import { EMAIL_SETTINGS } from "@test/support/ownerState"
import {
  createPendingPromise,
  flushPromises,
  restartStores,
  startStores,
  type TestApp,
} from "@test/support/stores"

import { KEYCHAIN_TIMEOUT_MS } from "./MailAccountStore"

const WORKING_SETTINGS = { ...EMAIL_SETTINGS, lastSendResult: "sent" } as const

function saveAccount(app: TestApp) {
  return app.mailAccountStore.saveAccount({ ...SAMPLE_ACCOUNT, password: "corrected" })
}

function changeRecipient(app: TestApp) {
  app.mailAccountStore.changeRecipient("anna@example.com")
}

function sendTest(app: TestApp) {
  return app.mailAccountStore.sendTestMessage()
}

describe("the result of the latest send", () => {
  it.each([
    ["succeed", "sent"],
    ["fail", "wrongCredentials"],
  ] as const)("survives a restart when the mailer is set to %s", async (mailer, expectedResult) => {
    const app = await captureWithEmail({ behaviors: { mailer } })

    const restartedApp = await restartStores(app)

    expect(restartedApp.intruderSettings.value.lastSendResult).toBe(expectedResult)
  })

  it.each([
    ["account", saveAccount],
    ["recipient", changeRecipient],
  ])("is cleared by a new %s", async (_name, changeSettings) => {
    const app = await startStores({ intruderSettings: WORKING_SETTINGS })

    await changeSettings(app)

    expect(app.intruderSettings.value.lastSendResult).toBeNull()
  })

  it("ignores a send that started with the previous account", async () => {
    const app = await startStores({ behaviors: { mailer: "hang" } })
    const pendingTest = sendTest(app)
    await flushPromises()

    await saveAccount(app)
    app.updateDevice({ behaviors: {} })
    await pendingTest

    expect(app.intruderSettings.value.lastSendResult).toBeNull()
  })

  it("is recorded when a second read of the account ends during the send", async () => {
    const app = await startStores({ behaviors: { mailer: "hang" } })
    const pendingTest = sendTest(app)
    await flushPromises()

    await app.mailAccountStore.loadAccount()
    app.updateDevice({ behaviors: { mailer: "fail" } })
    await pendingTest

    expect(app.intruderSettings.value.lastSendResult).toBe("wrongCredentials")
  })

  it("ignores a connection failure without internet access", async () => {
    const app = await captureWithEmail({
      intruderSettings: WORKING_SETTINGS,
      isInternetUnverified: true,
      behaviors: { mailer: "fail" },
      mailFailureKind: "timeout",
    })

    expect(app.intruderSettings.value.lastSendResult).toBe("sent")
  })
})

it.each([
  ["a corrected account", saveAccount],
  ["a corrected recipient", changeRecipient],
  ["a passed test", sendTest],
])("sends every unsent alert at once after %s", async (_name, applyFix) => {
  const events = createAlertEvents(1, FAILED_ALERT)
  const app = await captureWithEmail({ behaviors: { mailer: "fail" }, events })
  app.updateDevice({ behaviors: {} })

  await applyFix(app)
  await flushPromises()

  expect(app.intruderLogStore.events.map(({ alerts }) => alerts[0].status)).toEqual([
    "sent",
    "sent",
  ])
})

it("resends at once an alert that fails after its account was corrected", async () => {
  const app = await captureWithEmail({ isAirplaneMode: true })
  app.send.mockImplementationOnce(async () => {
    await saveAccount(app)
    throw new MailError("wrongCredentials")
  })

  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(app.device.outbox).toHaveLength(1)
})

it("sends a test and an alert to the same normalised address", async () => {
  const app = await captureWithEmail({ isAirplaneMode: true })
  app.mailAccountStore.changeRecipient(" Anna＠Bücher.example ")

  app.updateDevice({ isAirplaneMode: false })
  await sendTest(app)
  await flushPromises()

  const to = "Anna@xn--bcher-kva.example"
  expect(app.device.outbox).toMatchObject([{ to }, { to }])
})

it("leaves e-mail off when an existing account is edited", async () => {
  const app = await startStores()

  await saveAccount(app)

  expect(app.intruderSettings.value.emailEnabled).toBe(false)
})

it("rejects a save when the keychain hangs", async () => {
  const app = await startStores()
  app.updateDevice({ behaviors: { storage: "hang" } })

  const result = saveAccount(app).catch((error) => error)
  await jest.advanceTimersByTimeAsync(KEYCHAIN_TIMEOUT_MS)

  expect(await result).toMatchObject({ name: "TimeoutError" })
})

it("keeps a saved account usable when an earlier read times out", async () => {
  captureLoggedErrors()
  const app = await startStores()
  jest.spyOn(app.services.secretStore, "getSecret").mockImplementationOnce(createPendingPromise)
  void app.mailAccountStore.loadAccount()
  await saveAccount(app)

  await jest.advanceTimersByTimeAsync(KEYCHAIN_TIMEOUT_MS)

  expect(app.mailAccountStore.accountStatus).toBe("loaded")
})

it("keeps the password out of key-value storage", async () => {
  const app = await captureWithEmail({ behaviors: { mailer: "fail" } })

  await app.mailAccountStore.saveAccount(SAMPLE_ACCOUNT)
  await flushPromises()

  expect(JSON.stringify(app.device.storage)).not.toContain(SAMPLE_ACCOUNT.password)
})
