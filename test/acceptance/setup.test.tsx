import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import { pressButtons, pressControl, submitPin } from "../support/input"
import { renderFirstRun } from "../support/renderApp"

async function openRecoveryPinSetup() {
  const app = await renderFirstRun({ grants: ALL_GRANTS })
  await pressButtons("Get started", "Continue", "Continue", "Continue", "Continue")
  return app
}

describe("acceptance check 1: empty start", () => {
  it("refuses to turn the lock on without a recovery PIN", async () => {
    await openRecoveryPinSetup()
    await pressButtons("Not now")

    await pressControl("switch", "Lock enabled")

    expect(screen.getByText("Set a recovery PIN first.")).toBeOnTheScreen()
    expect(screen.getByRole("switch", { name: "Lock enabled" })).not.toBeChecked()
  })
})

describe("acceptance check 7: recovery PIN limits", () => {
  it.each(["123", "123456789"])("refuses %s", async (pin) => {
    await openRecoveryPinSetup()

    await submitPin(pin)

    expect(screen.getByText("4–8 digits")).toBeOnTheScreen()
  })

  it("saves 1234 when it is entered twice", async () => {
    const app = await openRecoveryPinSetup()

    await submitPin("1234")
    await submitPin("1234")

    expect(screen.getByText("Recovery PIN saved")).toBeOnTheScreen()
    expect(await app.services.lock.verifyRecoveryPin("1234")).toBe(true)
  })
})
