import { z } from "zod"

import type { Drawing } from "../gesture/drawing"
import { MonotonicTimeSchema } from "../time/deadline"
import { isWithinDuration } from "../time/isWithinDuration"
import type { FailedAttempt } from "../unlock/attempt"
import { addCounts, AttemptCountsSchema, subtractCounts, sumAttempts } from "./attemptCounts"
import { createEvent, type IntruderEvent } from "./intruderEvent"
import { compactDrawing, MAX_WRONG_DRAWING_COUNT, WrongDrawingsSchema } from "./wrongDrawings"

const EVENT_DURATION_MS = 5 * 60_000

const FailuresSchema = z.object({
  attemptCounts: AttemptCountsSchema,
  drawings: WrongDrawingsSchema,
})
type Failures = z.infer<typeof FailuresSchema>

const OpenEventSchema = z.object({
  id: z.string(),
  /** Null for an event of format 1, which had no monotonic time. */
  start: MonotonicTimeSchema.nullable(),
  /** Excludes the drawings of pending failures. */
  drawings: WrongDrawingsSchema,
})

/** The consecutive failures since the last unlock. */
export const FailureRunSchema = z.object({
  failedCount: z.int().nonnegative(),
  openEvent: OpenEventSchema.nullable(),
  /**
   * The failures that the next new event takes: those below the threshold, or those after the first
   * 5 minutes of the open event, which counts them in the meantime.
   */
  pending: FailuresSchema,
})
export type FailureRun = z.infer<typeof FailureRunSchema>

const NO_FAILURES: Failures = { attemptCounts: {}, drawings: [] }
export const EMPTY_FAILURE_RUN: FailureRun = {
  failedCount: 0,
  openEvent: null,
  pending: NO_FAILURES,
}

type FailureContext = {
  threshold: number
  newEventId: string
  findEvent: (id: string) => IntruderEvent | undefined
}

type EventUpdate = { event: IntruderEvent; drawings: Drawing[] }

type FailureResult = {
  run: FailureRun
  updates: EventUpdate[]
  /** The event that gets a photo and an alert for this failure. */
  capturedEvent: IntruderEvent | null
}

/** From the threshold on, counts every failure of a run in exactly one event. */
export function applyFailure(
  previousRun: FailureRun,
  attempt: FailedAttempt,
  { threshold, newEventId, findEvent }: FailureContext
): FailureResult {
  const { failedCount } = attempt
  const hasCountRestarted = failedCount <= previousRun.failedCount
  const { openEvent, pending } = hasCountRestarted ? EMPTY_FAILURE_RUN : previousRun
  // Format 1 did not store failures below the threshold. They count under this attempt's method.
  const canLackFailures = openEvent === null && failedCount <= threshold
  const newFailureCount = canLackFailures ? failedCount - sumAttempts(pending.attemptCounts) : 1
  const nextPending = addFailure(pending, attempt, newFailureCount)

  if (openEvent === null) {
    if (failedCount >= threshold) return startEvent(newEventId, attempt, nextPending)
    const run = { failedCount, openEvent, pending: nextPending }
    return { run, updates: [], capturedEvent: null }
  }

  const previousEvent = findEvent(openEvent.id)
  // The pending failures were deleted with the event.
  if (!previousEvent) return startEvent(newEventId, attempt, addFailure(NO_FAILURES, attempt))

  const isCaptureDue = failedCount % threshold === 0
  const isLate = !isWithinDuration(openEvent.start, attempt.time, EVENT_DURATION_MS)
  if (isCaptureDue && isLate) {
    const result = startEvent(newEventId, attempt, nextPending)
    const attemptCounts = subtractCounts(previousEvent.attemptCounts, pending.attemptCounts)
    const closingUpdate = {
      event: { ...previousEvent, attemptCounts },
      drawings: openEvent.drawings,
    }
    return { ...result, updates: [closingUpdate, ...result.updates] }
  }

  const attemptCounts = addCounts(previousEvent.attemptCounts, { [attempt.method]: 1 })
  const event = { ...previousEvent, attemptCounts, isNew: true }
  const drawings = joinDrawings(openEvent.drawings, nextPending.drawings)
  return {
    run: isLate
      ? { failedCount, openEvent, pending: nextPending }
      : { failedCount, openEvent: { ...openEvent, drawings }, pending: NO_FAILURES },
    updates: [{ event, drawings }],
    capturedEvent: isCaptureDue ? event : null,
  }
}

function startEvent(
  id: string,
  { failedCount, time: { epochMs, ...start } }: FailedAttempt,
  { attemptCounts, drawings }: Failures
): FailureResult {
  const event = createEvent(id, epochMs, attemptCounts)
  return {
    run: { failedCount, openEvent: { id, start, drawings }, pending: NO_FAILURES },
    updates: [{ event, drawings }],
    capturedEvent: event,
  }
}

function addFailure(failures: Failures, attempt: FailedAttempt, count = 1): Failures {
  const drawing = compactDrawing(attempt.drawing ?? [])
  return {
    attemptCounts: addCounts(failures.attemptCounts, { [attempt.method]: count }),
    drawings: joinDrawings(failures.drawings, drawing.length > 0 ? [drawing] : []),
  }
}

function joinDrawings(earlier: Drawing[], later: Drawing[]): Drawing[] {
  return [...earlier, ...later].slice(-MAX_WRONG_DRAWING_COUNT)
}
