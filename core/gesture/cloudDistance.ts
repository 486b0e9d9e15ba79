import type { Cloud } from "./cloud"

const LENGTH_WEIGHT = 0.15

export function computeCloudDistance(first: Cloud, second: Cloud): number {
  const lengthCost = (LENGTH_WEIGHT * Math.log(first.length / second.length)) ** 2
  return Math.sqrt(
    Math.max(computeChamferCost(first, second), computeChamferCost(second, first)) + lengthCost
  )
}

function computeChamferCost(source: Cloud, target: Cloud): number {
  let sum = 0
  for (const point of source.points) {
    let minCost = Infinity
    for (const candidate of target.points) {
      let cost = (point.x - candidate.x) ** 2 + (point.y - candidate.y) ** 2
      if (cost >= minCost) continue
      cost +=
        (point.orientationX - candidate.orientationX) ** 2 +
        (point.orientationY - candidate.orientationY) ** 2
      cost +=
        (point.curvatureX - candidate.curvatureX) ** 2 +
        (point.curvatureY - candidate.curvatureY) ** 2
      if (cost < minCost) minCost = cost
    }
    sum += minCost
  }
  return sum / source.points.length
}
