import { z } from "zod"

import { type AlertCapture, getRetryDelayMs } from "../../mail/mailAlert"
import { createDeadline, type Instant } from "../../time/deadline"

const Format1Schema = z.looseObject({ status: z.string(), tryCount: z.int(), dueAt: z.number() })

/**
 * Moves the retry from the wall clock to the monotonic clock. Format 1 stored no details of a
 * capture, so `capture` holds the time and the counts of the alert's event.
 */
export function migrateAlert(value: unknown, capture: AlertCapture, now: Instant): unknown {
  const { tryCount, dueAt, ...alert } = Format1Schema.parse(value)
  const isAwaitingRetry = alert.status === "queued" && tryCount > 0
  const remainingMs = isAwaitingRetry ? Math.min(dueAt - now.epochMs, getRetryDelayMs(tryCount)) : 0
  return {
    ...alert,
    ...capture,
    batteryPercent: null,
    sendAttemptCount: tryCount,
    retryDeadline: remainingMs > 0 ? createDeadline(now, remainingMs) : null,
  }
}
