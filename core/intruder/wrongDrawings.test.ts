import { countPoints } from "../gesture/drawing"
import { compactDrawing, computeReplayDurationMs, sliceDrawing } from "./wrongDrawings"

function createStroke(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({ x: index, y: 0, t: index * 10 }))
}

it("keeps every point of a short drawing", () => {
  const drawing = [createStroke(40), createStroke(1)]

  expect(compactDrawing(drawing)).toEqual(drawing)
})

it.each([
  ["one long stroke", [createStroke(4_001)]],
  ["many strokes", Array.from({ length: 200 }, () => createStroke(20))],
])("reduces %s to at most 200 points", (_name, drawing) => {
  expect(countPoints(compactDrawing(drawing))).toBeLessThanOrEqual(200)
})

it("keeps the end point of a downsampled stroke", () => {
  const stroke = createStroke(1_000)

  expect(compactDrawing([stroke])[0].at(-1)).toEqual(stroke.at(-1))
})

it.each([
  [10, 600],
  [151, 1_500],
  [2_000, 3_000],
])("replays a stroke of %d points in %d ms", (pointCount, expectedMs) => {
  expect(computeReplayDurationMs([createStroke(pointCount)])).toBe(expectedMs)
})

it.each([
  [0, []],
  [0.25, [5]],
  [0.75, [10, 5]],
  [1, [10, 10]],
])("reveals strokes in order at progress %d", (progress, expectedLengths) => {
  const strokes = sliceDrawing([createStroke(10), createStroke(10)], progress)

  expect(strokes.map((stroke) => stroke.length)).toEqual(expectedLengths)
})
