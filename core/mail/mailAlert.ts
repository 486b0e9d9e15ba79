import type { MailFailureKind } from "./mailFailure"

/** Ordered from worst to best. */
export const ALERT_STATUSES = ["failed", "queued", "sent"] as const
export type EmailStatus = (typeof ALERT_STATUSES)[number] | "notSent"

export type MailAlert = {
  id: string
  photoPath: string | null
  status: (typeof ALERT_STATUSES)[number]
  tryCount: number
  dueAt: number
  lastFailure: MailFailureKind | null
}

const RETRY_DELAYS_MS = [1, 5, 15, 60, 240].map((minutes) => minutes * 60_000)

export function createAlert(id: string, photoPath: string | null, now: number): MailAlert {
  return { id, photoPath, status: "queued", tryCount: 0, dueAt: now, lastFailure: null }
}

/** A first try is always due, so setting the clock back does not postpone it. */
export function isAlertDue(alert: MailAlert, now: number): boolean {
  return alert.status === "queued" && (alert.tryCount === 0 || alert.dueAt <= now)
}

/** Counts a try before it is made, so that a process killed while sending retries later. */
export function recordTryStart(alert: MailAlert, now: number): MailAlert {
  const tryCount = alert.tryCount + 1
  return { ...alert, tryCount, dueAt: now + getRetryDelayMs(tryCount) }
}

/** `failure` is null when the server accepted the message. */
export function recordTryResult(
  alert: MailAlert,
  failure: MailFailureKind | null,
  now: number
): MailAlert {
  if (failure === null) return { ...alert, status: "sent", lastFailure: null }
  const status = alert.tryCount > RETRY_DELAYS_MS.length ? "failed" : "queued"
  return { ...alert, status, lastFailure: failure, dueAt: now + getRetryDelayMs(alert.tryCount) }
}

export function findWorstAlert(alerts: MailAlert[]): MailAlert | undefined {
  return ALERT_STATUSES.flatMap((status) => alerts.filter((alert) => alert.status === status))[0]
}

export function getEmailStatus(alerts: MailAlert[]): EmailStatus {
  return findWorstAlert(alerts)?.status ?? "notSent"
}

function getRetryDelayMs(tryCount: number): number {
  return RETRY_DELAYS_MS[Math.min(tryCount, RETRY_DELAYS_MS.length) - 1]
}
