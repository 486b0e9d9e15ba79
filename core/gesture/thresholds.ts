import { clampValue, computeMean } from "../math/math"
import { computeComplexity } from "./complexity"
import type { Steps } from "./IncrementalValue"
import {
  type ComputeDistance,
  computePairDistances,
  computeShapeDistance,
  computeSignatureDistance,
  type Sample,
} from "./sample"

/** A threshold is `scale * spread ** exponent`, limited to the range from `min` to `max`. */
type ThresholdRule = { scale: number; exponent: number; min: number; max: number }

/** The typical spread, 0.085, gives the matcher's MATCH_DISTANCE. */
const SHAPE_RULE: ThresholdRule = { scale: 0.268, exponent: 0.25, min: 0.135, max: 0.15 }
const SIGNATURE_RULE: ThresholdRule = { scale: 0.905, exponent: 0.65, min: 0.48, max: 0.68 }

/** Below this complexity a signature is a simple symbol, whose motion varies more. */
const FULL_SIGNATURE_COMPLEXITY = 12
const MAX_SIMPLE_SYMBOL_INCREASE = 0.09

/** Returns the shape distance below which an attempt matches `samples`. */
export function* computeShapeThreshold(samples: Sample[]): Steps<number> {
  return applyRule(SHAPE_RULE, yield* computeSpread(samples, computeShapeDistance))
}

/** Returns the signature distance below which an attempt matches `samples`. */
export function* computeSignatureThreshold(samples: Sample[]): Steps<number> {
  const threshold = applyRule(
    SIGNATURE_RULE,
    yield* computeSpread(samples, computeSignatureDistance)
  )
  const complexity = computeComplexity(samples[0].drawing)
  const simplicity = Math.max(1 - complexity / FULL_SIGNATURE_COMPLEXITY, 0)
  return threshold * (1 + MAX_SIMPLE_SYMBOL_INCREASE * simplicity)
}

function applyRule({ scale, exponent, min, max }: ThresholdRule, spread: number): number {
  return clampValue(scale * spread ** exponent, min, max)
}

/** Returns the mean distance from a sample to the nearest other one, or 0 for a single sample. */
function* computeSpread(samples: Sample[], computeDistance: ComputeDistance): Steps<number> {
  const pairDistances = yield* computePairDistances(samples, computeDistance)
  return computeMean(pairDistances, (sortedDistances) => sortedDistances[0] ?? 0)
}
