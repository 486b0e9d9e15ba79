import { z } from "zod"

import type { Instant } from "../../time/deadline"
import { migrateAlert } from "./mailAlert"

const Format1Schema = z.looseObject({
  occurredAt: z.number(),
  method: z.string(),
  attempts: z.int(),
  photoPaths: z.array(z.string()),
  alerts: z.array(z.unknown()),
  seen: z.boolean(),
})

/** Counts the attempts under the one method that was stored, and separates "new" from "unseen". */
export function migrateIntruderEvent(value: unknown, now: Instant): unknown {
  const { method, attempts, photoPaths, seen, ...event } = Format1Schema.parse(value)
  // Only the first capture has a known time. After a failed capture, its photo may be absent.
  const firstPhotoTime = event.photoFailure === null ? event.occurredAt : null
  const attemptCounts = attempts > 0 ? { [method]: attempts } : {}
  const capture = { capturedAt: event.occurredAt, attemptCounts }
  return {
    ...event,
    attemptCounts,
    photos: photoPaths.map((path, index) => ({
      path,
      takenAt: index === 0 ? firstPhotoTime : null,
    })),
    location: null,
    alerts: event.alerts.map((alert) => migrateAlert(alert, capture, now)),
    isNew: !seen,
    noticeNumber: null,
  }
}
