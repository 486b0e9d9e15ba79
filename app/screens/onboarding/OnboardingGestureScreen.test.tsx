import { screen } from "@testing-library/react-native"

import { pressButtons, recordSamples } from "@test/support/input"
import { openEnableLockStep, openGestureStep } from "@test/support/onboarding"

it("leaves the gesture on Home's list when it is skipped half-way", async () => {
  await openGestureStep()
  await recordSamples("Z")

  await pressButtons("Not now")

  expect(screen.getByRole("button", { name: "Draw your first gesture" })).toBeOnTheScreen()
})

it("replaces the saved gesture when it is recorded again after Back", async () => {
  const app = await openEnableLockStep()
  const [{ id, samples }] = app.gestureStore.gestures
  await pressButtons("Back", "Re-record")

  await recordSamples("O", "O", "O")

  expect(app.gestureStore.gestures).toMatchObject([
    { id, samples: expect.not.arrayContaining(samples) },
  ])
})

describe("when large text leaves no spare height", () => {
  it("can be skipped half-way", async () => {
    await openGestureStep({ fontScale: 2 })

    await recordSamples("Z")

    expect(screen.getByRole("button", { name: "Not now" })).toBeOnTheScreen()
  })

  it("does not replace Done with the skip buttons when the drawings differ", async () => {
    await openGestureStep({ fontScale: 2 })

    await recordSamples("Z", "Z", "O")

    expect(screen.queryByRole("button", { name: "Use Time PIN" })).toBeNull()
  })
})
