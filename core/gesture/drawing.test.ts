import { findExceededLimit, isTap } from "./drawing"

function createLine(pointCount: number, length: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: (length * index) / Math.max(1, pointCount - 1),
    y: 0,
    t: index,
  }))
}

describe("isTap", () => {
  it.each([
    ["9 points", [createLine(9, 200)], true],
    ["10 points", [createLine(10, 200)], false],
    ["a drawing of 24 dp", [createLine(50, 24)], true],
    ["a drawing of 25 dp", [createLine(50, 25)], false],
    ["10 points of which one is a dot", [createLine(9, 200), createLine(1, 0)], false],
  ])("classifies %s", (_name, drawing, expected) => {
    expect(isTap(drawing)).toBe(expected)
  })
})

describe("findExceededLimit", () => {
  it.each([
    ["32 strokes", Array(32).fill(createLine(2, 10)), null],
    ["33 strokes", Array(33).fill(createLine(2, 10)), "strokeCount"],
    ["4,000 points", [createLine(4_000, 100)], null],
    ["4,001 points", [createLine(4_001, 100)], "pointCount"],
  ])("classifies %s", (_name, drawing, expectedLimit) => {
    expect(findExceededLimit(drawing)).toBe(expectedLimit)
  })
})
