import { createAlert, type MailAlert } from "@core/mail/mailAlert"

import { EMAIL_SETTINGS, MINUTE_MS, type OwnerOptions, START_TIME } from "./ownerState"
import { failAttempts, startStores, type TestApp } from "./stores"

export const ALL_RETRIES_MS = (1 + 5 + 15 + 60 + 240) * MINUTE_MS

export const FAILED_ALERT = {
  status: "failed",
  sendAttemptCount: 6,
  lastFailure: "wrongCredentials",
} as const

/** Starts the stores with e-mail on, and causes one capture. */
export async function captureWithEmail(options?: OwnerOptions) {
  const app = await startStores({ intruderSettings: EMAIL_SETTINGS, ...options })
  const send = jest.spyOn(app.services.mailer, "send")
  await failAttempts(app, 3)
  return { ...app, send }
}

/** Returns the `events` option for `eventCount` earlier events with one alert each. */
export function createAlertEvents(eventCount: number, overrides?: Partial<MailAlert>) {
  return Array.from({ length: eventCount }, (_, index) => {
    const capturedAt = START_TIME - (index + 1) * 60 * MINUTE_MS
    const alert = createAlert(`alert-${index}`, { capturedAt, attemptCounts: { gesture: 3 } })
    return { alerts: [{ ...alert, ...overrides }] }
  })
}

export function getLatestAlert(app: TestApp) {
  return app.intruderLogStore.latestEvent.alerts.at(-1)
}
