import { z } from "zod"

import {
  createDeadline,
  type Deadline,
  type MonotonicTime,
  MonotonicTimeSchema,
} from "../time/deadline"
import { isWithinDuration } from "../time/isWithinDuration"
import { addCounts, AttemptCountsSchema, createCounts, subtractCounts } from "./attemptCounts"
import type { EventChange } from "./eventOrder"
import type { IntruderEvent } from "./intruderEvent"

const OWNER_FAILURE_MAX_AGE_MS = 60_000

/** What the next unlock's notice says. It is stored, so that an unlock does not wait for the log. */
export const NoticeSummarySchema = z.object({
  /** Showing a notice increments this, which marks all of its events seen in one write. */
  noticeNumber: z.int(),
  eventCount: z.int().nonnegative(),
  attemptCounts: AttemptCountsSchema,
  latestEventId: z.string().nullable(),
  latestFailure: z.object({ eventId: z.string(), time: MonotonicTimeSchema }).nullable(),
})
export type NoticeSummary = z.infer<typeof NoticeSummarySchema>

export type UnseenTotals = Pick<NoticeSummary, "eventCount" | "attemptCounts">

export type Notice = UnseenTotals & {
  latestEventId: string
  /** When "That was me" expires. Null unless there is one event, which ended under a minute ago. */
  ownerDeadline: Deadline | null
}

export function createEmptySummary(noticeNumber: number): NoticeSummary {
  return {
    noticeNumber,
    eventCount: 0,
    attemptCounts: {},
    latestEventId: null,
    latestFailure: null,
  }
}

export function isEventUnseen(event: IntruderEvent, noticeNumber: number): boolean {
  return event.isNew && event.noticeNumber === noticeNumber
}

/** True for a new event of format 1, or one that was counted by a summary that has been lost. */
export function isEventUncounted(event: IntruderEvent, noticeNumber: number): boolean {
  return event.isNew && (event.noticeNumber === null || event.noticeNumber > noticeNumber)
}

export function computeUnseenTotals(events: IntruderEvent[], noticeNumber: number): UnseenTotals {
  const unseenEvents = events.filter((event) => isEventUnseen(event, noticeNumber))
  const attemptCounts = createCounts((method) =>
    unseenEvents.reduce((count, event) => count + (event.attemptCounts[method] ?? 0), 0)
  )
  return { eventCount: unseenEvents.length, attemptCounts }
}

export function updateUnseenTotals(summary: NoticeSummary, changes: EventChange[]): UnseenTotals {
  let { eventCount, attemptCounts } = summary
  for (const { previous, next } of changes) {
    if (previous && isEventUnseen(previous, summary.noticeNumber)) {
      // A stored summary lacks an event if the process ended between their writes.
      eventCount = Math.max(eventCount - 1, 0)
      attemptCounts = subtractCounts(attemptCounts, previous.attemptCounts)
    }
    if (next && isEventUnseen(next, summary.noticeNumber)) {
      eventCount += 1
      attemptCounts = addCounts(attemptCounts, next.attemptCounts)
    }
  }
  return { eventCount, attemptCounts }
}

export function createNotice(summary: NoticeSummary, now: MonotonicTime): Notice | null {
  const { eventCount, attemptCounts, latestEventId, latestFailure } = summary
  if (latestEventId === null) return null
  const canBeOwner =
    eventCount === 1 &&
    latestFailure?.eventId === latestEventId &&
    isWithinDuration(latestFailure.time, now, OWNER_FAILURE_MAX_AGE_MS)
  const ownerDeadline = canBeOwner
    ? createDeadline(latestFailure.time, OWNER_FAILURE_MAX_AGE_MS)
    : null
  return { eventCount, attemptCounts, latestEventId, ownerDeadline }
}
