import { z } from "zod"

const Format1Schema = z.object({
  openEventId: z.string().nullable(),
  recordedFailureCount: z.int(),
})

/** Turns the id of the open event into a run of failures. */
export function migrateCapture(value: unknown): unknown {
  const { openEventId, recordedFailureCount } = Format1Schema.parse(value)
  return {
    failedCount: recordedFailureCount,
    openEvent: openEventId === null ? null : { id: openEventId, start: null, drawings: [] },
    pending: { attemptCounts: {}, drawings: [] },
  }
}
