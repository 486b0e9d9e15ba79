import { screen } from "@testing-library/react-native"

import { pressButtons, pressControl, recordSamples } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"
import { restartStores } from "@test/support/stores"

async function openRecorder() {
  const app = await renderHome({ shapes: [] })
  await pressButtons("Gestures", "Add gesture")
  await pressControl("radio", "Signature")
  return app
}

it("says what a signature does", async () => {
  await openRecorder()

  expect(screen.getByText(/makes copying harder, and it may need a second try/)).toBeOnTheScreen()
})

it.each([
  ["loops", "single"],
  ["X", "multi"],
])("stores five drawings of %s as a signature in mode %s", async (shape, strokeMode) => {
  const app = await openRecorder()

  await recordSamples(...Array(5).fill(shape))

  screen.unmount()
  const { gestureStore } = await restartStores(app)
  expect(gestureStore.gestures).toMatchObject([{ strokeMode, isMotionChecked: true }])
})

it("names the drawing that differs", async () => {
  await openRecorder()

  await recordSamples("Z", "O", "Z", "Z", "Z")

  expect(screen.getByText("Drawing 2 differs")).toBeOnTheScreen()
})

it("needs only the differing drawing again", async () => {
  await openRecorder()
  await recordSamples("Z", "O", "Z", "Z", "Z")

  await recordSamples("Z")

  expect(screen.getByText("Gesture saved")).toBeOnTheScreen()
})
