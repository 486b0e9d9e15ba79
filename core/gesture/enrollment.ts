import type { Drawing, StrokeMode } from "./drawing"
import { STROKE_TIMEOUT_MS } from "./gestureAttempt"
import { runAllSteps } from "./IncrementalValue"
import { createTemplate, findBestMatch, MATCH_DISTANCE, MAX_SAMPLE_COUNT } from "./matcher"
import type { FailedCheck } from "./profile"
import {
  computePairDistances,
  computeShapeDistance,
  computeSignatureDistance,
  createSample,
} from "./sample"

export const GESTURE_KINDS = ["single", "multi", "signature"] as const
export type GestureKind = (typeof GESTURE_KINDS)[number]

export const SAMPLE_COUNT = MAX_SAMPLE_COUNT
export const SIGNATURE_SAMPLE_COUNT = 5

/** Limits on the distance from a signature's sample to the second nearest of the others. */
const SIGNATURE_CHECKS = [
  { name: "shape", computeDistance: computeShapeDistance, maxDistance: 1.2 * MATCH_DISTANCE },
  { name: "motion", computeDistance: computeSignatureDistance, maxDistance: 0.78 },
] as const

export type Recording = { strokeMode: StrokeMode; isMotionChecked: boolean; samples: Drawing[] }
export type DifferingSample = { index: number; failedCheck: FailedCheck }

export function getSampleCount(kind: GestureKind): number {
  return kind === "signature" ? SIGNATURE_SAMPLE_COUNT : SAMPLE_COUNT
}

/** A signature without a lift gets the mode "single", so that it unlocks without the timeout. */
export function createRecording(kind: GestureKind, samples: Drawing[]): Recording {
  if (kind !== "signature") return { strokeMode: kind, isMotionChecked: false, samples }
  const strokeMode = samples.every((sample) => sample.length === 1) ? "single" : "multi"
  return { strokeMode, isMotionChecked: true, samples }
}

export function getGestureKind({ strokeMode, isMotionChecked }: Recording): GestureKind {
  return isMotionChecked ? "signature" : strokeMode
}

/** Returns true when the lock would end the attempt between two strokes of `drawing`. */
export function hasLongPause(drawing: Drawing): boolean {
  return drawing.slice(1).some((stroke, previousIndex) => {
    const previousStroke = drawing[previousIndex]
    return stroke[0].t - previousStroke[previousStroke.length - 1].t >= STROKE_TIMEOUT_MS
  })
}

/** Returns true when each sample matches a template of the other samples. */
export function areSamplesConsistent(samples: Drawing[]): boolean {
  return samples.every((sample, sampleIndex) => {
    const otherSamples = samples.filter((_, index) => index !== sampleIndex)
    return findBestMatch(sample, [createTemplate(otherSamples)]) !== null
  })
}

/**
 * Returns the one of a signature's five samples that differs most, or null if they agree. Each must
 * be near two others, because a limit on the nearest would accept two groups of different drawings.
 */
export function findDifferingSample(drawings: Drawing[]): DifferingSample | null {
  const samples = drawings.map(createSample)
  for (const { name, computeDistance, maxDistance } of SIGNATURE_CHECKS) {
    const pairDistances = runAllSteps(computePairDistances(samples, computeDistance))
    const distances = pairDistances.map((sortedDistances) => sortedDistances[1])
    const distance = Math.max(...distances)
    if (distance > maxDistance) return { index: distances.indexOf(distance), failedCheck: name }
  }
  return null
}
