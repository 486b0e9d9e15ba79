import { computeSum } from "../math/math"
import type { Drawing } from "./drawing"
import { createPaths } from "./path"
import { type CloudPoint, getEffectiveLength, resamplePaths } from "./resampling"

/** A shorter path counts as part of a stroke, because writers add and omit short strokes. */
const FULL_STROKE_LENGTH = 0.6

/** Removes all the slant at a letter's proportions, where y has 2/3 of the variance. */
const SLANT_GAIN = 1.5

export type Cloud = {
  /** Centred on the centroid and sorted by x. */
  points: CloudPoint[]
  /** The total length of the strokes in the unit box. */
  pathLength: number
  /** At least 1, and fractional when a stroke is shorter than FULL_STROKE_LENGTH. */
  strokeCount: number
}

/** `drawing` must contain at least one point. */
export function createCloud(drawing: Drawing): Cloud {
  const paths = createPaths(drawing)
  const points = resamplePaths(paths)
  subtractCentroid(points)
  reduceSlant(points)
  const strokeCount = computeSum(paths, ({ length }) => Math.min(length / FULL_STROKE_LENGTH, 1))
  return {
    points: points.sort((first, second) => first.x - second.x),
    pathLength: computeSum(paths, getEffectiveLength),
    strokeCount: Math.max(strokeCount, 1),
  }
}

/** Returns 0 for a straight line and 0.5 for a circle. A rotation does not change the result. */
export function computeThickness({ points }: Cloud): number {
  let sumXX = 0
  let sumXY = 0
  let sumYY = 0
  for (const { x, y } of points) {
    sumXX += x * x
    sumXY += x * y
    sumYY += y * y
  }
  const determinant = Math.max(sumXX * sumYY - sumXY * sumXY, 0)
  return Math.sqrt(determinant) / (sumXX + sumYY)
}

function subtractCentroid(points: CloudPoint[]): void {
  const centroidX = computeSum(points, ({ x }) => x) / points.length
  const centroidY = computeSum(points, ({ y }) => y) / points.length
  for (const point of points) {
    point.x -= centroidX
    point.y -= centroidY
  }
}

/**
 * Shears centred positions towards upright, because a writer's slant varies between drawings.
 * Orientations are not sheared, so "/" still differs from "|". The divisor is the variance of both
 * axes, which keeps the shear small for a flat drawing.
 */
function reduceSlant(points: CloudPoint[]): void {
  const variance = computeSum(points, ({ x, y }) => x * x + y * y)
  if (variance === 0) return
  const slant = (SLANT_GAIN * computeSum(points, ({ x, y }) => x * y)) / variance
  for (const point of points) point.x -= slant * point.y
}
