import { screen, within } from "@testing-library/react-native"

import type { SystemStatus } from "@core/protection/checks"
import { STATUS_TIMEOUT_MS } from "@/models/lock/ProtectionStore"
import { durationsMs } from "@/theme"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { createProtectedStatus } from "@dev/samples/systemStatus"
import { updateSystemStatus } from "@dev/standIns/protectionService"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressButtons,
  runAndSettle,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { MINUTE_MS, type OwnerOptions, START_TIME } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

const PROTECTED_STATUS = createProtectedStatus(START_TIME - 23 * MINUTE_MS)

async function openCheck(status: Partial<SystemStatus> = {}, options?: OwnerOptions) {
  const app = await renderHome({ systemStatus: { ...PROTECTED_STATUS, ...status }, ...options })
  await pressButtons("Protection check")
  return app
}

function getRow(name: string) {
  return within(screen.getByRole("button", { name }))
}

it.each<[string, string, Partial<SystemStatus>]>([
  ["Accessibility", "Running", {}],
  ["Accessibility", "Stopped", { isServiceBound: false }],
  ["Lock test", "Today, 9:12 pm", {}],
  ["Battery", "Restricted", { battery: "restricted" }],
  ["Autostart", "Check", { manufacturer: "Xiaomi" }],
  ["Android’s screen lock", "Not set", { isDeviceSecure: false }],
])("shows %s as %j", async (rowName, expectedText, status) => {
  await openCheck(status)

  expect(getRow(rowName).getByText(expectedText)).toBeOnTheScreen()
})

it.each<[string, string, Partial<SystemStatus>]>([
  ["accessibility", "Restart accessibility", { isServiceBound: false }],
  ["battery", "Remove battery limits", { battery: "restricted" }],
  ["xiaomiPermissions", "Allow pop-up windows", { manufacturer: "Xiaomi" }],
  ["samsungNeverSleeping", "Keep Paraph awake", { manufacturer: "samsung" }],
  ["security", "Android’s screen lock", { isDeviceSecure: false }],
])("opens the Settings page %s from %j", async (expectedPage, buttonName, status) => {
  const app = await openCheck(status)
  const openSettingsPage = jest.spyOn(app.services.permissions, "openSettingsPage")

  await pressButtons(buttonName, "Open settings")

  expect(openSettingsPage.mock.calls).toEqual([[expectedPage]])
})

it("opens the app info when the maker's page does not exist", async () => {
  captureLoggedErrors()
  const app = await openCheck({ manufacturer: "Xiaomi" })
  const openSettingsPage = jest
    .spyOn(app.services.permissions, "openSettingsPage")
    .mockRejectedValueOnce(new Error("no Activity"))

  await pressButtons("Pop-up windows", "Open settings")

  expect(openSettingsPage).toHaveBeenLastCalledWith("appInfo")
})

it("reports the fix when the owner returns from Settings", async () => {
  const app = await openCheck({ battery: "restricted" })
  await pressButtons("Remove battery limits", "Open settings")

  await runAndSettle(() => updateSystemStatus(app.device, { battery: "unrestricted" }))

  expect(screen.getByText("Android reports that this is done.")).toBeOnTheScreen()
})

it("opens the step of a missing permission", async () => {
  await openCheck({}, { grants: { ...ALL_GRANTS, notifications: false } })

  await pressButtons("Notifications")

  expect(screen.getByRole("button", { name: "Allow notifications" })).toBeOnTheScreen()
})

it("says when the system last stopped the app", async () => {
  await openCheck({ lastSystemStopMs: START_TIME - 24 * 60 * MINUTE_MS })

  expect(screen.getByText(/^Yesterday, 9:35 pm/)).toBeOnTheScreen()
})

it("opens from the notification about a stopped service", async () => {
  const app = await renderHome()
  jest
    .spyOn(app.services.permissions, "consumeRequestedPermission")
    .mockResolvedValueOnce("accessibility")

  await runAndSettle(() => updateSystemStatus(app.device, { isServiceBound: false }))

  expect(getRow("Accessibility").getByText("Stopped")).toBeOnTheScreen()
})

