import type { MailAlert } from "../mail/mailAlert"
import type { AttemptMethod } from "../unlock/attempt"

export const MIN_CAPTURE_THRESHOLD = 1
export const MAX_CAPTURE_THRESHOLD = 10
const EVENT_DURATION_MS = 5 * 60_000

export const PHOTO_FAILURES = ["noPermission", "cameraError", "storageError", "fallback"] as const
export type PhotoFailure = (typeof PHOTO_FAILURES)[number]

export type IntruderEvent = {
  id: string
  occurredAt: number
  method: AttemptMethod
  attempts: number
  photoPaths: string[]
  /** Why the latest unsuccessful capture has no photo. */
  photoFailure: PhotoFailure | null
  /** One for each capture made while e-mail was on. Together, they are the mail queue. */
  alerts: MailAlert[]
  seen: boolean
}

/** Whether a failure at `failedAt` is within 5 minutes of the start of `event`. */
export function isWithinEvent(event: IntruderEvent, failedAt: number): boolean {
  return Math.abs(failedAt - event.occurredAt) <= EVENT_DURATION_MS
}
