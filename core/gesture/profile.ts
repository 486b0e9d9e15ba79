import { countPoints, type Drawing } from "./drawing"
import { attachMotion, computeSignatureDistance, createSample, type Sample } from "./sample"
import { createVariants, findShapeMatch, type ShapeVariant } from "./shapeSearch"
import { computeShapeThreshold, computeSignatureThreshold } from "./thresholds"

export const MAX_LEARNED_SAMPLE_COUNT = 5

/** Each learned sample is another chance for an incorrect attempt, so it lowers the thresholds. */
const THRESHOLD_DECREASE_PER_LEARNED_SAMPLE = 0.008

/**
 * A drawing is learned only within this multiple of the thresholds from a recorded sample. That
 * bounds how far any sequence of accepted drawings can move a profile.
 */
const LEARNING_THRESHOLD_FACTOR = 1.15

/** All that an attempt is compared with for one gesture. It is rebuilt from stored drawings. */
export type Profile = {
  recordedSamples: Sample[]
  /** Recent accepted drawings, oldest first, rotated to the tilt of the recorded samples. */
  learnedSamples: Sample[]
  shapeThreshold: number
  /** null when only the shape is checked. */
  signatureThreshold: number | null
}

export type FailedCheck = "shape" | "motion"

export type Comparison =
  | { isAccepted: true; attempt: Sample; shapeDistance: number }
  | { isAccepted: false; failedCheck: FailedCheck }

export function createProfile(
  samples: Drawing[],
  { isMotionChecked }: { isMotionChecked: boolean }
): Profile {
  if (samples.length === 0 || samples.some((sample) => countPoints(sample) === 0)) {
    throw new RangeError("samples must contain at least one drawing, each with at least one point")
  }
  const recordedSamples = samples.map(createSample)
  return {
    recordedSamples,
    learnedSamples: [],
    shapeThreshold: computeShapeThreshold(recordedSamples),
    signatureThreshold: isMotionChecked ? computeSignatureThreshold(recordedSamples) : null,
  }
}

export function isAttemptAccepted(strokes: Drawing, profile: Profile): boolean {
  return compareAttempt(createVariants(strokes), profile).isAccepted
}

/** `variants` comes from createVariants, so that several profiles can share that work. */
export function compareAttempt(variants: ShapeVariant[], profile: Profile): Comparison {
  const decrease = THRESHOLD_DECREASE_PER_LEARNED_SAMPLE * profile.learnedSamples.length
  return compareWithSamples(variants, profile, 1 - decrease)
}

/** Returns a new profile, which has learned `strokes` if they are near a recorded sample. */
export function updateProfile(profile: Profile, strokes: Drawing): Profile {
  const comparison = compareWithSamples(
    createVariants(strokes),
    { ...profile, learnedSamples: [] },
    LEARNING_THRESHOLD_FACTOR
  )
  const learnedSamples = comparison.isAccepted
    ? [...profile.learnedSamples, comparison.attempt].slice(-MAX_LEARNED_SAMPLE_COUNT)
    : profile.learnedSamples
  return { ...profile, learnedSamples }
}

function compareWithSamples(
  variants: ShapeVariant[],
  { recordedSamples, learnedSamples, shapeThreshold, signatureThreshold }: Profile,
  thresholdFactor: number
): Comparison {
  const samples = [...learnedSamples, ...recordedSamples]
  const shapeMatch = findShapeMatch(variants, samples, thresholdFactor * shapeThreshold)
  if (!shapeMatch) return { isAccepted: false, failedCheck: "shape" }
  const attempt = attachMotion(shapeMatch.variant)
  if (signatureThreshold !== null) {
    const maxDistance = thresholdFactor * signatureThreshold
    const isNear = (sample: Sample): boolean =>
      computeSignatureDistance(attempt, sample, maxDistance) < maxDistance
    if (!samples.some(isNear)) return { isAccepted: false, failedCheck: "motion" }
  }
  return { isAccepted: true, attempt, shapeDistance: shapeMatch.distance }
}