describe("the lock test", () => {
  it("does not report an earlier pass as its result", async () => {
    await openCheck()

    await pressButtons("Test the lock again")

    expect(screen.getByText("Waiting for the screen to turn off.")).toBeOnTheScreen()
  })

  it("passes once the lock screen has appeared after a screen-off", async () => {
    const app = await openCheck({ lockTest: null })
    await pressButtons("Test the lock")

    await turnScreenOffAndOn(app)
    await drawShape("Z")
    await advanceTime(durationsMs.unlock)

    expect(screen.getByText("Passed. The lock screen appeared.")).toBeOnTheScreen()
  })

  it("does not wait for a screen-off while the lock is off", async () => {
    await openCheck({ lockTest: null }, { isLockEnabled: false })

    await pressButtons("Lock test")

    expect(screen.queryByText("Waiting for the screen to turn off.")).toBeNull()
  })
})

describe("with the lock off", () => {
  it("turns it on", async () => {
    const app = await openCheck({}, { isLockEnabled: false })

    await pressButtons("Turn on")

    expect(app.device.isLockEnabled).toBe(true)
  })

  it("names the permission that keeps it off", async () => {
    await openCheck({}, { isLockEnabled: false, grants: { ...ALL_GRANTS, overlay: false } })

    expect(screen.getByText("Allow Paraph to display over apps first.")).toBeOnTheScreen()
  })
})

describe("the confirmation of a maker step", () => {
  async function confirmStep(options?: OwnerOptions) {
    const app = await openCheck({ manufacturer: "HUAWEI" }, options)
    await pressButtons("App launch", "I’ve done this")
    return app
  }

  it("is shown as the owner's", async () => {
    await confirmStep()

    expect(getRow("App launch").getByText("Confirmed by you")).toBeOnTheScreen()
  })

  it("completes the check", async () => {
    await confirmStep()

    expect(screen.getByText("You’re protected")).toBeOnTheScreen()
  })

  it("can be withdrawn", async () => {
    await confirmStep()

    await pressButtons("App launch", "Mark as not done")

    expect(getRow("App launch").getByText("Check")).toBeOnTheScreen()
  })

  it("is invalidated by a later system stop", async () => {
    const app = await confirmStep()

    await runAndSettle(() => updateSystemStatus(app.device, { lastSystemStopMs: START_TIME }))

    expect(getRow("App launch").getByText("Stopped since you confirmed it")).toBeOnTheScreen()
  })

  it("reports a failed save in its sheet", async () => {
    captureLoggedErrors()

    await confirmStep({ behaviors: { storage: "fail" } })

    expect(screen.getByText("Not saved. Try again.")).toBeOnTheScreen()
  })

  it("has no effect when it cannot be stored", async () => {
    captureLoggedErrors()

    await confirmStep({ behaviors: { storage: "fail" } })

    expect(getRow("App launch").getByText("Check")).toBeOnTheScreen()
  })
})

describe.each(["fail", "hang"] as const)("when the status read is set to %s", (behavior) => {
  async function breakStatusRead() {
    captureLoggedErrors()
    const app = await openCheck()
    await changeDevice(app, { behaviors: { protection: behavior } })
    await advanceTime(STATUS_TIMEOUT_MS)
    return app
  }

  it("replaces the earlier result with Check", async () => {
    await breakStatusRead()

    expect(getRow("Accessibility").getByText("Check")).toBeOnTheScreen()
  })

  it("reads again on Try again", async () => {
    const app = await breakStatusRead()
    jest.spyOn(app.services.protection, "getSystemStatus").mockResolvedValue(PROTECTED_STATUS)

    await pressButtons("Try again")

    expect(screen.getByText("You’re protected")).toBeOnTheScreen()
  })
})
