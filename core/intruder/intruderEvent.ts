import { z } from "zod"

import { MailAlertSchema } from "../mail/mailAlert"
import { TimestampSchema } from "../time/timestamp"
import { type AttemptCounts, AttemptCountsSchema } from "./attemptCounts"
import { EventLocationSchema } from "./location"

export const MIN_CAPTURE_THRESHOLD = 1
export const MAX_CAPTURE_THRESHOLD = 10

const PhotoFailureSchema = z.enum(["noPermission", "cameraError", "storageError", "fallback"])
export type PhotoFailure = z.infer<typeof PhotoFailureSchema>

const PhotoSchema = z.object({
  path: z.string(),
  /** Null for the later photos of a format 1 event, whose times were not stored. */
  takenAt: TimestampSchema.nullable(),
})
export type Photo = z.infer<typeof PhotoSchema>

/** Wrong drawings are stored apart from their event, so that nothing made from it reveals them. */
export const IntruderEventSchema = z.object({
  id: z.string(),
  occurredAt: TimestampSchema,
  /** Replaces `occurredAt` in the log's order. Null unless an earlier event would sort as newer. */
  sortKey: z.number().nullable().default(null),
  attemptCounts: AttemptCountsSchema,
  photos: z.array(PhotoSchema),
  /** Why the latest unsuccessful capture has no photo. */
  photoFailure: PhotoFailureSchema.nullable(),
  /** Null when the location setting was off. */
  location: EventLocationSchema.nullable(),
  /** One for each capture made while e-mail was on. Together, they are the mail queue. */
  alerts: z.array(MailAlertSchema),
  /** True until the owner opens the record or the log. */
  isNew: z.boolean(),
  /** The number of the unlock notice that counts this event, or null until one does. */
  noticeNumber: z.int().nullable(),
})
export type IntruderEvent = z.infer<typeof IntruderEventSchema>

export function createEvent(
  id: string,
  occurredAt: number,
  attemptCounts: AttemptCounts
): IntruderEvent {
  return {
    id,
    occurredAt,
    sortKey: null,
    attemptCounts,
    photos: [],
    photoFailure: null,
    location: null,
    alerts: [],
    isNew: true,
    noticeNumber: null,
  }
}
