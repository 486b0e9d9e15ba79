import { type Cloud, createCloud } from "./cloud"
import { computeCloudDistance } from "./cloudDistance"
import { countPoints, type Drawing } from "./drawing"

export const MATCH_THRESHOLD = 0.8
const MATCH_DISTANCE = 0.13
const MAX_SAMPLE_COUNT = 3

export type Template = { clouds: Cloud[] }

export function createTemplate(samples: Drawing[]): Template {
  if (samples.length < 1 || samples.length > MAX_SAMPLE_COUNT) {
    throw new RangeError(
      `samples.length must be between 1 and ${MAX_SAMPLE_COUNT}, received ${samples.length}`
    )
  }
  return { clouds: samples.map(createCloud) }
}

export function scoreAttempt(strokes: Drawing, template: Template): number {
  if (countPoints(strokes) === 0) return 0
  const attempt = createCloud(strokes)
  const distance = Math.min(...template.clouds.map((cloud) => computeCloudDistance(attempt, cloud)))
  return Math.max(0, 1 - ((1 - MATCH_THRESHOLD) * distance) / MATCH_DISTANCE)
}

/** Returns null when no template reaches MATCH_THRESHOLD. */
export function findBestMatch(
  strokes: Drawing,
  templates: Template[]
): { index: number; score: number } | null {
  const scores = templates.map((template) => scoreAttempt(strokes, template))
  const score = Math.max(...scores)
  return score >= MATCH_THRESHOLD ? { index: scores.indexOf(score), score } : null
}
