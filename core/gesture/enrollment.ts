import type { Drawing } from "./drawing"
import { createTemplate, findBestMatch, MAX_SAMPLE_COUNT } from "./matcher"

export const SAMPLE_COUNT = MAX_SAMPLE_COUNT

/** Returns true when each sample matches a template of the other samples. */
export function areSamplesConsistent(samples: Drawing[]): boolean {
  return samples.every((sample, sampleIndex) => {
    const otherSamples = samples.filter((_, index) => index !== sampleIndex)
    return findBestMatch(sample, [createTemplate(otherSamples)]) !== null
  })
}
