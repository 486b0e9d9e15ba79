import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  advanceTime,
  drawShape,
  pressButtons,
  recordSamples,
  submitPin,
  turnScreenOffAndOn,
} from "@test/support/input"
import { openEnableLockStep } from "@test/support/onboarding"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome, renderLockScreen } from "@test/support/renderApp"

const TITLE = "Forgot your gesture?"

async function failGesturesAndRecover(failureCount: number) {
  for (let index = 0; index < failureCount; index++) await drawShape("O")
  await pressButtons("Use recovery PIN")
  await submitPin(SAMPLE_RECOVERY_PIN)
}

async function renderOffer(failureCount: number, options?: OwnerOptions) {
  const app = await renderLockScreen(options)
  await failGesturesAndRecover(failureCount)
  return app
}

describe.each([
  ["alone", 2, "Not now"],
  ["with an intruder notice", 3, "Dismiss"],
])("the offer %s", (_situation, failureCount, declineButtonName) => {
  it("is declined with one tap", async () => {
    const app = await renderOffer(failureCount)

    await pressButtons(declineButtonName)
    await advanceTime(durationsMs.unlock)

    expect(app.device.isLockVisible).toBe(false)
  })

  it("opens the recorder for the only gesture", async () => {
    await renderOffer(failureCount)

    await pressButtons(/Re-record/)

    expect(screen.getByRole("heading", { name: "Re-record" })).toBeOnTheScreen()
  })
})

it("passes the settings gate", async () => {
  const app = await renderOffer(1)
  const requestDismiss = jest.spyOn(app.services.lock, "requestDismiss")

  await pressButtons("Re-record")

  expect(requestDismiss).toHaveBeenCalledWith({ shouldOpenSettings: true })
})

it("leads to a new gesture that unlocks", async () => {
  const app = await renderOffer(1)
  await pressButtons("Re-record")
  await recordSamples("loops", "loops", "loops")
  await turnScreenOffAndOn(app)

  await drawShape("loops")

  expect(app.device.isLocked).toBe(false)
})

it("opens the manager when there are several gestures", async () => {
  await renderOffer(1, { shapes: ["Z", "loops"] })

  await pressButtons("Re-record")

  expect(screen.getByRole("heading", { name: "Gestures" })).toBeOnTheScreen()
})

it("does not reuse the samples of a new gesture that was being recorded", async () => {
  const app = await renderHome()
  await pressButtons(/^Gestures/, /^Add/)
  await recordSamples("loops", "loops")
  await turnScreenOffAndOn(app)
  await failGesturesAndRecover(1)
  const { samples } = app.gestureStore.gestures[0]

  await pressButtons("Re-record")
  await recordSamples("loops")

  expect(app.gestureStore.gestures[0].samples).toBe(samples)
})

it("opens the recorder after the trial unlock of the first run", async () => {
  const app = await openEnableLockStep()
  await pressButtons("Turn the lock on")
  await turnScreenOffAndOn(app)
  await failGesturesAndRecover(1)

  await pressButtons("Re-record")

  expect(screen.getByRole("heading", { name: "Re-record" })).toBeOnTheScreen()
})

it("ends when the screen turns off", async () => {
  const app = await renderOffer(1)

  await turnScreenOffAndOn(app)

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
})

it("keeps the intruder event when it is accepted", async () => {
  const app = await renderOffer(3)

  await pressButtons(/Re-record/)

  expect(app.intruderLogStore.events).toHaveLength(1)
})

it("is all that remains after That was me", async () => {
  await renderOffer(3)

  await pressButtons("That was me")

  expect(screen.getByText(TITLE)).toBeOnTheScreen()
  expect(screen.queryByText(/^Someone tried/)).not.toBeOnTheScreen()
})
