import { AccessibilityInfo, AppState } from "react-native"
import { screen } from "@testing-library/react-native"

import { MATCH_SUBMIT_DELAY_MS } from "@/components/keypad/NewPinSteps"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressButtons,
  pressKeys,
  runAndSettle,
  submitPin,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderHome } from "@test/support/renderApp"

async function submitPins(...pins: string[]) {
  const app = await renderHome()
  await pressButtons("Recovery PIN")
  for (const pin of pins) await submitPin(pin)
  return app
}

it("replaces the PIN after the current one is entered", async () => {
  const { services } = await submitPins(SAMPLE_RECOVERY_PIN, "2580", "2580")

  const results = [SAMPLE_RECOVERY_PIN, "2580"].map(services.lock.verifyRecoveryPin)
  expect(await Promise.all(results)).toEqual([false, true])
})

it("keeps asking for the current PIN after a wrong one", async () => {
  await submitPins("0000")

  expect(screen.getByRole("heading", { name: "Enter your current PIN" })).toBeOnTheScreen()
})

it("asks for the current PIN again after the phone has been locked", async () => {
  const app = await submitPins(SAMPLE_RECOVERY_PIN, "2580")
  await turnScreenOffAndOn(app)

  await drawShape("Z")
  await advanceTime(1_000)

  expect(screen.getByRole("heading", { name: "Enter your current PIN" })).toBeOnTheScreen()
})

it("asks for the current PIN again after the app has been in the background", async () => {
  await submitPins(SAMPLE_RECOVERY_PIN)
  const { calls } = jest.mocked(AppState.addEventListener).mock

  await runAndSettle(() => calls.forEach(([, listener]) => listener("background")))

  expect(screen.getByRole("heading", { name: "Enter your current PIN" })).toBeOnTheScreen()
})

it("shares the lock screen's lockout", async () => {
  await submitPins(...Array(10).fill("0"))

  expect(screen.getByText("Too many attempts")).toBeOnTheScreen()
})

it("warns of the lockout three attempts before it", async () => {
  await submitPins(...Array(7).fill("0"))

  expect(screen.getByText("3 attempts left before a 30-second wait")).toBeOnTheScreen()
})

it("starts again when the two entries differ", async () => {
  await submitPins(SAMPLE_RECOVERY_PIN, "2580", "2581")

  expect(screen.getByText("The PINs didn’t match. Start again.")).toBeOnTheScreen()
})

it("saves a matching second entry without the arrow key", async () => {
  const { services } = await submitPins(SAMPLE_RECOVERY_PIN, "8362")

  await pressKeys(..."8362")
  await advanceTime(MATCH_SUBMIT_DELAY_MS + 100)

  expect(await services.lock.verifyRecoveryPin("8362")).toBe(true)
})

it("does not save a first entry that missed its last digit", async () => {
  const { services } = await submitPins(SAMPLE_RECOVERY_PIN, "8362")
  await pressKeys(..."8362")
  await advanceTime(MATCH_SUBMIT_DELAY_MS - 100)

  await pressKeys("7")
  await advanceTime(2 * MATCH_SUBMIT_DELAY_MS)

  expect(await services.lock.verifyRecoveryPin("8362")).toBe(false)
})

it("reports a PIN that cannot be saved", async () => {
  captureLoggedErrors()
  const app = await submitPins(SAMPLE_RECOVERY_PIN, "2580")
  await changeDevice(app, { behaviors: { storage: "fail" } })

  await submitPin("2580")

  expect(screen.getByText("The PIN couldn’t be saved. Try again.")).toBeOnTheScreen()
})

it("shows a slow save as pending", async () => {
  const app = await submitPins(SAMPLE_RECOVERY_PIN, "2580")
  await changeDevice(app, { behaviors: { storage: "hang" } })

  await submitPin("2580")

  expect(screen.getByText("Saving…")).toBeOnTheScreen()
})

describe("the advice against a weak PIN", () => {
  const ADVICE = "Digits in order are easy to guess"

  it("appears before the PIN is entered again", async () => {
    await submitPins(SAMPLE_RECOVERY_PIN, "1234")

    expect(screen.getByText(ADVICE)).toBeOnTheScreen()
  })

  it("is spoken by TalkBack", async () => {
    await submitPins(SAMPLE_RECOVERY_PIN, "1234")

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(ADVICE)
  })

  it("is absent for a PIN with no weakness", async () => {
    await submitPins(SAMPLE_RECOVERY_PIN, "8362")

    expect(screen.queryByText(/easy to guess/)).not.toBeOnTheScreen()
  })

  it("lets the owner save another PIN instead", async () => {
    const { services } = await submitPins(SAMPLE_RECOVERY_PIN, "1234")

    await pressButtons("Choose another PIN")
    await submitPin("8362")
    await submitPin("8362")

    expect(await services.lock.verifyRecoveryPin("8362")).toBe(true)
  })

  it("discards the typed digits when the owner chooses another PIN", async () => {
    await submitPins(SAMPLE_RECOVERY_PIN, "1234")
    await pressKeys("1", "2")

    await pressButtons("Choose another PIN")

    expect(screen.getByLabelText("0 digits entered")).toBeOnTheScreen()
  })
})
