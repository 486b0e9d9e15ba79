import { type Cloud, createCloud } from "./cloud"
import { computeShapeCost } from "./cloudCost"
import { COMMON_SHAPES } from "./commonShapes"
import { computeComplexity } from "./complexity"
import type { Drawing } from "./drawing"
import { MATCH_DISTANCE } from "./matcher"
import { findNearestNeighbors } from "./nearestNeighbors"

export type Strength = "weak" | "fair" | "strong"

/** About three straight segments. There are too few simpler drawings for one to be a secret. */
const MIN_FAIR_COMPLEXITY = 4

/** About a loop and two bends. */
const MIN_STRONG_COMPLEXITY = 6

/** Within this distance of a common shape, a few variations of that shape could match. */
const MIN_STRONG_DISTANCE = 1.25 * MATCH_DISTANCE

/** Every 8th point is enough to rule out most common shapes, for an eighth of the work. */
const PROBE_STRIDE = 8

/** The probe points only estimate the cost, so their limit is higher by this factor. */
const PROBE_COST_FACTOR = 1.2

/** Created on first use, so that the lock screen does not pay for them at start-up. */
let commonClouds: Cloud[] | undefined

/** Rates how hard the shape is to guess. The rating says nothing about who drew it. */
export function rateStrength(drawing: Drawing): Strength {
  const complexity = computeComplexity(drawing)
  if (complexity < MIN_FAIR_COMPLEXITY) return "weak"
  const distance = computeCommonShapeDistance(createCloud(drawing), MIN_STRONG_DISTANCE)
  if (distance <= MATCH_DISTANCE) return "weak"
  return distance >= MIN_STRONG_DISTANCE && complexity >= MIN_STRONG_COMPLEXITY ? "strong" : "fair"
}

/**
 * Returns the distance to the nearest common shape, or Infinity if the search passes `maxDistance`.
 * The stroke count is left out, because an attacker can try a shape with any number of strokes.
 */
function computeCommonShapeDistance(cloud: Cloud, maxDistance: number): number {
  commonClouds ??= Object.values(COMMON_SHAPES).map(createCloud)
  const maxCost = maxDistance ** 2
  const probePoints = cloud.points.filter((_, index) => index % PROBE_STRIDE === PROBE_STRIDE / 2)
  const costs = commonClouds
    .filter(({ points }) => findNearestNeighbors(probePoints, points, PROBE_COST_FACTOR * maxCost))
    .map((commonCloud) => computeShapeCost(cloud, commonCloud, maxCost))
  return Math.sqrt(Math.min(...costs))
}
