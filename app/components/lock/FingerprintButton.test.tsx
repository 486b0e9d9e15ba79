import { screen } from "@testing-library/react-native"

import { DEFAULT_LOCK_OPTIONS } from "@core/unlock/lockOptions"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressButtons,
  pressKeys,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import { renderApp, renderLockScreen } from "@test/support/renderApp"
import { createPendingPromise, createTestApp, flushPromises } from "@test/support/stores"

const BUTTON_NAME = "Unlock with fingerprint"
const lockOptions = { ...DEFAULT_LOCK_OPTIONS, isFingerprintEnabled: true }

it("is absent by default", async () => {
  await renderLockScreen()

  expect(screen.queryByRole("button", { name: BUTTON_NAME })).toBeNull()
})

it("is absent during a lockout", async () => {
  await renderLockScreen({ lockOptions, attempts: { failedCount: 9 } })

  await drawShape("O")

  expect(screen.queryByRole("button", { name: BUTTON_NAME })).toBeNull()
})

it.each([
  ["available", "notEnrolled", false],
  ["notEnrolled", "available", true],
] as const)(
  "is on the next lock after the availability changes from %s to %s: %s",
  async (previousAvailability, fingerprintAvailability, isShown) => {
    const app = await renderLockScreen({
      lockOptions,
      fingerprintAvailability: previousAvailability,
    })
    await drawShape("Z")
    await changeDevice(app, { fingerprintAvailability })

    await turnScreenOffAndOn(app)

    expect(screen.queryByRole("button", { name: BUTTON_NAME }) !== null).toBe(isShown)
  }
)

it("unlocks when Android accepts the fingerprint", async () => {
  const app = await renderLockScreen({ lockOptions })

  await pressButtons(BUTTON_NAME)

  expect(app.device.isLocked).toBe(false)
})

it("leads to the intruder notice", async () => {
  await renderLockScreen({ lockOptions })
  for (const shape of ["O", "O", "O"] as const) await drawShape(shape)

  await pressButtons(BUTTON_NAME)

  expect(screen.getByText("Someone tried to unlock your phone (3 attempts)")).toBeOnTheScreen()
})

it.each([
  ["cancelled", /^Fingerprint cancelled/],
  ["lockedOut", /^Fingerprint is blocked/],
  ["unavailable", /^Fingerprint isn’t available/],
] as const)("explains the result %s", async (fingerprintResult, expectedText) => {
  await renderLockScreen({ lockOptions, fingerprintResult })

  await pressButtons(BUTTON_NAME)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe("the explanation of a result", () => {
  async function showExplanation() {
    await renderLockScreen({ lockOptions, fingerprintResult: "lockedOut" })
    await pressButtons("Use recovery PIN", BUTTON_NAME)
  }

  it("has no timeout", async () => {
    await showExplanation()

    await advanceTime(10_000)

    expect(screen.getByText(/^Fingerprint is blocked/)).toBeOnTheScreen()
  })

  it("ends when an attempt starts", async () => {
    await showExplanation()

    await pressKeys("7")

    expect(screen.getByText("Enter recovery PIN")).toBeOnTheScreen()
  })

  it("ends when the method changes", async () => {
    await showExplanation()

    await pressButtons("Back")

    expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
  })
})

it("treats a native error as unavailable", async () => {
  captureLoggedErrors()
  const app = await renderLockScreen({ lockOptions })
  jest.spyOn(app.services.lock, "requestFingerprint").mockRejectedValue(new Error("no Activity"))

  await pressButtons(BUTTON_NAME)

  expect(screen.getByText(/^Fingerprint isn’t available/)).toBeOnTheScreen()
})

it("leaves the canvas usable while the prompt hangs", async () => {
  const app = await renderLockScreen({ lockOptions, fingerprintResult: "pending" })
  await pressButtons(BUTTON_NAME)

  await drawShape("Z")

  expect(app.device.isLocked).toBe(false)
})

it("does not delay the lock when reading the options hangs", async () => {
  const app = createTestApp(createOwnerState({ lockOptions }))
  app.services.lock.getLockOptions = createPendingPromise

  void app.rootStore.startup.loadStores()
  await flushPromises()
  await renderApp(app)

  expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
})
