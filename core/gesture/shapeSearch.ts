import { type Cloud, computeThickness, createCloud } from "./cloud"
import { computeCloudCost } from "./cloudCost"
import { countPoints, type Drawing } from "./drawing"
import { computeHistogramDistance, createHistogram, type Histogram } from "./histogram"
import { downsampleDrawing, rotateDrawing } from "./transforms"

/** An attempt is also compared after a rotation by this angle, in each direction. */
const TILT_DEGREES = 18

/** A rotated attempt must be closer by this factor, because it is two more chances to match. */
const TILT_PENALTY = 1.15

/**
 * Half of a shallow arc resembles the tilted arc, but is thinner. A rotated attempt therefore needs
 * this fraction of a sample's thickness, less a tolerance for the input noise in a straight line.
 */
const MIN_THICKNESS_RATIO = 0.8
const THICKNESS_TOLERANCE = 0.04

/** Few matching clouds have more distant histograms, and few unrelated ones have closer ones. */
const MAX_HISTOGRAM_DISTANCE = 0.17

/** The most cloud comparisons in one search. It bounds the time that a mismatch takes. */
const MAX_COMPARISON_COUNT = 8

/** Bounds the time of a comparison, and the stored size of a learned sample. */
const MAX_SHAPE_POINT_COUNT = 500

export type Shape = { drawing: Drawing; cloud: Cloud; histogram: Histogram; thickness: number }

/** An attempt at one rotation. Its distances are multiplied by `penalty`. */
export type ShapeVariant = Shape & { penalty: number }

/** `distance` includes the penalty of `variant`. */
export type ShapePair = { variant: ShapeVariant; sampleIndex: number; distance: number }

/** `strokes` must contain at least one point. */
export function createShape(strokes: Drawing): Shape {
  const drawing = downsampleDrawing(strokes, MAX_SHAPE_POINT_COUNT)
  const cloud = createCloud(drawing)
  return {
    drawing,
    cloud,
    histogram: createHistogram(cloud.points),
    thickness: computeThickness(cloud),
  }
}

/** Returns `strokes` as drawn, and rotated in each direction. Without points there is no variant. */
export function createVariants(strokes: Drawing): ShapeVariant[] {
  if (countPoints(strokes) === 0) return []
  const shape = createShape(strokes)
  const rotatedVariants = [TILT_DEGREES, -TILT_DEGREES].map((degrees) => ({
    ...createShape(rotateDrawing(shape.drawing, degrees)),
    penalty: TILT_PENALTY,
  }))
  return [{ ...shape, penalty: 1 }, ...rotatedVariants]
}

/**
 * Returns a variant within `maxDistance` of one of `samples`, or null. Pairs are compared in the
 * order of their histogram distance, and the first match ends the search.
 */
export function findShapeMatch(
  variants: ShapeVariant[],
  samples: Shape[],
  maxDistance: number
): ShapePair | null {
  for (const { variant, sampleIndex } of selectCandidatePairs(variants, samples)) {
    const maxCost = (maxDistance / variant.penalty) ** 2
    const cost = computeCloudCost(variant.cloud, samples[sampleIndex].cloud, maxCost)
    if (cost < maxCost) return { variant, sampleIndex, distance: Math.sqrt(cost) * variant.penalty }
  }
  return null
}

/** Returns the pairs with the lowest histogram distances, in ascending order. */
function selectCandidatePairs(variants: ShapeVariant[], samples: Shape[]): ShapePair[] {
  const pairs: ShapePair[] = []
  for (const variant of variants) {
    for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex++) {
      const sample = samples[sampleIndex]
      const distance = computeHistogramDistance(
        variant.histogram,
        sample.histogram,
        MAX_HISTOGRAM_DISTANCE
      )
      if (distance < MAX_HISTOGRAM_DISTANCE && !isTooThin(variant, sample)) {
        pairs.push({ variant, sampleIndex, distance: distance * variant.penalty })
      }
    }
  }
  return pairs
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_COMPARISON_COUNT)
}

function isTooThin(variant: ShapeVariant, sample: Shape): boolean {
  const minThickness = MIN_THICKNESS_RATIO * sample.thickness - THICKNESS_TOLERANCE
  return variant.penalty === TILT_PENALTY && variant.thickness < minThickness
}
