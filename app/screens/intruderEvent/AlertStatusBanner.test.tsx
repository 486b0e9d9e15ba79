import { screen } from "@testing-library/react-native"

import { changeDevice, doubleTap, fillField, openTab, pressButtons } from "@test/support/input"
import { captureWithEmail, createAlertEvents, FAILED_ALERT } from "@test/support/mail"
import { EMAIL_SETTINGS, type OwnerOptions } from "@test/support/ownerState"
import { renderApp, renderHome } from "@test/support/renderApp"

async function openNewRecord(options: OwnerOptions) {
  const app = await captureWithEmail(options)
  app.updateDevice({ isLocked: false, isLockVisible: false })
  await renderApp(app)
  await openTab("Intruder", /3 attempts/)
  return app
}

it.each(["mailer", "camera"])("says Sending… while the %s hangs", async (service) => {
  await openNewRecord({ behaviors: { [service]: "hang" } })

  expect(screen.getByText("Sending…")).toBeOnTheScreen()
  expect(screen.queryByText(/as soon as the phone is online/)).toBeNull()
})

it("says that an alert waits for the network", async () => {
  await openNewRecord({ isAirplaneMode: true })

  expect(screen.getByText("It will be sent as soon as the phone is online.")).toBeOnTheScreen()
})

it("says when an alert to a busy server will be retried", async () => {
  await openNewRecord({ behaviors: { mailer: "fail" }, mailFailureKind: "serverBusy" })

  expect(
    screen.getByText(/^The server is busy. The alert will be retried at 9:36/)
  ).toBeOnTheScreen()
})

it("sends the alert to a recipient that is corrected on the record", async () => {
  const app = await openNewRecord({
    behaviors: { mailer: "fail" },
    mailFailureKind: "recipientRefused",
  })
  await changeDevice(app, { behaviors: {} })

  await pressButtons("Change recipient")
  fillField("E-mail address", "anna@example.com")
  await pressButtons("Save")

  expect(app.device.outbox).toMatchObject([{ to: "anna@example.com" }])
})

describe("Send now", () => {
  it("sends a queued alert once for a double tap", async () => {
    const app = await openNewRecord({ behaviors: { mailer: "fail" } })
    await changeDevice(app, { behaviors: {} })

    await doubleTap("button", "Send now")

    expect(app.device.outbox).toHaveLength(1)
  })

  it.each([
    [true, "Send now"],
    [false, "Turn on e-mail and send"],
  ])(
    "sends only this record's failed alert when emailEnabled is %s",
    async (emailEnabled, name) => {
      const intruderSettings = { ...EMAIL_SETTINGS, emailEnabled }
      const app = await renderHome({ intruderSettings, events: createAlertEvents(2, FAILED_ALERT) })

      await openTab("Intruder", /3 attempts/, name)

      expect(app.device.outbox).toHaveLength(1)
    }
  )

  it.each([
    [{ mailFailureKind: "serverBusy" }, "The server is busy."],
    [
      { mailFailureKind: "connectionFailed", isInternetUnverified: true },
      "The server couldn’t be reached. This network may have no internet access.",
    ],
  ] as const)("reports a repeated failure with %j", async (options, expectedText) => {
    await openNewRecord({ behaviors: { mailer: "fail" }, ...options })

    await pressButtons("Send now")

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("hides its error when the alert is sent automatically", async () => {
    const app = await openNewRecord({ isAirplaneMode: true })
    await pressButtons("Send now")

    await changeDevice(app, { isAirplaneMode: false })

    expect(screen.queryByText("Your phone is offline.")).toBeNull()
  })

  it("hides the offline error as soon as the alert is being sent", async () => {
    const app = await openNewRecord({ isAirplaneMode: true, behaviors: { mailer: "hang" } })
    await pressButtons("Send now")

    await changeDevice(app, { isAirplaneMode: false })

    expect(screen.queryByText("Your phone is offline.")).toBeNull()
  })

  it("says when the phone is offline", async () => {
    await openNewRecord({ isAirplaneMode: true })

    await pressButtons("Send now")

    expect(screen.getByText("Your phone is offline.")).toBeOnTheScreen()
  })
})

it("names the e-mail as what failed in the log", async () => {
  await renderHome({ events: createAlertEvents(1, FAILED_ALERT) })

  await openTab("Intruder", "All records")

  expect(screen.getByText("E-mail failed")).toBeOnTheScreen()
})
