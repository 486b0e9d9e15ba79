import { screen } from "@testing-library/react-native"

import { createDrawing, type ShapeName } from "@dev/samples/drawings"
import {
  changeDevice,
  doubleTap,
  drawShape,
  drawStroke,
  drawStrokes,
  fillField,
  pressButtons,
  pressControl,
  recordSamples,
  runAndSettle,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderHome } from "@test/support/renderApp"

const SHORT_STROKE = createDrawing("O")[0].slice(0, 3)

async function openRecorder(...shapes: ShapeName[]) {
  const app = await renderHome({ shapes })
  await pressButtons("Gestures", "Add gesture")
  return app
}

it("saves the first gesture without asking for a name", async () => {
  const app = await openRecorder()

  await recordSamples("Z", "Z", "Z")

  expect(app.gestureStore.gestures).toMatchObject([{ name: "Gesture 1" }])
})

it("keeps the samples of the first gesture after a failed save", async () => {
  captureLoggedErrors()
  const app = await openRecorder()
  await changeDevice(app, { behaviors: { storage: "fail" } })
  await recordSamples("Z", "Z", "Z")
  await changeDevice(app, { behaviors: {} })

  await pressButtons("Save")

  expect(app.gestureStore.gestures).toHaveLength(1)
})

it("refuses samples that differ", async () => {
  await openRecorder()

  await recordSamples("Z", "Z", "O")

  expect(screen.getByText("Drawings differ, try again.")).toBeOnTheScreen()
})

it("lets a wrong sample be undone", async () => {
  await openRecorder()
  await recordSamples("Z", "O")

  await pressButtons("Undo")
  await recordSamples("Z", "Z")

  expect(screen.getByText("Gesture saved")).toBeOnTheScreen()
})

it("refuses a tap", async () => {
  await openRecorder()

  await drawStroke(SHORT_STROKE)
  await pressButtons("Done")

  expect(screen.getByText(/too small or too quick/)).toBeOnTheScreen()
})

it.each([
  ["33 strokes", Array(33).fill(SHORT_STROKE), "Use 32 strokes or fewer."],
  [
    "4,005 points",
    Array(9).fill(Array.from({ length: 445 }, (_, x) => ({ x, y: 0, t: x }))),
    /too long/,
  ],
])("refuses %s", async (_name, drawing, expectedMessage) => {
  await openRecorder()
  await pressControl("radio", "Several strokes")

  await drawStrokes(drawing)

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

it.each([
  ["Z", "Weak"],
  ["loops", "Strong"],
] as const)("rates %s as %s", async (shape, expectedRating) => {
  await openRecorder()

  await drawShape(shape)

  expect(screen.getByText(expectedRating)).toBeOnTheScreen()
})

it("leaves one screen for a double tap on the last Done of a re-recording", async () => {
  await renderHome({ shapes: ["Z"] })
  await pressButtons("Gestures", "Options for Z", "Re-record")
  await recordSamples("O", "O")
  await drawShape("O")

  await doubleTap("button", "Done")

  expect(screen.getByRole("heading", { name: "Gestures" })).toBeOnTheScreen()
})

it("saves one gesture for a double tap on Save", async () => {
  const app = await openRecorder("O")
  await recordSamples("Z", "Z", "Z")

  await doubleTap("button", "Save")

  expect(app.gestureStore.gestures).toHaveLength(2)
})

it("keeps the samples when the name sheet is closed", async () => {
  const app = await openRecorder("O")
  await recordSamples("Z", "Z", "Z")

  await pressButtons("Close", "Save", "Save")

  expect(app.gestureStore.gestures).toHaveLength(2)
})

it("asks before Back discards samples", async () => {
  await openRecorder()
  await recordSamples("Z")

  await pressButtons("Back")

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen()
})

it.each([
  [["O", "O", "O"], "O"],
  [["O", "O", "loops"], "Z"],
] as const)("after re-recording a Z with %j, matches %s", async (shapes, expectedShape) => {
  await renderHome({ shapes: ["Z"] })
  await pressButtons("Gestures", "Options for Z", "Re-record")

  await recordSamples(...shapes)
  await pressButtons(/^Test/)
  await drawShape(expectedShape)

  expect(screen.getByText("Matches “Z”")).toBeOnTheScreen()
})

it("suggests an unused name after the first of two gestures is deleted", async () => {
  const app = await renderHome({ shapes: ["O", "X"] })
  await runAndSettle(() => app.gestureStore.updateGesture("gesture-1", { name: "Gesture 2" }))
  await pressButtons("Gestures", "Options for O", "Delete", "Delete", "Add gesture")

  await recordSamples("Z", "Z", "Z")

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Gesture 3")
})

it("refuses the name of another gesture", async () => {
  await renderHome({ shapes: ["O"] })
  await pressButtons("Gestures", "Add gesture")
  await recordSamples("Z", "Z", "Z")

  fillField("Name", " O ")
  await pressButtons("Save")

  expect(screen.getByText("Another gesture has this name.")).toBeOnTheScreen()
})

it("keeps the typed name after a failed save", async () => {
  captureLoggedErrors()
  const app = await openRecorder("O")
  await recordSamples("Z", "Z", "Z")
  fillField("Name", "Zigzag")
  await changeDevice(app, { behaviors: { storage: "fail" } })
  await pressButtons("Save")

  await pressButtons("Save")

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Zigzag")
})
