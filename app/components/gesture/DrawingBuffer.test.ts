import { countPoints, MAX_POINT_COUNT } from "@core/gesture/drawing"

import { DrawingBuffer } from "./DrawingBuffer"

function createBuffer(pointCount: number) {
  const buffer = new DrawingBuffer()
  buffer.beginStroke({ x: 0, y: 0 }, 1_000)
  for (let index = 1; index < pointCount; index++) {
    buffer.addPoint(
      { x: 500 + 300 * Math.sin(index), y: 500 + 300 * Math.cos(index) },
      1_000 + index * 16
    )
  }
  return buffer
}

it("keeps the path that a touch move rebuilds short in a long stroke", () => {
  const buffer = createBuffer(MAX_POINT_COUNT)

  expect(buffer.activeSegment.get().bodyPath.length).toBeLessThan(2_000)
})

it("stops collecting one point past the limit", () => {
  const buffer = createBuffer(2 * MAX_POINT_COUNT)

  buffer.endStroke()

  expect(countPoints(buffer.getCompletedStrokes())).toBe(MAX_POINT_COUNT + 1)
})

it("keeps five of the longest drawings under 1 MB of JSON", () => {
  const buffer = createBuffer(MAX_POINT_COUNT)

  buffer.endStroke()

  expect(5 * JSON.stringify(buffer.getCompletedStrokes()).length).toBeLessThan(1_000_000)
})

it("times each point from the start of the drawing", () => {
  const buffer = createBuffer(3)

  buffer.endStroke()

  expect(buffer.getCompletedStrokes()[0].map((point) => point.t)).toEqual([0, 16, 32])
})

it("removes the whole trail of a discarded stroke", () => {
  const buffer = createBuffer(200)

  buffer.discardStroke()

  expect(buffer.isEmpty.get()).toBe(true)
})

it("keeps the completed strokes when it discards a stroke", () => {
  const buffer = createBuffer(3)
  buffer.endStroke()
  buffer.beginStroke({ x: 0, y: 0 }, 2_000)

  buffer.discardStroke()

  expect([buffer.getCompletedStrokes().length, buffer.isEmpty.get()]).toEqual([1, false])
})
