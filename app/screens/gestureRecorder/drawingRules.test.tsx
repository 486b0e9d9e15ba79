import { fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"

import { computeBounds } from "@core/gesture/drawing"
import { createDrawing } from "@dev/samples/drawings"
import {
  advanceTime,
  drawShape,
  drawStroke,
  drawStrokes,
  pressButtons,
  pressControl,
  recordSamples,
  runAndSettle,
  startTouch,
} from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

const [FIRST_X_STROKE, SECOND_X_STROKE] = createDrawing("X")
const [Z_STROKE] = createDrawing("Z")
const [O_STROKE] = createDrawing("O")

async function openRecorder(kindLabel: string, options = {}) {
  const app = await renderHome({ shapes: [], ...options })
  await pressButtons("Gestures", "Add gesture")
  await pressControl("radio", kindLabel)
  return app
}

function resizeCanvas(width: number, height: number) {
  const canvas = screen.getByRole("img", { name: "Drawing area" })
  return runAndSettle(() =>
    fireEvent(canvas, "layout", { nativeEvent: { layout: { width, height } } })
  )
}

describe("an X with 1 s between its strokes", () => {
  beforeEach(async () => {
    await openRecorder("Several strokes")
    await drawStroke(FIRST_X_STROKE)
    await advanceTime(1_000)
    await drawStroke(SECOND_X_STROKE)
  })

  it("gets an explanation of the limit", () => {
    expect(screen.getByText(/waits only 0.8 seconds/)).toBeOnTheScreen()
  })

  it("cannot become a sample", () => {
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled()
  })
})

describe("in One stroke mode", () => {
  it("does not accept an X", async () => {
    await openRecorder("One stroke")

    await drawShape("X")

    expect(screen.queryByRole("button", { name: "Done" })).toBeNull()
  })

  it("saves both strokes of an X after the offered switch", async () => {
    const app = await openRecorder("One stroke")
    await drawShape("X")

    await pressButtons("Switch", "Done")
    await recordSamples("X", "X")

    expect(app.gestureStore.gestures[0].samples.map(({ length }) => length)).toEqual([2, 2, 2])
  })

  it("keeps the stroke after a tap", async () => {
    await openRecorder("One stroke")

    await drawStrokes([Z_STROKE, [{ x: 250, y: 250, t: 0 }]])
    await pressButtons("Done")

    expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen()
  })
})

it.each([
  ["has its shape", "Z", [Z_STROKE]],
  ["has its strokes", "X", [FIRST_X_STROKE, SECOND_X_STROKE]],
  ["starts with it", "Z", [Z_STROKE, O_STROKE]],
  ["has it as the second stroke", "Z", [O_STROKE, Z_STROKE]],
  ["is its first stroke", "X", [FIRST_X_STROKE]],
  ["has its shape and another motion", "loops", [createDrawing("loops")[0].toReversed()]],
])("for a drawing that %s, names the gesture %s", async (_, expectedName, drawing) => {
  await openRecorder("Several strokes", { shapes: ["Z", "X"], signatureShapes: ["loops"] })

  await drawStrokes(drawing)
  await pressButtons("Done")

  expect(screen.getByText(`Too close to “${expectedName}”`)).toBeOnTheScreen()
})

describe("a change of kind", () => {
  it("keeps the samples and the drawing", async () => {
    await openRecorder("One stroke")
    await recordSamples("Z")
    await drawShape("Z")

    await pressControl("radio", "Signature")
    await pressButtons("Done")

    expect(screen.getByText("Drawing 3 of 5")).toBeOnTheScreen()
  })

  it.each([
    ["Cancel", "Drawing 2 of 3"],
    ["Switch", "Drawing 1 of 3"],
  ])("that would discard a sample asks, and %s leads to %j", async (buttonName, expectedText) => {
    await openRecorder("Several strokes")
    await recordSamples("X")

    await pressControl("radio", "One stroke")
    await pressButtons(buttonName)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

it("asks before Back discards a drawing that is not yet a sample", async () => {
  await openRecorder("One stroke")
  await drawShape("Z")

  await pressButtons("Back")

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen()
})

it.each([
  ["a rotation", () => startTouch(SECOND_X_STROKE).then(() => resizeCanvas(400, 150))],
  ["the system", () => drawStroke(SECOND_X_STROKE, State.CANCELLED)],
])("keeps the first stroke when %s cancels the second", async (_, drawCancelledStroke) => {
  await openRecorder("Several strokes")
  await drawStroke(FIRST_X_STROKE)

  await drawCancelledStroke()
  await pressButtons("Done")

  expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen()
})

it("fits the drawing into the canvas after a rotation", async () => {
  const app = await openRecorder("One stroke")
  await drawShape("Z")

  await resizeCanvas(400, 100)
  await pressButtons("Done")
  await recordSamples("Z", "Z")

  const { top, height } = computeBounds(app.gestureStore.gestures[0].samples[0])
  expect([top, top + height]).toEqual([5, 95])
})

it("keeps the drawing while the canvas is hidden", async () => {
  await openRecorder("One stroke")
  await resizeCanvas(400, 400)
  await drawShape("Z")

  await resizeCanvas(0, 0)
  await pressButtons("Done")

  expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen()
})
