import {
  computeSendDelayMs,
  createAlert,
  getEmailStatus,
  recordSendFailure,
  recordSendSuccess,
  requeueAlert,
} from "./mailAlert"

const NOW = { bootCount: 1, elapsedMs: 500_000 }
const ALERT = createAlert("id", { capturedAt: 0, attemptCounts: { gesture: 3 } })
const BUSY_SERVER = { kind: "serverBusy", wasInternetVerified: true } as const

it.each([
  [[], "notSent"],
  [["sent", "sent"], "sent"],
  [["sent", "queued"], "queued"],
  [["queued", "failed", "sent"], "failed"],
])("summarises the statuses %j as %s", (statuses, expectedStatus) => {
  const alerts = statuses.map((status) => ({ ...ALERT, status }))

  expect(getEmailStatus(alerts)).toBe(expectedStatus)
})

it("makes a new alert due at once", () => {
  expect(computeSendDelayMs(ALERT, NOW)).toBe(0)
})

it("measures a retry delay from boot after a reboot", () => {
  const alert = recordSendFailure(ALERT, BUSY_SERVER, NOW)

  expect(computeSendDelayMs(alert, { bootCount: 2, elapsedMs: 20_000 })).toBe(40_000)
})

describe("a failure without verified internet", () => {
  it.each(["connectionFailed", "wrongCredentials"] as const)("uses no attempt for %s", (kind) => {
    const lastRetry = { ...ALERT, sendAttemptCount: 5 }

    const alert = recordSendFailure(lastRetry, { kind, wasInternetVerified: false }, NOW)

    expect(alert).toMatchObject({ status: "queued", sendAttemptCount: 5 })
  })

  it.each([
    ["connectionFailed", 0],
    ["untrustedCertificate", 0],
    ["wrongCredentials", 3_600_000],
  ] as const)("of kind %s delays the alert by %i ms", (kind, expectedDelayMs) => {
    const alert = recordSendFailure(ALERT, { kind, wasInternetVerified: false }, NOW)

    expect(computeSendDelayMs(alert, NOW)).toBe(expectedDelayMs)
  })
})

it("gives a requeued alert all of its retries", () => {
  const failedAlert = recordSendFailure({ ...ALERT, sendAttemptCount: 5 }, BUSY_SERVER, NOW)

  expect(requeueAlert(failedAlert)).toEqual(ALERT)
})

it("does not requeue a sent alert", () => {
  expect(requeueAlert(recordSendSuccess(ALERT)).status).toBe("sent")
})
