import { screen } from "@testing-library/react-native"

import { pressButtons, pressControl, submitPin } from "../support/input"
import { openStepAfterPermissions } from "../support/onboarding"

describe("acceptance check 1: empty start", () => {
  it("refuses to turn the lock on without a recovery PIN", async () => {
    await openStepAfterPermissions()
    await pressButtons("Not now")

    await pressControl("switch", "Lock enabled")

    expect(screen.getByText("Set a recovery PIN first.")).toBeOnTheScreen()
    expect(screen.getByRole("switch", { name: "Lock enabled" })).not.toBeChecked()
  })
})

describe("acceptance check 7: recovery PIN limits", () => {
  it.each(["123", "123456789"])("refuses %s", async (pin) => {
    await openStepAfterPermissions()

    await submitPin(pin)

    expect(screen.getByText("4–8 digits")).toBeOnTheScreen()
  })

  it("saves 1234 when it is entered twice", async () => {
    const app = await openStepAfterPermissions()

    await submitPin("1234")
    await submitPin("1234")

    expect(screen.getByText("Recovery PIN saved")).toBeOnTheScreen()
    expect(await app.services.lock.verifyRecoveryPin("1234")).toBe(true)
  })
})
