import { createDrawing, createSignatureSamples } from "@dev/samples/drawings"

import { COMMON_SHAPES, createPolyline } from "./commonShapes"
import { areSamplesConsistent, findDifferingSample, hasLongPause } from "./enrollment"

const { O, Z } = COMMON_SHAPES

describe("areSamplesConsistent", () => {
  it("accepts three drawings of one shape", () => {
    const samples = [
      Z,
      [createPolyline(5, 6, 92, 0, 0, 104, 110, 97)],
      [createPolyline(0, 0, 80, 5, 4, 100, 85, 100)],
    ]

    expect(areSamplesConsistent(samples)).toBe(true)
  })

  it.each([0, 1, 2])("rejects another shape at index %i", (index) => {
    const samples = [Z, Z, Z]
    samples[index] = O

    expect(areSamplesConsistent(samples)).toBe(false)
  })

  it("accepts two samples that match only through the third", () => {
    const [left, middle, right] = [-2, 0, 2].map((x) => [createPolyline(x, 0, 0, 10)])

    expect(areSamplesConsistent([left, left, right])).toBe(false)
    expect(areSamplesConsistent([left, middle, right])).toBe(true)
  })
})

describe("findDifferingSample", () => {
  it("returns null for five repetitions", () => {
    expect(findDifferingSample(createSignatureSamples("X"))).toBeNull()
  })

  it.each([
    [0, "shape", createDrawing("O")],
    [4, "shape", createDrawing("Z")],
    [2, "motion", createDrawing("X").toReversed()],
  ])("returns index %i when that sample fails the %s check", (index, failedCheck, drawing) => {
    const samples = createSignatureSamples("X").with(index, drawing)

    expect(findDifferingSample(samples)).toEqual({ index, failedCheck })
  })

  it("returns one of two samples that match only each other", () => {
    const samples = createSignatureSamples("X").fill(createDrawing("O"), 3)

    expect(findDifferingSample(samples).index).toBeGreaterThanOrEqual(3)
  })
})

describe("hasLongPause", () => {
  it.each([
    [799, false],
    [800, true],
  ])("for a pause of %i ms returns %s", (pauseMs, expected) => {
    const drawing = [[{ x: 0, y: 0, t: 100 }], [{ x: 50, y: 0, t: 100 + pauseMs }]]

    expect(hasLongPause(drawing)).toBe(expected)
  })
})
