import { COMMON_SHAPES, createPolyline } from "./commonShapes"
import { createTemplate, findBestMatch, MATCH_THRESHOLD, scoreAttempt } from "./matcher"

const { D, O, P, X, Z, slash, star, verticalLine } = COMMON_SHAPES
const UNEVEN_Z = [createPolyline(5, 6, 92, 0, 0, 104, 110, 97)]

describe("createTemplate", () => {
  it.each([0, 4])("throws for %i samples", (sampleCount) => {
    expect(() => createTemplate(Array(sampleCount).fill(Z))).toThrow(RangeError)
  })
})

describe("scoreAttempt", () => {
  it("scores against the nearest sample", () => {
    expect(scoreAttempt(Z, createTemplate([O, Z, UNEVEN_Z]))).toBe(1)
  })

  it.each([
    ["an uneven copy", UNEVEN_Z],
    ["a narrower copy", [createPolyline(0, 0, 7, 0, 0, 10, 7, 10)]],
    ["a slanted copy", [createPolyline(2, 0, 12, 0, 0, 10, 10, 10)]],
    [
      "a copy split into two strokes",
      [createPolyline(0, 0, 10, 0), createPolyline(10, 0, 0, 10, 10, 10)],
    ],
    ["a copy with an accidental dot beside the line", [...Z, createPolyline(6, 5)]],
  ])("accepts %s of a Z", (_, attempt) => {
    expect(scoreAttempt(attempt, createTemplate([Z]))).toBeGreaterThanOrEqual(MATCH_THRESHOLD)
  })

  it.each([
    ["another shape", O, Z],
    ["a near shape", P, D],
    ["a mirror image", [createPolyline(10, 0, 0, 0, 10, 10, 0, 10)], Z],
    ["half of the gesture", [createPolyline(0, 0, 10, 0, 5, 5)], Z],
    ["a line at another angle", slash, verticalLine],
    ["the gesture plus a stray line", [...star, createPolyline(2, 6, 9, 6)], star],
    ["the gesture traced three times", [[...O[0], ...O[0], ...O[0]]], O],
  ])("rejects %s", (_, attempt, sample) => {
    expect(scoreAttempt(attempt, createTemplate([sample]))).toBeLessThan(MATCH_THRESHOLD)
  })

  describe.each([
    ["no strokes", []],
    ["an empty stroke", [[]]],
    ["a NaN coordinate", [createPolyline(0, 0, NaN, 0, 0, 10, 10, 10)]],
    ["an infinite coordinate", [createPolyline(0, 0, Infinity, 0, 0, 10, 10, 10)]],
  ])("given a drawing with %s", (_, drawing) => {
    it("scores it 0 as an attempt", () => {
      expect(scoreAttempt(drawing, createTemplate([Z, drawing]))).toBe(0)
    })

    it("scores 0 against it as a sample", () => {
      expect(scoreAttempt(Z, createTemplate([drawing]))).toBe(0)
    })
  })
})

describe("findBestMatch", () => {
  it("prefers the best match to an earlier one", () => {
    const templates = [O, UNEVEN_Z, Z, X].map((sample) => createTemplate([sample]))

    expect(findBestMatch(Z, templates)).toEqual({ index: 2, score: 1 })
  })

  it("returns null when no template reaches the threshold", () => {
    expect(findBestMatch(Z, [createTemplate([O]), createTemplate([X])])).toBeNull()
  })

  it("returns null without templates", () => {
    expect(findBestMatch(Z, [])).toBeNull()
  })
})
