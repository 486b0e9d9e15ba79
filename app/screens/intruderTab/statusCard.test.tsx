import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { changeDevice, openTab, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createAlertEvents, FAILED_ALERT } from "@test/support/mail"
import { EMAIL_SETTINGS, type OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

async function openIntruderTab({ intruderSettings, ...options }: OwnerOptions = {}) {
  const app = await renderHome({
    ...options,
    intruderSettings: { ...EMAIL_SETTINGS, ...intruderSettings },
  })
  await openTab("Intruder")
  return app
}

describe("e-mail", () => {
  it.each([
    [{ emailEnabled: false }, "Off"],
    [{ lastSendResult: null }, "Not tested"],
    [{ lastSendResult: "sent" }, "Working"],
    [{ lastSendResult: "timeout" }, "Not working"],
  ] as const)("with %j is shown as %s", async (intruderSettings, expectedText) => {
    await openIntruderTab({ intruderSettings })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each([
    ["wrongCredentials", /^The address or password is wrong/, "Fix e-mail"],
    ["appPasswordRequired", /^This account needs an app password/, "Fix e-mail"],
    ["browserSignInRequired", /^Sign in to the account in a browser first/, "Test again"],
    ["passwordsUnsupported", /^This provider does not accept passwords/, "Fix e-mail"],
    ["recipientRefused", /^The recipient was refused/, "Change recipient"],
    ["senderRefused", /^The sending address was refused/, "Fix e-mail"],
    ["connectionRefused", /^The server refused the connection/, "Fix e-mail"],
    ["serverBusy", /^The server is busy/, "Test again"],
  ] as const)("explains %s beside its fix", async (lastSendResult, reason, name) => {
    await openIntruderTab({ intruderSettings: { lastSendResult } })

    expect(screen.getByText(reason)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name })).toBeOnTheScreen()
  })

  it("counts the alerts that are waiting", async () => {
    await openIntruderTab({ behaviors: { mailer: "fail" }, events: createAlertEvents(2) })

    expect(screen.getByText(/2 alerts are waiting/)).toBeOnTheScreen()
  })

  it("marks the tab while it is not working", async () => {
    await renderHome({ intruderSettings: { ...EMAIL_SETTINGS, lastSendResult: "timeout" } })

    expect(screen.getByRole("tab", { name: "Intruder, E-mail isn’t working" })).toBeOnTheScreen()
  })

  it("says that an alert is being sent after an earlier failure", async () => {
    await openIntruderTab({
      intruderSettings: { lastSendResult: "timeout" },
      behaviors: { mailer: "hang" },
      events: createAlertEvents(1),
    })

    expect(screen.getByText(/An alert is being sent/)).toBeOnTheScreen()
  })

  describe("with an alert that a network without internet access has blocked", () => {
    beforeEach(async () => {
      await openIntruderTab({
        intruderSettings: { lastSendResult: "sent" },
        behaviors: { mailer: "fail" },
        mailFailureKind: "connectionFailed",
        isInternetUnverified: true,
        events: createAlertEvents(1),
      })
    })

    it("is waiting", () => {
      expect(screen.getByText("Waiting")).toBeOnTheScreen()
    })

    it("names the network as the cause", () => {
      expect(screen.getByText(/This network may have no internet access/)).toBeOnTheScreen()
    })

    it("offers Send now", () => {
      expect(screen.getByRole("button", { name: "Send now" })).toBeOnTheScreen()
    })
  })

  it("is not working when the account is unreadable", async () => {
    captureLoggedErrors()

    await openIntruderTab({
      intruderSettings: { lastSendResult: "sent" },
      secrets: { smtpAccount: "{" },
    })

    expect(screen.getByText(/^Your sending account couldn’t be read/)).toBeOnTheScreen()
  })

  it("sends earlier failed alerts with Send now", async () => {
    const events = createAlertEvents(2, FAILED_ALERT)
    const app = await openIntruderTab({ intruderSettings: { lastSendResult: "sent" }, events })

    await pressButtons("Send now")

    expect(app.device.outbox).toHaveLength(2)
  })
})

describe("the camera", () => {
  it("says that no alerts are sent while capture is off", async () => {
    await openIntruderTab({ intruderSettings: { enabled: false } })

    expect(screen.getByText(/no alerts are sent/)).toBeOnTheScreen()
  })

  it("offers its permission when that is missing", async () => {
    await openIntruderTab({ grants: { ...ALL_GRANTS, camera: false } })

    expect(screen.getByRole("button", { name: "Allow the camera" })).toBeOnTheScreen()
  })

  it("is ready again once a test follows a failed photo", async () => {
    captureLoggedErrors()
    const app = await openIntruderTab({ behaviors: { camera: "fail" } })
    await pressButtons("Take a test photo", "Close")
    await changeDevice(app, { behaviors: {} })

    await pressButtons("Test the camera", "Close")

    expect(screen.getByText("Ready")).toBeOnTheScreen()
  })
})
