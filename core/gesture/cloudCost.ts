import type { Cloud } from "./cloud"
import { findNearestNeighbors, type Neighbors } from "./nearestNeighbors"
import { computeSum } from "./sum"

/** A lower weight accepts more near shapes, and a higher one rejects long signatures. */
const ROUND_TRIP_WEIGHT = 0.7

/** Rejects a scribble over the shape: 2.5 times the ink costs all that a match may cost. */
const INK_RATIO_WEIGHT = 0.025

/** Low enough that a careful drawing matches when the finger lifts in the middle of a stroke. */
const SURPLUS_STROKE_WEIGHT = 0.016

/** High, because a surplus stroke that also adds ink is a stray line and not a split stroke. */
const SURPLUS_INK_WEIGHT = 0.25

/** Returns the squared distance between clouds, or Infinity if the search passes `maxCost`. */
export function computeCloudCost(attempt: Cloud, sample: Cloud, maxCost: number): number {
  const inkCost = computeInkCost(attempt, sample)
  return inkCost < maxCost
    ? inkCost + computeShapeCost(attempt, sample, maxCost - inkCost)
    : Infinity
}

/** Compares the amount of ink and the stroke count, which nearest neighbors do not show. */
function computeInkCost(attempt: Cloud, sample: Cloud): number {
  const logInkRatio = Math.log(attempt.inkLength / sample.inkLength)
  const surplusStrokeFraction = Math.max(1 - sample.strokeCount / attempt.strokeCount, 0)
  const surplusCost = SURPLUS_STROKE_WEIGHT + SURPLUS_INK_WEIGHT * Math.max(logInkRatio, 0)
  return INK_RATIO_WEIGHT * logInkRatio ** 2 + surplusStrokeFraction * surplusCost
}

/** Returns the cost of the worse direction, or Infinity if the search passes `maxCost`. */
export function computeShapeCost(first: Cloud, second: Cloud, maxCost: number): number {
  const forward = findNearestNeighbors(first.points, second.points, maxCost)
  if (!forward) return Infinity
  const backward = findNearestNeighbors(second.points, first.points, maxCost)
  if (!backward) return Infinity
  return Math.max(
    forward.cost + computeRoundTripCost(first, forward, backward),
    backward.cost + computeRoundTripCost(second, backward, forward)
  )
}

/**
 * Follows each point to its nearest neighbor in the other cloud and back. In a distorted copy the
 * trip ends near its start. From a part that the other cloud lacks, it ends far away.
 */
function computeRoundTripCost({ points }: Cloud, outbound: Neighbors, inbound: Neighbors): number {
  const costSum = computeSum(points, (start, index) => {
    const end = points[inbound.indices[outbound.indices[index]]]
    const dx = end.x - start.x
    const dy = end.y - start.y
    return dx * dx + dy * dy
  })
  return (ROUND_TRIP_WEIGHT * costSum) / points.length
}
