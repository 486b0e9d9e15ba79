import { computeSum } from "../math/math"
import type { Cloud } from "./cloud"
import { findNearestNeighbors, type Neighbors } from "./nearestNeighbors"

/** A lower weight accepts more near shapes, and a higher one rejects long signatures. */
const ROUND_TRIP_WEIGHT = 0.7

/** Rejects a scribble over the shape: a path length ratio of 2.5 alone reaches the threshold. */
const LENGTH_RATIO_WEIGHT = 0.025

/** Low enough that a careful drawing matches when the finger lifts in the middle of a stroke. */
const SURPLUS_STROKE_WEIGHT = 0.016

/** High, because a surplus stroke that also adds length is an extra line and not a split stroke. */
const SURPLUS_LENGTH_WEIGHT = 0.25

/** Returns the squared distance between clouds, or Infinity if the search passes `maxCost`. */
export function computeCloudCost(attempt: Cloud, sample: Cloud, maxCost: number): number {
  const lengthCost = computeLengthCost(attempt, sample)
  return lengthCost < maxCost
    ? lengthCost + computeShapeCost(attempt, sample, maxCost - lengthCost)
    : Infinity
}

/** Compares the path length and the stroke count, which nearest neighbors do not show. */
function computeLengthCost(attempt: Cloud, sample: Cloud): number {
  const logLengthRatio = Math.log(attempt.pathLength / sample.pathLength)
  const surplusStrokeFraction = Math.max(1 - sample.strokeCount / attempt.strokeCount, 0)
  const surplusCost = SURPLUS_STROKE_WEIGHT + SURPLUS_LENGTH_WEIGHT * Math.max(logLengthRatio, 0)
  return LENGTH_RATIO_WEIGHT * logLengthRatio ** 2 + surplusStrokeFraction * surplusCost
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
 * result is near the start point. From a part that the other cloud lacks, it is far from it.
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
