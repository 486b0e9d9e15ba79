import type { MonotonicTime } from "../time/deadline"
import { computeSendDelayMs, type MailAlert } from "./mailAlert"

export type QueueItem = { eventId: string; alert: MailAlert }

/** When to run again for an alert that is already due but could not be sent, as when offline. */
const OVERDUE_RECHECK_MS = 60_000

export function listQueueItems(
  events: { id: string; alerts: MailAlert[] }[],
  status: MailAlert["status"]
): QueueItem[] {
  return events.flatMap(({ id, alerts }) =>
    alerts.filter((alert) => alert.status === status).map((alert) => ({ eventId: id, alert }))
  )
}

/** Newest first, so that a backlog does not delay the alert about a current intruder. */
export function listDueItems(queuedItems: QueueItem[], now: MonotonicTime): QueueItem[] {
  return queuedItems
    .filter(({ alert }) => computeSendDelayMs(alert, now) === 0)
    .sort((first, second) => second.alert.capturedAt - first.alert.capturedAt)
}

/** `queuedItems` is not empty. */
export function computeNextRunDelayMs(queuedItems: QueueItem[], now: MonotonicTime): number {
  return queuedItems
    .map(({ alert }) => computeSendDelayMs(alert, now) || OVERDUE_RECHECK_MS)
    .reduce((shortestMs, delayMs) => Math.min(shortestMs, delayMs))
}
