import { AppState } from "react-native"
import { screen } from "@testing-library/react-native"

import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressButtons,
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

it("starts again when the two entries differ", async () => {
  await submitPins(SAMPLE_RECOVERY_PIN, "2580", "2581")

  expect(screen.getByText("The PINs didn’t match. Start again.")).toBeOnTheScreen()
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
