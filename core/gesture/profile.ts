import { countPoints, type Drawing } from "./drawing"
import { runAllSteps, type Steps } from "./IncrementalValue"
import { computeMotionDistance } from "./motionDistance"
import { attachMotion, computeSignatureDistance, createSample, type Sample } from "./sample"
import { createVariants, findShapeMatch, type ShapePair, type ShapeVariant } from "./shapeSearch"
import { computeShapeThreshold, computeSignatureThreshold } from "./thresholds"

export const MAX_LEARNED_SAMPLE_COUNT = 5

/** Each learned sample is another chance for an incorrect attempt, so it lowers the thresholds. */
const THRESHOLD_DECREASE_PER_LEARNED_SAMPLE = 0.008

/**
 * For an attempt with more strokes than any sample of a multi-stroke gesture. The cloud cost counts
 * surplus strokes as a fraction of all strokes, so there a stray line costs little.
 */
const SURPLUS_STROKE_THRESHOLD_DECREASE = 0.03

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
  /** The most strokes in a recorded sample. */
  maxStrokeCount: number
  shapeThreshold: number
  /** null when only the shape is checked. */
  signatureThreshold: number | null
}

export type FailedCheck = "shape" | "motion"

export type Comparison =
  | { isAccepted: true; variant: ShapeVariant; shapeDistance: number }
  | { isAccepted: false; failedCheck: FailedCheck }

type ProfileOptions = { isMotionChecked: boolean; learnedSamples?: Drawing[] }

export function createProfile(samples: Drawing[], options: ProfileOptions): Profile {
  return runAllSteps(buildProfile(samples, options))
}

/** The steps of createProfile, which takes longer than a frame for a signature. */
export function* buildProfile(
  samples: Drawing[],
  { isMotionChecked, learnedSamples = [] }: ProfileOptions
): Steps<Profile> {
  if (samples.length === 0 || samples.some((sample) => countPoints(sample) === 0)) {
    throw new RangeError("samples must contain at least one drawing, each with at least one point")
  }
  const recordedSamples = yield* buildSamples(samples)
  return {
    recordedSamples,
    learnedSamples: yield* buildSamples(learnedSamples),
    maxStrokeCount: Math.max(...samples.map((sample) => sample.length)),
    shapeThreshold: yield* computeShapeThreshold(recordedSamples),
    signatureThreshold: isMotionChecked ? yield* computeSignatureThreshold(recordedSamples) : null,
  }
}

function* buildSamples(drawings: Drawing[]): Steps<Sample[]> {
  const samples: Sample[] = []
  for (const drawing of drawings) {
    samples.push(createSample(drawing))
    yield
  }
  return samples
}

export function isAttemptAccepted(strokes: Drawing, profile: Profile): boolean {
  return compareAttempt(createVariants(strokes), profile).isAccepted
}

/** `variants` comes from createVariants, so that several profiles can share that work. */
export function compareAttempt(variants: ShapeVariant[], profile: Profile): Comparison {
  const { learnedSamples, maxStrokeCount } = profile
  const hasSurplusStroke =
    maxStrokeCount > 1 && variants.some(({ drawing }) => drawing.length > maxStrokeCount)
  const decrease = Math.max(
    THRESHOLD_DECREASE_PER_LEARNED_SAMPLE * learnedSamples.length,
    hasSurplusStroke ? SURPLUS_STROKE_THRESHOLD_DECREASE : 0
  )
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
    ? [...profile.learnedSamples, attachMotion(comparison.variant)].slice(-MAX_LEARNED_SAMPLE_COUNT)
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
  if (
    signatureThreshold !== null &&
    !hasSignatureMatch(shapeMatch, samples, thresholdFactor * signatureThreshold)
  ) {
    return { isAccepted: false, failedCheck: "motion" }
  }
  return { isAccepted: true, variant: shapeMatch.variant, shapeDistance: shapeMatch.distance }
}

/** Starts with the sample of `shapeMatch`, because its shape distance is already known. */
function hasSignatureMatch(shapeMatch: ShapePair, samples: Sample[], maxDistance: number): boolean {
  const { variant, sampleIndex, distance } = shapeMatch
  const attempt = attachMotion(variant)
  const { motion } = samples[sampleIndex]
  const motionDistance = computeMotionDistance(attempt.motion, motion, maxDistance)
  if (motionDistance + distance / variant.penalty < maxDistance) return true
  return samples.some(
    (sample, index) =>
      index !== sampleIndex && computeSignatureDistance(attempt, sample, maxDistance) < maxDistance
  )
}
