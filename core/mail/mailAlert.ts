import { z } from "zod"

import { AttemptCountsSchema } from "../intruder/attemptCounts"
import {
  computeRemainingMs,
  createDeadline,
  DeadlineSchema,
  type MonotonicTime,
} from "../time/deadline"
import { TimestampSchema } from "../time/timestamp"
import { isCausedByNetwork, MAIL_FAILURE_KINDS, type SendFailure } from "./mailFailure"

/** Ordered from worst to best. */
const ALERT_STATUSES = ["failed", "queued", "sent"] as const
export type EmailStatus = (typeof ALERT_STATUSES)[number] | "notSent"

export const MailAlertSchema = z.object({
  id: z.string(),
  capturedAt: TimestampSchema,
  /** The event's counts at `capturedAt`. Later failures do not change them. */
  attemptCounts: AttemptCountsSchema,
  batteryPercent: z.number().min(0).max(100).nullable(),
  photoPath: z.string().nullable(),
  status: z.enum(ALERT_STATUSES),
  sendAttemptCount: z.int().nonnegative(),
  /** Null when a queued alert is due at once. */
  retryDeadline: DeadlineSchema.nullable(),
  lastFailure: z.enum(MAIL_FAILURE_KINDS).nullable(),
})
export type MailAlert = z.infer<typeof MailAlertSchema>
export type AlertCapture = Pick<MailAlert, "capturedAt" | "attemptCounts">

const RETRY_DELAYS_MS = [1, 5, 15, 60, 240].map((minutes) => minutes * 60_000)
/** Uncounted attempts never end, and frequent failed logins make a provider block the account. */
const UNCOUNTED_RETRY_DELAY_MS = 60 * 60_000

const INITIAL_SEND_STATE = {
  status: "queued",
  sendAttemptCount: 0,
  retryDeadline: null,
  lastFailure: null,
} as const

export function createAlert(id: string, capture: AlertCapture): MailAlert {
  return { id, ...capture, batteryPercent: null, photoPath: null, ...INITIAL_SEND_STATE }
}

/** Makes an unsent alert due at once, with all of its retries. */
export function requeueAlert(alert: MailAlert): MailAlert {
  return alert.status === "sent" ? alert : { ...alert, ...INITIAL_SEND_STATE }
}

/** Returns the time until a queued alert is due, which is 0 when it is due now. */
export function computeSendDelayMs({ retryDeadline }: MailAlert, now: MonotonicTime): number {
  return retryDeadline ? computeRemainingMs(retryDeadline, now) : 0
}

/** Returns the delay after attempt number `sendAttemptCount`, which is at least 1. */
export function getRetryDelayMs(sendAttemptCount: number): number {
  return RETRY_DELAYS_MS[Math.min(sendAttemptCount, RETRY_DELAYS_MS.length) - 1]
}

/** Counts an attempt and sets the deadline of the next. */
export function countSendAttempt(alert: MailAlert, now: MonotonicTime): MailAlert {
  const sendAttemptCount = alert.sendAttemptCount + 1
  const retryDeadline = createDeadline(now, getRetryDelayMs(sendAttemptCount))
  return { ...alert, sendAttemptCount, retryDeadline }
}

export function recordSendSuccess(alert: MailAlert): MailAlert {
  return { ...alert, status: "sent", retryDeadline: null, lastFailure: null }
}

/** `alert` is the state before the attempt, which counts only if the internet was verified. */
export function recordSendFailure(
  alert: MailAlert,
  failure: SendFailure,
  now: MonotonicTime
): MailAlert {
  if (isCausedByNetwork(failure)) return { ...alert, retryDeadline: null }
  const lastFailure = failure.kind
  if (!failure.wasInternetVerified) {
    return { ...alert, lastFailure, retryDeadline: createDeadline(now, UNCOUNTED_RETRY_DELAY_MS) }
  }
  const hasRetry = alert.sendAttemptCount < RETRY_DELAYS_MS.length
  return { ...countSendAttempt(alert, now), lastFailure, status: hasRetry ? "queued" : "failed" }
}

export function findWorstAlert(alerts: MailAlert[]): MailAlert | undefined {
  return ALERT_STATUSES.flatMap((status) => alerts.filter((alert) => alert.status === status))[0]
}

export function getEmailStatus(alerts: MailAlert[]): EmailStatus {
  return findWorstAlert(alerts)?.status ?? "notSent"
}
