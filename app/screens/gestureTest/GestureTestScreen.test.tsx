import { screen } from "@testing-library/react-native"

import { drawShape, pressButtons } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function testShape(shape) {
  const app = await renderHome({ shapes: ["Z", "loops"] })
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
