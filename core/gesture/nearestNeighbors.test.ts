import { computeSum } from "../math/math"
import { createCloud } from "./cloud"
import { COMMON_SHAPES } from "./commonShapes"
import { findNearestNeighbors } from "./nearestNeighbors"

function computeExhaustiveCost(sources, targets) {
  const computeCost = (source, target) =>
    computeSum(Object.keys(source), (feature) => (source[feature] - target[feature]) ** 2)
  const computeMinCost = (source) =>
    Math.min(...targets.map((target) => computeCost(source, target)))
  return computeSum(sources, computeMinCost) / sources.length
}

describe.each([
  ["Z", "two"],
  ["spiral", "star"],
  ["verticalLine", "smiley"],
  ["hash", "verticalLine"],
])("findNearestNeighbors from %s to %s", (sourceName, targetName) => {
  const sources = createCloud(COMMON_SHAPES[sourceName]).points
  const targets = createCloud(COMMON_SHAPES[targetName]).points
  const expectedCost = computeExhaustiveCost(sources, targets)

  it("returns the cost of an exhaustive search when it is below maxCost", () => {
    expect(findNearestNeighbors(sources, targets, expectedCost * 1.001).cost).toBeCloseTo(
      expectedCost,
      10
    )
  })

  it("returns null when the cost is above maxCost", () => {
    expect(findNearestNeighbors(sources, targets, expectedCost * 0.999)).toBeNull()
  })
})
