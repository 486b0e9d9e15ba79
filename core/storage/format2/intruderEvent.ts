import { z } from "zod"

const Format1Schema = z.looseObject({
  occurredAt: z.number(),
  method: z.string(),
  attempts: z.int(),
  photoPaths: z.array(z.string()),
  seen: z.boolean(),
})

/** Counts the attempts under the one method that was stored, and separates "new" from "unseen". */
export function migrateIntruderEvent(value: unknown): unknown {
  const { method, attempts, photoPaths, seen, ...event } = Format1Schema.parse(value)
  // Only the first capture has a known time. After a failed capture, its photo may be absent.
  const firstPhotoTime = event.photoFailure === null ? event.occurredAt : null
  return {
    ...event,
    attemptCounts: attempts > 0 ? { [method]: attempts } : {},
    photos: photoPaths.map((path, index) => ({
      path,
      takenAt: index === 0 ? firstPhotoTime : null,
    })),
    location: null,
    isNew: !seen,
    noticeNumber: null,
  }
}
