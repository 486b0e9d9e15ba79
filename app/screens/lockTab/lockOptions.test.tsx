import { screen } from "@testing-library/react-native"

import { DEFAULT_LOCK_OPTIONS } from "@core/unlock/lockOptions"
import { changeDevice, pressButtons, pressControl, turnScreenOffAndOn } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import { renderApp, renderHome } from "@test/support/renderApp"
import { createTestApp, loadTestApp } from "@test/support/stores"

describe.each([
  ["Fingerprint", "isFingerprintEnabled", "Turn on", /^With Fingerprint on/],
  ["Full Phone app", "isPhoneAppAllowed", "Allow", /could see your contacts/],
] as const)("the switch %s", (name, option, confirmLabel, warning) => {
  it("warns about what it opens", async () => {
    await renderHome()

    await pressControl("switch", name)

    expect(screen.getByText(warning)).toBeOnTheScreen()
  })

  it.each([
    [confirmLabel, true],
    ["Cancel", false],
  ])("follows %s on its warning", async (buttonName, expectedValue) => {
    const app = await renderHome()

    await pressControl("switch", name)
    await pressButtons(buttonName)

    expect(app.device.lockOptions[option]).toBe(expectedValue)
  })

  it("turns off without a question", async () => {
    const app = await renderHome({ lockOptions: { ...DEFAULT_LOCK_OPTIONS, [option]: true } })

    await pressControl("switch", name)

    expect(app.device.lockOptions[option]).toBe(false)
  })

  it("stays on when turning it off cannot be stored", async () => {
    captureLoggedErrors()
    const lockOptions = { ...DEFAULT_LOCK_OPTIONS, [option]: true }
    await renderHome({ lockOptions, behaviors: { storage: "fail" } })

    await pressControl("switch", name)

    expect(screen.getByRole("switch", { name })).toBeChecked()
  })
})

describe("the Fingerprint row", () => {
  it("has no switch on a phone without a sensor", async () => {
    await renderHome({ fingerprintAvailability: "noSensor" })

    expect(screen.queryByRole("switch", { name: "Fingerprint" })).toBeNull()
  })

  it("can be turned off while the sensor is unavailable", async () => {
    const lockOptions = { ...DEFAULT_LOCK_OPTIONS, isFingerprintEnabled: true }
    const app = await renderHome({ lockOptions, fingerprintAvailability: "unavailable" })

    await pressControl("switch", "Fingerprint")

    expect(app.device.lockOptions.isFingerprintEnabled).toBe(false)
  })

  it("leads to the security settings when nothing is enrolled", async () => {
    const app = await renderHome({ fingerprintAvailability: "notEnrolled" })
    const openSettingsPage = jest.spyOn(app.services.permissions, "openSettingsPage")

    await pressControl("switch", "Fingerprint")
    await pressButtons("Open settings")

    expect(openSettingsPage).toHaveBeenCalledWith("security")
  })

  it("continues to its warning once a fingerprint is enrolled", async () => {
    const app = await renderHome({ fingerprintAvailability: "notEnrolled" })
    await pressControl("switch", "Fingerprint")

    await changeDevice(app, { fingerprintAvailability: "available" })

    expect(screen.getByText("Unlock with a fingerprint?")).toBeOnTheScreen()
  })
})

describe("Lock after", () => {
  async function selectDelay(name: string) {
    await pressButtons("Lock after")
    await pressControl("radio", name)
  }

  it.each([
    ["5 seconds", 5_000],
    ["30 seconds", 30_000],
    ["1 minute", 60_000],
  ])("stores %s", async (name, expectedDelayMs) => {
    const app = await renderHome()

    await selectDelay(name)

    expect(app.device.lockOptions.lockDelayMs).toBe(expectedDelayMs)
  })

  it("keeps another option whose save is still pending", async () => {
    const app = await renderHome({ behaviors: { storage: "hang" } })
    await pressControl("switch", "Fingerprint")
    await pressButtons("Turn on")
    await selectDelay("1 minute")

    await changeDevice(app, { behaviors: {} })

    expect(app.device.lockOptions).toMatchObject({
      isFingerprintEnabled: true,
      lockDelayMs: 60_000,
    })
  })

  it("leaves the next lock ready for input after a release at wake", async () => {
    const app = await renderHome()
    await selectDelay("1 minute")
    await turnScreenOffAndOn(app)

    await pressButtons("Lock now")

    expect(app.unlockStore.phase).toBe("input")
  })
})

it("reads the options again on Try again", async () => {
  captureLoggedErrors()
  const app = createTestApp(createOwnerState({ isLockEnabled: false }))
  jest.spyOn(app.services.lock, "getLockOptions").mockRejectedValueOnce(new Error("read failed"))
  await renderApp(await loadTestApp(app))

  await pressButtons("Try again")

  expect(screen.getByRole("button", { name: "Lock after" })).toBeOnTheScreen()
})
