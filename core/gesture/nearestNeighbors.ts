import type { CloudPoint } from "./resampling"

/** Costs this close are a tie, as in a symmetric drawing. It is far above their rounding error. */
const TIE_TOLERANCE = 1e-12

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
    let costLimit = maxCostSum - costSum
    let minCost = Infinity
    let nearestIndex = -1

    // Scans right and then left from x, each time until the x difference alone costs too much.
    for (let step = 1; step >= -1; step -= 2) {
      const firstIndex = step > 0 ? startIndex : startIndex - 1
      for (let index = firstIndex; index >= 0 && index < targetCount; index += step) {
        const target = targets[index]
        const dx = target.x - x
        let cost = dx * dx
        if (cost >= costLimit) break
        const dy = target.y - y
        cost += dy * dy
        if (cost >= costLimit) continue
        const orientationDx = target.orientationX - orientationX
        const orientationDy = target.orientationY - orientationY
        cost += orientationDx * orientationDx + orientationDy * orientationDy
        if (cost >= costLimit) continue
        const curvatureDx = target.curvatureX - curvatureX
        const curvatureDy = target.curvatureY - curvatureY
        cost += curvatureDx * curvatureDx + curvatureDy * curvatureDy
        if (cost < costLimit) {
          const isTie = cost > minCost - TIE_TOLERANCE
          if (isTie && computeTieRank(target) > computeTieRank(targets[nearestIndex])) continue
          minCost = cost
          costLimit = cost + TIE_TOLERANCE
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

/** Keeps rounding error from deciding a tie. Irrational weights give each point its own rank. */
function computeTieRank(point: CloudPoint): number {
  const rankX = point.x + Math.SQRT2 * point.orientationX + Math.E * point.curvatureX
  const rankY = point.y + Math.SQRT2 * point.orientationY + Math.E * point.curvatureY
  return rankX + Math.PI * rankY
}
