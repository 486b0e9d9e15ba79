import { MailError } from "@core/mail/mailFailure"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import {
  ALL_RETRIES_MS,
  captureWithEmail,
  createAlertEvents,
  getLatestAlert,
} from "@test/support/mail"
import { EMAIL_SETTINGS, MINUTE_MS, START_TIME } from "@test/support/ownerState"
import { flushPromises, startStores } from "@test/support/stores"

import { SEND_TIMEOUT_MS } from "./sendMessage"

const DAY_MS = 24 * 60 * MINUTE_MS
const FAILING_SERVER = { behaviors: { mailer: "fail" } } as const

describe("retries", () => {
  it("follow each failure by 1, 5, 15, 60 and 240 minutes", async () => {
    const app = await captureWithEmail(FAILING_SERVER)
    const retryMinutes = []
    app.send.mockImplementation(async () => {
      retryMinutes.push((Date.now() - START_TIME) / MINUTE_MS)
      throw new MailError("serverBusy")
    })

    await jest.advanceTimersByTimeAsync(2 * ALL_RETRIES_MS)

    expect(retryMinutes).toEqual([1, 6, 21, 81, 321])
  })

  it("end with the status failed", async () => {
    const app = await captureWithEmail(FAILING_SERVER)

    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)

    expect(getLatestAlert(app)).toMatchObject({ status: "failed", lastFailure: "wrongCredentials" })
  })

  it("are not postponed by setting the clock back a day", async () => {
    const app = await captureWithEmail(FAILING_SERVER)

    app.updateDevice({ clockOffsetMs: -DAY_MS, behaviors: {} })
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(app.device.outbox).toHaveLength(1)
  })

  it("are not advanced by setting the clock forward a day", async () => {
    const app = await captureWithEmail(FAILING_SERVER)

    app.updateDevice({ clockOffsetMs: DAY_MS })
    await app.mailQueueStore.processQueue()

    expect(app.send).toHaveBeenCalledTimes(1)
  })

  it("are not used while offline", async () => {
    const app = await captureWithEmail({ isAirplaneMode: true })

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS)

    expect(getLatestAlert(app)).toMatchObject({ status: "queued", sendAttemptCount: 0 })
  })

  it("are not used when the phone goes offline during the send", async () => {
    const app = await captureWithEmail({ behaviors: { mailer: "hang" } })

    app.updateDevice({ isAirplaneMode: true, behaviors: {} })
    await flushPromises()

    expect(getLatestAlert(app)).toMatchObject({ status: "queued", sendAttemptCount: 0 })
  })

  it("are scheduled before the send", async () => {
    const app = await captureWithEmail({ isAirplaneMode: true })
    const scheduleQueueRun = jest.spyOn(app.services.mailScheduler, "scheduleQueueRun")

    app.updateDevice({ isAirplaneMode: false, behaviors: { mailer: "hang" } })
    await flushPromises()

    expect(scheduleQueueRun).toHaveBeenCalledWith(MINUTE_MS)
  })

  it("also follow a send that hangs", async () => {
    captureLoggedErrors()
    const app = await captureWithEmail({ behaviors: { mailer: "hang" } })

    await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS)

    expect(getLatestAlert(app)).toMatchObject({ status: "queued", lastFailure: "timeout" })
  })
})

describe("on a VPN for which Android reports no internet access", () => {
  const UNREACHABLE_SERVER = {
    ...FAILING_SERVER,
    isInternetUnverified: true,
    mailFailureKind: "connectionFailed",
  } as const

  it("sends the alert", async () => {
    const app = await captureWithEmail({ isInternetUnverified: true })

    expect(app.device.outbox).toHaveLength(1)
  })

  it("counts no failed attempt", async () => {
    const app = await captureWithEmail(UNREACHABLE_SERVER)

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS)

    expect(getLatestAlert(app)).toMatchObject({ status: "queued", sendAttemptCount: 0 })
  })

  it("attempts one send in each run of the mail task", async () => {
    const app = await captureWithEmail(UNREACHABLE_SERVER)
    app.send.mockClear()

    await app.runMailTask()

    expect(app.send).toHaveBeenCalledTimes(1)
  })

  it("sends again as soon as internet access is reported", async () => {
    const app = await captureWithEmail(UNREACHABLE_SERVER)

    app.updateDevice({ isInternetUnverified: false, behaviors: {} })
    await flushPromises()

    expect(app.device.outbox).toHaveLength(1)
  })
})

describe("with a backlog and a failing server", () => {
  async function reconnectWithBacklog(alertCount: number) {
    const app = await startStores({
      ...FAILING_SERVER,
      intruderSettings: EMAIL_SETTINGS,
      events: createAlertEvents(alertCount),
      isAirplaneMode: true,
    })
    const send = jest.spyOn(app.services.mailer, "send")
    const scheduleQueueRun = jest.spyOn(app.services.mailScheduler, "scheduleQueueRun")
    app.updateDevice({ isAirplaneMode: false })
    await jest.advanceTimersByTimeAsync(1_000)
    return { ...app, send, scheduleQueueRun }
  }

  it("stops the run at the first of 500 alerts", async () => {
    const app = await reconnectWithBacklog(500)

    expect(app.send).toHaveBeenCalledTimes(1)
  })

  it("makes six sends in all for 500 alerts", async () => {
    const app = await reconnectWithBacklog(500)

    await jest.advanceTimersByTimeAsync(DAY_MS)

    expect(app.send).toHaveBeenCalledTimes(6)
  })

  it("calls the scheduler at most twice a run for 500 alerts", async () => {
    const app = await reconnectWithBacklog(500)

    await jest.advanceTimersByTimeAsync(DAY_MS)

    expect(app.scheduleQueueRun.mock.calls.length).toBeLessThanOrEqual(12)
  })

  it.each([
    [1, ["failed", "sent", "sent"]],
    [2, ["failed", "failed", "sent"]],
  ])("delivers the other alerts when it refuses %i", async (refusedCount, expectedStatuses) => {
    const app = await reconnectWithBacklog(3)
    const [, , firstBody] = app.send.mock.lastCall
    const refusedBodies = new Set([firstBody])
    app.send.mockImplementation(async (_to, _subject, body) => {
      if (refusedBodies.size < refusedCount) refusedBodies.add(body)
      if (refusedBodies.has(body)) throw new MailError("messageRefused")
    })

    await jest.advanceTimersByTimeAsync(DAY_MS)

    const statuses = app.intruderLogStore.events.map(({ alerts }) => alerts[0].status)
    expect(statuses).toEqual(expectedStatuses)
  })
})
