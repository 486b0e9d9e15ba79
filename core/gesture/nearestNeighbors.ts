import type { CloudPoint } from "./resampling"

export type Neighbors = {
  /** For each source point, the index of the nearest target point. */
  indices: number[]
  /** The mean squared feature distance to those target points. */
  cost: number
}

/**
 * Both lists must be sorted by x. Returns null as soon as the cost is known to reach `maxCost`.
 * This is the matcher's inner loop and Hermes inlines no calls, so the distance is written out.
 */
export function findNearestNeighbors(
  sources: CloudPoint[],
  targets: CloudPoint[],
  maxCost: number
): Neighbors | null {
  const targetCount = targets.length
  const maxCostSum = maxCost * sources.length
  const indices: number[] = []
  let costSum = 0
  let startIndex = 0

  for (const { x, y, orientationX, orientationY, curvatureX, curvatureY } of sources) {
    while (startIndex < targetCount && targets[startIndex].x < x) startIndex++
    let minCost = maxCostSum - costSum
    let nearestIndex = -1

    // Scans right and then left from x, each time until the x difference alone reaches minCost.
    for (let step = 1; step >= -1; step -= 2) {
      const firstIndex = step > 0 ? startIndex : startIndex - 1
      for (let index = firstIndex; index >= 0 && index < targetCount; index += step) {
        const target = targets[index]
        const dx = target.x - x
        let cost = dx * dx
        if (cost >= minCost) break
        const dy = target.y - y
        cost += dy * dy
        if (cost >= minCost) continue
        const orientationDx = target.orientationX - orientationX
        const orientationDy = target.orientationY - orientationY
        cost += orientationDx * orientationDx + orientationDy * orientationDy
        if (cost >= minCost) continue
        const curvatureDx = target.curvatureX - curvatureX
        const curvatureDy = target.curvatureY - curvatureY
        cost += curvatureDx * curvatureDx + curvatureDy * curvatureDy
        if (cost < minCost) {
          minCost = cost
          nearestIndex = index
        }
      }
    }

    if (nearestIndex < 0) return null
    indices.push(nearestIndex)
    costSum += minCost
  }
  return { indices, cost: costSum / sources.length }
}
