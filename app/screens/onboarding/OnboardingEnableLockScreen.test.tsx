import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { FACTORY_SYSTEM_STATUS } from "@dev/samples/systemStatus"
import {
  advanceTime,
  changeDevice,
  doubleTap,
  pressButtons,
  pressControl,
  runAndSettle,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { openEnableLockStep, openGestureStep } from "@test/support/onboarding"
import { blockWrite } from "@test/support/storageFaults"

import { ADVANCE_DELAY_MS } from "./useAdvanceOnGrant"

async function chooseTimePin(state = {}) {
  const app = await openGestureStep(state)
  await pressButtons("Use Time PIN")
  return app
}

it.each([
  ["Turn the lock on", true],
  ["Not now", false],
])("after %j leaves isLockEnabled at %s", async (buttonName, expectedValue) => {
  const app = await openEnableLockStep()

  await pressButtons(buttonName)

  expect(app.device.isLockEnabled).toBe(expectedValue)
})

it("leaves the lock on after a double tap", async () => {
  const app = await chooseTimePin()

  await doubleTap("button", "Turn the lock on")

  expect(app.device.isLockEnabled).toBe(true)
})

it("does not claim to be ready while a permission is missing", async () => {
  const app = await openEnableLockStep()

  await changeDevice(app, { grants: { ...ALL_GRANTS, overlay: false } })

  expect(screen.getByRole("heading", { name: "Almost ready" })).toBeOnTheScreen()
})

it("leaves the lock off when the method cannot be stored", async () => {
  captureLoggedErrors()
  const app = await openEnableLockStep()
  await changeDevice(app, { behaviors: { storage: "fail" } })

  await pressButtons("Turn the lock on")

  expect(app.device.isLockEnabled).toBe(false)
})

it("stays on Home when a slow save finishes after Not now", async () => {
  const app = await chooseTimePin()
  const finishWrite = blockWrite(app, "setItem", "timePin")
  await pressButtons("Turn the lock on", "Not now")

  await runAndSettle(finishWrite)

  expect(screen.getByRole("switch", { name: "Lock enabled" })).toBeOnTheScreen()
})

it.each(["Not now", "Back"])("leaves the lock off when %j interrupts a slow save", async (name) => {
  const app = await chooseTimePin()
  const finishWrite = blockWrite(app, "setItem", "timePin")
  await pressButtons("Turn the lock on", name)

  await runAndSettle(finishWrite)

  expect(app.device.isLockEnabled).toBe(false)
})

it("can be tried again after the lock service has failed", async () => {
  captureLoggedErrors()
  const app = await chooseTimePin()
  jest.spyOn(app.services.lock, "setEnabled").mockRejectedValueOnce(new Error("no engine"))

  await pressButtons("Turn the lock on", "Turn the lock on")

  expect(screen.getByText("Now try it")).toBeOnTheScreen()
})

it("asks for a missing permission before it enables the lock", async () => {
  const app = await chooseTimePin()
  await changeDevice(app, { grants: { ...ALL_GRANTS, overlay: false } })

  await pressButtons("Allow display over apps", "Allow display over apps")
  await advanceTime(ADVANCE_DELAY_MS)
  await pressButtons("Turn the lock on")

  expect(app.device.isLockEnabled).toBe(true)
})

describe("the time PIN", () => {
  it("is saved with the chosen pattern", async () => {
    const app = await chooseTimePin()
    await pressButtons("Pattern")
    await pressControl("radio", /^Reverse all/)

    await pressButtons("Turn the lock on")

    expect(app.timePinSettings.value.config?.preset).toBe("revAll")
  })

  it("shows the digits that each pattern gives", async () => {
    await chooseTimePin()

    await pressButtons("Pattern")

    expect(screen.getByRole("radio", { name: /^Reverse all/ })).toHaveTextContent(/5390/)
  })

  it("is not saved when the owner goes back", async () => {
    const app = await chooseTimePin()

    await pressButtons("Back")

    expect(app.timePinSettings.value.config).toBeNull()
  })

  it("starts in the hour form of the clock", async () => {
    await chooseTimePin({ is24Hour: true })

    expect(screen.getByRole("img", { name: "PIN 2135" })).toBeOnTheScreen()
  })
})

describe("the fingerprint", () => {
  it("is offered with the Lock tab's warning", async () => {
    await chooseTimePin()

    expect(screen.getByText(/^With Fingerprint on/)).toBeOnTheScreen()
  })

  it("is turned on with one tap", async () => {
    const app = await chooseTimePin()

    await pressControl("switch", "Fingerprint")

    expect(app.device.lockOptions.isFingerprintEnabled).toBe(true)
  })

  it("has to be enrolled first", async () => {
    await chooseTimePin({ fingerprintAvailability: "notEnrolled" })

    await pressControl("switch", "Fingerprint")

    expect(screen.getByText("Add a fingerprint first")).toBeOnTheScreen()
  })

  it.each([
    ["Android's lock", { systemStatus: { ...FACTORY_SYSTEM_STATUS, isDeviceSecure: false } }],
    ["a sensor", { fingerprintAvailability: "noSensor" }],
  ])("is not offered without %s", async (_name, state) => {
    await chooseTimePin(state)

    expect(screen.queryByText("Fingerprint")).toBeNull()
  })
})
