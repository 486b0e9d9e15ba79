import { clampValue } from "../math/math"
import type { Motion, MotionPoint } from "./motion"

/** Half the angle between the rotations that the shape search tries. */
const MAX_ROTATION_RADIANS = (9 * Math.PI) / 180
const ROTATION_WEIGHT = 0.15

/** Time warping may shift a point by this fraction of the drawing's duration. */
const MAX_WARP_FRACTION = 0.15

/** Warping stops once the used fraction of the cost limit exceeds that of the rows by this much. */
const EARLY_EXIT_MARGIN = 0.2

/** Limits the effect of outliers, such as the high velocity between two strokes. */
const MAX_POINT_DISTANCE = 1
const MAX_POINT_SQUARE = MAX_POINT_DISTANCE ** 2

/** Imitations tend to be slower than the original, and the owner gets faster with practice. */
const SLOWER_WEIGHT = 0.3
const FASTER_WEIGHT = 0.1

const LENGTH_RATIO_WEIGHT = 0.3

/** Returns the distance between motions, or Infinity once it is expected to reach `maxDistance`. */
export function computeMotionDistance(
  attempt: Motion,
  sample: Motion,
  maxDistance: number
): number {
  const logDurationRatio = Math.log(attempt.durationMs / sample.durationMs)
  const logLengthRatio = Math.log(attempt.relativeLength / sample.relativeLength)
  const radians = estimateRotation(attempt.points, sample.points)
  const penalty =
    (logDurationRatio > 0 ? SLOWER_WEIGHT : FASTER_WEIGHT) * Math.abs(logDurationRatio) +
    LENGTH_RATIO_WEIGHT * Math.abs(logLengthRatio) +
    ROTATION_WEIGHT * Math.abs(radians)
  // A drawing without movement or without duration gives NaN.
  if (Number.isNaN(penalty) || penalty >= maxDistance) return Infinity
  return (
    penalty + computeWarpDistance(attempt.points, sample.points, radians, maxDistance - penalty)
  )
}

/** Returns the least-squares angle from `points` to `targets`, up to MAX_ROTATION_RADIANS. */
function estimateRotation(points: MotionPoint[], targets: MotionPoint[]): number {
  let cross = 0
  let dot = 0
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index]
    const { x: targetX, y: targetY } = targets[index]
    cross += x * targetY - y * targetX
    dot += x * targetX + y * targetY
  }
  return clampValue(Math.atan2(cross, dot), -MAX_ROTATION_RADIANS, MAX_ROTATION_RADIANS)
}

/**
 * Dynamic time warping of two sequences of equal length, over that length. `rowPoints` are rotated
 * by `radians`. This is an inner loop and Hermes inlines no calls, so the minimums are written out.
 */
function computeWarpDistance(
  rowPoints: MotionPoint[],
  columnPoints: MotionPoint[],
  radians: number,
  maxDistance: number
): number {
  const cosine = Math.cos(radians)
  const sine = Math.sin(radians)
  const pointCount = rowPoints.length
  const bandWidth = Math.round(MAX_WARP_FRACTION * pointCount)
  const maxCost = maxDistance * pointCount
  // One row of the cost matrix, which each iteration overwrites from left to right.
  const costs: number[] = Array(pointCount).fill(Infinity)

  for (let row = 0; row < pointCount; row++) {
    const { x, y, velocityX, velocityY } = rotatePoint(rowPoints[row], cosine, sine)
    const firstColumn = Math.max(row - bandWidth, 0)
    const lastColumn = Math.min(row + bandWidth, pointCount - 1)
    let diagonalCost = row === 0 ? 0 : (costs[firstColumn - 1] ?? Infinity)
    let cost = Infinity
    let minRowCost = Infinity
    for (let column = firstColumn; column <= lastColumn; column++) {
      const upperCost = costs[column]
      if (upperCost < cost) cost = upperCost
      if (diagonalCost < cost) cost = diagonalCost
      diagonalCost = upperCost
      const point = columnPoints[column]
      const velocityDx = point.velocityX - velocityX
      const velocityDy = point.velocityY - velocityY
      let square = velocityDx * velocityDx + velocityDy * velocityDy
      if (square < MAX_POINT_SQUARE) {
        const dx = point.x - x
        const dy = point.y - y
        square += dx * dx + dy * dy
      }
      cost += square < MAX_POINT_SQUARE ? Math.sqrt(square) : MAX_POINT_DISTANCE
      costs[column] = cost
      if (cost < minRowCost) minRowCost = cost
    }
    const progress = Math.min(row / pointCount + EARLY_EXIT_MARGIN, 1)
    if (minRowCost >= progress * maxCost) return Infinity
  }
  return costs[pointCount - 1] < maxCost ? costs[pointCount - 1] / pointCount : Infinity
}

function rotatePoint(point: MotionPoint, cosine: number, sine: number): MotionPoint {
  const { x, y, velocityX, velocityY } = point
  return {
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    velocityX: velocityX * cosine - velocityY * sine,
    velocityY: velocityX * sine + velocityY * cosine,
  }
}
