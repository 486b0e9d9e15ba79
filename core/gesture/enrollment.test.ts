import { COMMON_SHAPES, createPolyline } from "./commonShapes"
import { areSamplesConsistent } from "./enrollment"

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
