import { screen } from "@testing-library/react-native"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { createDrawing } from "@dev/samples/drawings"
import { advanceTime, drawShape, drawStroke, pressButtons } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function testShape(shape, options = {}) {
  const app = await renderHome({ shapes: ["Z", "loops"], ...options })
  await pressButtons("Gestures", "Test a gesture")
  await drawShape(shape)
  return app
}

it.each([
  ["loops", "Matches “loops”"],
  ["O", "No match"],
])("for the shape %s, shows %j", async (shape, expectedText) => {
  await testShape(shape)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("does not count a mismatch as a failure", async () => {
  const app = await testShape("O")

  expect(app.unlockStore.failedCount).toBe(0)
})

it("does not learn from a match", async () => {
  const app = await testShape("Z")

  await advanceTime(10_000)

  expect(app.gestureStore.gestures[0].learnedSamples).toEqual([])
})

it("says in Time PIN mode that gestures are not in use", async () => {
  await testShape("Z", { settings: { unlockMode: "timePin" }, timePin: {} })

  expect(screen.getByText(/Gestures aren’t in use/)).toBeOnTheScreen()
  expect(screen.queryByText("This would unlock.")).not.toBeOnTheScreen()
})

it.each([
  ["O", "The shape isn’t one of your saved gestures."],
  ["loops", "The shape is “loops”, but the order, direction or speed differs."],
])("for a slowly drawn %s against a signature, shows %j", async (shape, expectedText) => {
  await renderHome({ shapes: ["X"], signatureShapes: ["loops"] })
  await pressButtons("Gestures", "Test a gesture")

  await drawStroke(createDrawing(shape)[0].map((point) => ({ ...point, t: 8 * point.t })))
  await advanceTime(STROKE_TIMEOUT_MS)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
