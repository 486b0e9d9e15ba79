import { z } from "zod"

import { ATTEMPT_METHODS, type AttemptMethod } from "../unlock/attempt"

/** The number of failures by method. A method with none is absent. */
export const AttemptCountsSchema = z.partialRecord(z.enum(ATTEMPT_METHODS), z.int().positive())
export type AttemptCounts = z.infer<typeof AttemptCountsSchema>

export function listMethods(counts: AttemptCounts): AttemptMethod[] {
  return ATTEMPT_METHODS.filter((method) => method in counts)
}

export function sumAttempts(counts: AttemptCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0)
}

export function addCounts(counts: AttemptCounts, addend: AttemptCounts): AttemptCounts {
  return createCounts((method) => (counts[method] ?? 0) + (addend[method] ?? 0))
}

export function subtractCounts(counts: AttemptCounts, subtrahend: AttemptCounts): AttemptCounts {
  return createCounts((method) => (counts[method] ?? 0) - (subtrahend[method] ?? 0))
}

export function createCounts(getCount: (method: AttemptMethod) => number): AttemptCounts {
  const counts: AttemptCounts = {}
  for (const method of ATTEMPT_METHODS) {
    const count = getCount(method)
    if (count > 0) counts[method] = count
  }
  return counts
}
