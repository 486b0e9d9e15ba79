import { createDrawing } from "@dev/samples/drawings"

import { createMotion } from "./motion"
import { computeMotionDistance } from "./motionDistance"

const mapTimes = (drawing, getTime) =>
  drawing.map((stroke, strokeIndex) =>
    stroke.map((point) => ({ ...point, t: getTime(point.t, strokeIndex) }))
  )
const computeDistance = (attempt, sample, maxDistance = Infinity) =>
  computeMotionDistance(createMotion(attempt), createMotion(sample), maxDistance)

const cross = createDrawing("X")

it("ignores the duration of a pause between strokes", () => {
  const attempt = mapTimes(cross, (t, strokeIndex) => t + 700 * strokeIndex)

  expect(computeDistance(attempt, cross)).toBeCloseTo(0)
})

it("is greater for a slower attempt than for a faster one", () => {
  const slowCross = mapTimes(cross, (t) => 2 * t)

  expect(computeDistance(slowCross, cross)).toBeGreaterThan(computeDistance(cross, slowCross))
})

describe("maxDistance", () => {
  const attempt = createDrawing("X", 0)
  const distance = computeDistance(attempt, cross)

  it("does not change a distance below it", () => {
    expect(computeDistance(attempt, cross, distance * 1.001)).toBe(distance)
  })

  it("replaces a distance above it with Infinity", () => {
    expect(computeDistance(attempt, cross, distance * 0.999)).toBe(Infinity)
  })
})
