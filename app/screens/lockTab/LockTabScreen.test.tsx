import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { createProtectedStatus } from "@dev/samples/systemStatus"
import {
  advanceTime,
  changeDevice,
  doubleTap,
  drawShape,
  openTab,
  pressButtons,
  pressControl,
  recordSamples,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { START_TIME } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

describe("the headline", () => {
  const systemStatus = createProtectedStatus(START_TIME)

  it.each([
    ["Protected", { systemStatus }],
    ["Needs attention", { systemStatus: { ...systemStatus, isServiceBound: false } }],
    ["Off", { systemStatus, isLockEnabled: false }],
    ["Checking…", { systemStatus, behaviors: { protection: "hang" } }],
  ])("can be %s", async (name, options) => {
    await renderHome(options)

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
  })

  it("becomes Protected after the first real unlock", async () => {
    const app = await renderHome({ systemStatus: { ...systemStatus, lockTest: null } })

    await turnScreenOffAndOn(app)
    await drawShape("Z")
    await advanceTime(durationsMs.unlock)

    expect(screen.getByRole("heading", { name: "Protected" })).toBeOnTheScreen()
  })

  it("does not become Protected after a screen-off that follows Lock now", async () => {
    const app = await renderHome({ systemStatus: { ...systemStatus, lockTest: null } })
    await pressButtons("Lock now")

    await turnScreenOffAndOn(app)
    await drawShape("Z")
    await advanceTime(durationsMs.unlock)

    expect(screen.getByRole("heading", { name: "Needs attention" })).toBeOnTheScreen()
  })
})

it("turns the lock on from the last row of the set-up list", async () => {
  const app = await renderHome({ isLockEnabled: false })

  await pressButtons("Turn the lock on")

  expect(app.device.isLockEnabled).toBe(true)
})

describe("the permission banner", () => {
  it.each([
    ["Camera", "See who tried to get in"],
    ["Notifications", "Know if the lock stops"],
  ])("leads to %s when two permissions are missing", async (buttonName, name) => {
    await renderHome({ grants: { ...ALL_GRANTS, camera: false, notifications: false } })

    await pressButtons(buttonName)

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
  })

  it.each([
    ["location", { intruderSettings: { locationEnabled: true } }],
    ["notificationAccess", { widgets: { isMusicEnabled: true } }],
  ])("asks for %s when its feature is on", async (permission, options) => {
    await renderHome({ ...options, grants: { ...ALL_GRANTS, [permission]: false } })

    expect(screen.getByRole("button", { name: "Turn on" })).toBeOnTheScreen()
  })

  it.each(["location", "notificationAccess"])(
    "does not ask for %s by default",
    async (permission) => {
      await renderHome({ grants: { ...ALL_GRANTS, [permission]: false } })

      expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull()
    }
  )
})

describe("the master switch", () => {
  it.each([
    [
      { shapes: [], grants: { ...ALL_GRANTS, overlay: false } },
      "Add a gesture or choose Time PIN first.",
    ],
    [{ grants: { ...ALL_GRANTS, overlay: false } }, "Allow Paraph to display over apps first."],
    [
      { grants: { ...ALL_GRANTS, accessibility: false } },
      "Turn on accessibility for Paraph first.",
    ],
  ])("names the first missing requirement of %j", async (options, expectedMessage) => {
    await renderHome({ ...options, isLockEnabled: false })

    await pressControl("switch", "Lock enabled")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it("follows the native state when the phone disables the lock", async () => {
    const app = await renderHome()

    await changeDevice(app, { isLockEnabled: false })

    expect(screen.getByRole("switch", { name: "Lock enabled" })).not.toBeChecked()
  })

  it("switches once for a double tap", async () => {
    const app = await renderHome({ isLockEnabled: false })
    const setEnabled = jest.spyOn(app.services.lock, "setEnabled")

    await doubleTap("switch", "Lock enabled")

    expect(setEnabled.mock.calls).toEqual([[true]])
  })
})

describe("the unlock method", () => {
  it("is unchanged when the owner leaves the set-up of another", async () => {
    await renderHome()

    await pressControl("radio", "Time PIN")
    await pressButtons("Back")

    expect(screen.getByRole("radio", { name: "Gesture" })).toBeChecked()
  })

  it("becomes Both after the set-up of each method", async () => {
    await renderHome({ shapes: [], isLockEnabled: false })

    await pressControl("radio", "Both")
    await recordSamples("Z", "Z", "Z")
    await pressButtons("Save")

    expect(screen.getByRole("radio", { name: "Both" })).toBeChecked()
  })
})

it.each([
  [true, "Draw to unlock"],
  [false, "Turn the lock on first."],
])("on Lock now with isLockEnabled %s, shows %j", async (isLockEnabled, expectedText) => {
  await renderHome({ isLockEnabled })

  await pressButtons("Lock now")

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe("a lost permission", () => {
  const grants = { ...ALL_GRANTS, accessibility: false }

  it("has a banner that opens its step", async () => {
    await renderHome({ grants })

    await pressButtons("Turn on")

    expect(screen.getByRole("heading", { name: "Keep the lock in place" })).toBeOnTheScreen()
  })

  it("has a notification that opens its step", async () => {
    const app = await renderHome()
    jest
      .spyOn(app.services.permissions, "consumeRequestedPermission")
      .mockResolvedValueOnce("accessibility")

    await changeDevice(app, { grants })

    expect(screen.getByRole("heading", { name: "Keep the lock in place" })).toBeOnTheScreen()
  })
})

describe("storage faults", () => {
  beforeEach(() => {
    captureLoggedErrors()
  })

  it("name the data that could not be read", async () => {
    await renderHome({ storage: { appearance: "{", "gesture/damaged": "[]" } })

    expect(screen.getByText(/check: Appearance settings, Gestures$/)).toBeOnTheScreen()
  })

  it("are reported on the Welcome screen when the settings are lost", async () => {
    await renderHome({ storage: { settings: "{" } })

    expect(screen.getByText(/check: Lock settings/)).toBeOnTheScreen()
  })

  it("can be dismissed", async () => {
    await renderHome({ storage: { appearance: "{" } })

    await pressButtons("Dismiss")

    expect(screen.queryByText("Some data couldn’t be read")).toBeNull()
  })

  it("are reported on the screen where a change fails to save", async () => {
    await renderHome({ behaviors: { storage: "fail" } })

    await openTab("Intruder", "Wrong attempts: increase")

    expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen()
  })
})

describe("the ad banner", () => {
  it.each(["Lock", "Intruder", "Appearance"])("is on the %s tab", async (tabName) => {
    await renderHome()

    await openTab(tabName)

    expect(screen.getByTestId("ad-banner")).toBeOnTheScreen()
  })

  it("is not on a screen above the tabs", async () => {
    await renderHome()

    await pressButtons("Privacy")

    expect(screen.queryByTestId("ad-banner")).toBeNull()
  })
})
