import { type Cloud, createCloud } from "./cloud"
import { computeCloudCost } from "./cloudCost"
import { countPoints, type Drawing } from "./drawing"

export const MATCH_THRESHOLD = 0.8
export const MAX_SAMPLE_COUNT = 3

/** The distance that scores MATCH_THRESHOLD. It accepts about 0.1% of other shapes. */
export const MATCH_DISTANCE = 0.145

/**
 * The score falls with this power of the distance, so it reaches 0 at 1.5 times MATCH_DISTANCE.
 * Unrelated shapes then score 0, and their comparison stops early.
 */
const SCORE_EXPONENT = 4
const ZERO_SCORE_DISTANCE = MATCH_DISTANCE / (1 - MATCH_THRESHOLD) ** (1 / SCORE_EXPONENT)

export type Template = { clouds: Cloud[] }
type Match = { index: number; score: number }

/** A sample without points matches nothing. */
export function createTemplate(samples: Drawing[]): Template {
  if (samples.length < 1 || samples.length > MAX_SAMPLE_COUNT) {
    throw new RangeError(
      `samples.length must be between 1 and ${MAX_SAMPLE_COUNT}, received ${samples.length}`
    )
  }
  return { clouds: samples.filter((sample) => countPoints(sample) > 0).map(createCloud) }
}

/** Returns the similarity of `strokes` to the nearest sample of `template`, from 0 to 1. */
export function scoreAttempt(strokes: Drawing, template: Template): number {
  return findNearestTemplate(strokes, [template], ZERO_SCORE_DISTANCE)?.score ?? 0
}

/** Returns the template with the highest score, or null when none reaches MATCH_THRESHOLD. */
export function findBestMatch(strokes: Drawing, templates: Template[]): Match | null {
  return findNearestTemplate(strokes, templates, MATCH_DISTANCE)
}

/** The lowest cost so far bounds each later comparison, so most stop after a few points. */
function findNearestTemplate(
  strokes: Drawing,
  templates: Template[],
  maxDistance: number
): Match | null {
  if (countPoints(strokes) === 0) return null
  const attempt = createCloud(strokes)
  let minCost = maxDistance ** 2
  let match: Match | null = null
  for (const [index, { clouds }] of templates.entries()) {
    for (const sample of clouds) {
      const cost = computeCloudCost(attempt, sample, minCost)
      if (cost < minCost) {
        minCost = cost
        match = { index, score: 1 - (Math.sqrt(cost) / ZERO_SCORE_DISTANCE) ** SCORE_EXPONENT }
      }
    }
  }
  return match
}
