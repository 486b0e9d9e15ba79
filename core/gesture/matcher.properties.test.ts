import fc from "fast-check"

import { createCloud } from "./cloud"
import { computeCloudCost } from "./cloudCost"
import { COMMON_SHAPES } from "./commonShapes"
import { MAX_STROKE_COUNT } from "./drawing"
import { createTemplate, findBestMatch, MATCH_THRESHOLD, scoreAttempt } from "./matcher"

const OPTIONS = { seed: 1, numRuns: 100, endOnFailure: true }

// In a symmetric drawing, stroke order or rounding error decides ties between points.
const SCORE_TOLERANCE = 0.05
const DISTANCE_TOLERANCE = 0.02

const createPointArbitrary = (coordinate) =>
  fc.record({ x: coordinate, y: coordinate, t: fc.nat() })

function createDrawingArbitrary(point) {
  const stroke = fc.oneof(
    fc.array(point, { minLength: 1, maxLength: 12 }),
    fc.tuple(point),
    fc.tuple(point, point),
    point.map((repeatedPoint) => Array(12).fill(repeatedPoint)),
    fc.array(point, { minLength: 2 }).map((points) => points.map((each) => ({ ...each, x: 0 }))),
    fc.array(point, { minLength: 2 }).map((points) => points.map((each) => ({ ...each, y: 0 })))
  )
  return fc.oneof(
    fc.tuple(stroke),
    fc.array(stroke, { minLength: 2, maxLength: 5 }),
    fc.array(stroke, { minLength: MAX_STROKE_COUNT, maxLength: MAX_STROKE_COUNT })
  )
}

const screenPoint = createPointArbitrary(fc.nat(4_000).map((value) => value / 10))
// A coarse grid gives symmetric drawings and strokes of equal length, where ties occur.
const gridPoint = createPointArbitrary(fc.constantFrom(0, 100, 200))
const drawing = fc.oneof(
  createDrawingArbitrary(screenPoint),
  createDrawingArbitrary(gridPoint),
  fc.constantFrom(...Object.values(COMMON_SHAPES))
)
const anyDrawing = fc.oneof(drawing, createDrawingArbitrary(createPointArbitrary(fc.double())))

const mapPoints = (strokes, transform) =>
  strokes.map((stroke) => stroke.map((point) => ({ ...point, ...transform(point) })))
const scorePair = (attempt, sample) => scoreAttempt(attempt, createTemplate([sample]))
const computeDistance = (attempt, sample) =>
  Math.sqrt(computeCloudCost(createCloud(attempt), createCloud(sample), Infinity))

describe("createCloud", () => {
  it("returns 64 points for any drawing", () => {
    const property = fc.property(drawing, (strokes) => {
      expect(createCloud(strokes).points).toHaveLength(64)
    })

    fc.assert(property, OPTIONS)
  })
})

describe("scoreAttempt", () => {
  it("is between 0 and 1 for any drawings", () => {
    const property = fc.property(anyDrawing, anyDrawing, (attempt, sample) => {
      const score = scorePair(attempt, sample)

      expect(score).toBeGreaterThanOrEqual(0)
      expect(score).toBeLessThanOrEqual(1)
    })

    fc.assert(property, OPTIONS)
  })

  it("is 1 for the sample itself", () => {
    const property = fc.property(drawing, (sample) => {
      expect(scorePair(sample, sample)).toBeCloseTo(1)
    })

    fc.assert(property, OPTIONS)
  })
})

describe.each([
  [
    "position",
    (strokes) =>
      screenPoint.map((shift) =>
        mapPoints(strokes, ({ x, y }) => ({ x: x + shift.x, y: y - shift.y }))
      ),
  ],
  [
    "size",
    (strokes) =>
      fc
        .double({ min: 0.1, max: 10, noNaN: true })
        .map((scale) => mapPoints(strokes, ({ x, y }) => ({ x: x * scale, y: y * scale }))),
  ],
  ["stroke order", (strokes) => fc.shuffledSubarray(strokes, { minLength: strokes.length })],
  [
    "stroke direction",
    (strokes) =>
      fc.tuple(...strokes.map((stroke) => fc.constantFrom(stroke, [...stroke].reverse()))),
  ],
  ["timing", (strokes) => fc.nat().map((t) => mapPoints(strokes, () => ({ t })))],
])("a change of %s", (_, createVariantArbitrary) => {
  const attempts = drawing.chain((strokes) =>
    fc.tuple(fc.constant(strokes), createVariantArbitrary(strokes))
  )

  it("keeps the score against a distorted copy", () => {
    const property = fc.property(attempts, ([attempt, variant]) => {
      const sample = mapPoints(attempt, ({ x, y }) => ({ x: 1.2 * x, y: y + 0.1 * x }))

      const difference = scorePair(variant, sample) - scorePair(attempt, sample)

      expect(Math.abs(difference)).toBeLessThan(SCORE_TOLERANCE)
    })

    fc.assert(property, OPTIONS)
  })

  // Unrelated drawings all score 0, so this compares the distance that the score is computed from.
  it("keeps the distance to any drawing", () => {
    const property = fc.property(attempts, drawing, ([attempt, variant], sample) => {
      const difference = computeDistance(variant, sample) - computeDistance(attempt, sample)

      expect(Math.abs(difference)).toBeLessThan(DISTANCE_TOLERANCE)
    })

    fc.assert(property, OPTIONS)
  })
})

describe("findBestMatch", () => {
  it("returns the highest scoreAttempt result that reaches the threshold", () => {
    const shapes = Object.values(COMMON_SHAPES)
    const templates = shapes.map((shape) => createTemplate([shape]))
    const property = fc.property(
      fc.constantFrom(...shapes),
      fc.integer({ min: -60, max: 60 }),
      (shape, shearPercent) => {
        const attempt = mapPoints(shape, ({ x, y }) => ({ y: y + (x * shearPercent) / 100 }))
        const scores = templates.map((template) => scoreAttempt(attempt, template))
        const score = Math.max(...scores)
        const expected = score >= MATCH_THRESHOLD ? { index: scores.indexOf(score), score } : null

        expect(findBestMatch(attempt, templates)).toEqual(expected)
      }
    )

    fc.assert(property, { ...OPTIONS, numRuns: 50 })
  })
})
