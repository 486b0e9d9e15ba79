import { computeCloudCost } from "./cloudCost"
import type { Drawing } from "./drawing"
import type { Steps } from "./IncrementalValue"
import { createMotion, type Motion } from "./motion"
import { computeMotionDistance } from "./motionDistance"
import { createShape, type Shape } from "./shapeSearch"

/** A drawing with the features that comparisons use. */
export type Sample = Shape & { motion: Motion }

/** Returns the distance, or any value from `maxDistance` up if the distance reaches it. */
export type ComputeDistance = (attempt: Sample, sample: Sample, maxDistance: number) => number

/** `drawing` must contain at least one point. */
export function createSample(drawing: Drawing): Sample {
  return attachMotion(createShape(drawing))
}

/** The motion is computed on first use, because only a signature needs it. */
export function attachMotion({ drawing, cloud, histogram, thickness }: Shape): Sample {
  let motion: Motion | undefined
  return {
    drawing,
    cloud,
    histogram,
    thickness,
    get motion(): Motion {
      motion ??= createMotion(drawing)
      return motion
    },
  }
}

export const computeShapeDistance: ComputeDistance = (attempt, sample, maxDistance) =>
  Math.sqrt(computeCloudCost(attempt.cloud, sample.cloud, maxDistance ** 2))

/** The sum separates imitations from the owner's drawings better than the motion distance alone. */
export const computeSignatureDistance: ComputeDistance = (attempt, sample, maxDistance) => {
  const motionDistance = computeMotionDistance(attempt.motion, sample.motion, maxDistance)
  if (motionDistance >= maxDistance) return Infinity
  return motionDistance + computeShapeDistance(attempt, sample, maxDistance - motionDistance)
}

/** Returns, for each sample, its distances to the other samples in ascending order. */
export function* computePairDistances(
  samples: Sample[],
  computeDistance: ComputeDistance
): Steps<number[][]> {
  const distancesBySample = samples.map((): number[] => [])
  for (let laterIndex = 1; laterIndex < samples.length; laterIndex++) {
    for (let earlierIndex = 0; earlierIndex < laterIndex; earlierIndex++) {
      const distance = computeDistance(samples[laterIndex], samples[earlierIndex], Infinity)
      distancesBySample[earlierIndex].push(distance)
      distancesBySample[laterIndex].push(distance)
      yield
    }
  }
  return distancesBySample.map((distances) => distances.sort((first, second) => first - second))
}
