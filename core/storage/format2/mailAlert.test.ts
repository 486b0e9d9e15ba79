import { MailAlertSchema } from "../../mail/mailAlert"
import { migrateAlert } from "./mailAlert"

const NOW = { epochMs: 1_800_000_000_000, bootCount: 4, elapsedMs: 9_000 }
const CAPTURE = { capturedAt: 1_799_000_000_000, attemptCounts: { timePin: 6 } }
const UNCHANGED_FIELDS = {
  id: "a",
  photoPath: "/photos/a",
  status: "queued",
  lastFailure: "timeout",
}
const FORMAT_1_ALERT = { ...UNCHANGED_FIELDS, tryCount: 2, dueAt: NOW.epochMs + 20_000 }

it("keeps every field of a format 1 alert", () => {
  const alert = MailAlertSchema.parse(migrateAlert(FORMAT_1_ALERT, CAPTURE, NOW))

  expect(alert).toEqual({
    ...UNCHANGED_FIELDS,
    ...CAPTURE,
    batteryPercent: null,
    sendAttemptCount: 2,
    retryDeadline: { start: { bootCount: 4, elapsedMs: 9_000 }, durationMs: 20_000 },
  })
})

it.each([
  [
    "that a clock change has postponed",
    { dueAt: NOW.epochMs + 86_400_000 },
    { durationMs: 300_000 },
  ],
  ["that is overdue", { dueAt: NOW.epochMs - 1 }, null],
  ["that was never attempted", { tryCount: 0 }, null],
  ["that was sent", { status: "sent" }, null],
])("sets the deadline of an alert %s", (_name, overrides, retryDeadline) => {
  const alert = migrateAlert({ ...FORMAT_1_ALERT, ...overrides }, CAPTURE, NOW)

  expect(alert).toMatchObject({ retryDeadline })
})
