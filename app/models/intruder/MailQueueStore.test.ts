import { SAMPLE_ACCOUNT } from "@dev/samples/sampleOwner"
import { EMAIL_SETTINGS, MINUTE_MS, type OwnerOptions, START_TIME } from "@test/support/ownerState"
import {
  failAttempts,
  flushPromises,
  restartStores,
  startStores,
  type TestApp,
} from "@test/support/stores"

import { SEND_TIMEOUT_MS } from "./sendMessage"

const ALL_RETRIES_MS = (1 + 5 + 15 + 60 + 240) * MINUTE_MS

async function reachThreshold(options?: OwnerOptions) {
  const app = await startStores({ intruderSettings: EMAIL_SETTINGS, ...options })
  const send = jest.spyOn(app.services.mailer, "send")
  const scheduleQueueRun = jest.spyOn(app.services.mailScheduler, "scheduleQueueRun")
  await failAttempts(app, 3)
  return { ...app, send, scheduleQueueRun }
}

function getAlert(app: TestApp) {
  return app.intruderLogStore.events[0].alerts[0]
}

it("sends the alert with its photo", async () => {
  const app = await reachThreshold()

  expect(app.send).toHaveBeenCalledWith(
    "owner@example.com",
    "Someone tried to unlock your phone (3 attempts)",
    expect.stringContaining("Time: Friday, 8 January 2027, 21:35"),
    app.intruderLogStore.events[0].photos[0].path
  )
})

it("sends one message for each capture", async () => {
  const app = await reachThreshold()

  await failAttempts(app, 3)

  expect(app.device.outbox.map((message) => message.attachmentPath)).toEqual(
    app.intruderLogStore.events[0].photos.map((photo) => photo.path)
  )
})

it("queues nothing while e-mail is off", async () => {
  const app = await reachThreshold({ intruderSettings: {} })

  expect(app.intruderLogStore.events[0].alerts).toEqual([])
})

it("holds a queued alert once e-mail is turned off", async () => {
  const app = await reachThreshold({ isAirplaneMode: true })

  app.intruderSettings.updateValue({ emailEnabled: false })
  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(app.send).not.toHaveBeenCalled()
})

it("sends the alert without a photo whose file has gone", async () => {
  const app = await reachThreshold({ isAirplaneMode: true })

  app.updateDevice({ files: {}, isAirplaneMode: false })
  await flushPromises()

  expect(app.device.outbox).toMatchObject([{ attachmentPath: null }])
})

it("sends a message once when two runs overlap", async () => {
  const app = await reachThreshold({ behaviors: { mailer: "hang" } })
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  const secondRun = app.mailQueueStore.processQueue()
  app.updateDevice({ behaviors: {} })
  await secondRun

  expect(app.send).toHaveBeenCalledTimes(1)
})

describe("retries", () => {
  it("follow each failure by 1, 5, 15, 60 and 240 minutes", async () => {
    const app = await reachThreshold({ behaviors: { mailer: "fail" } })
    const retryMinutes = []
    app.send.mockImplementation(async () => {
      retryMinutes.push((Date.now() - START_TIME) / MINUTE_MS)
      throw new Error("send failed")
    })

    await jest.advanceTimersByTimeAsync(2 * ALL_RETRIES_MS)

    expect(retryMinutes).toEqual([1, 6, 21, 81, 321])
  })

  it("end with the status failed", async () => {
    const app = await reachThreshold({ behaviors: { mailer: "fail" } })

    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)

    expect(getAlert(app)).toMatchObject({ status: "failed", lastFailure: "wrongCredentials" })
  })

  it("are not used up while offline", async () => {
    const app = await reachThreshold({ isAirplaneMode: true })

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS)

    expect(getAlert(app)).toMatchObject({ status: "queued", tryCount: 0 })
  })

  it("are scheduled before the send", async () => {
    const app = await reachThreshold({ behaviors: { mailer: "fail" } })
    app.updateDevice({ behaviors: { mailer: "hang" } })

    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(app.scheduleQueueRun).toHaveBeenLastCalledWith(START_TIME + 6 * MINUTE_MS)
  })

  it("also follow a send that hangs", async () => {
    const app = await reachThreshold({ behaviors: { mailer: "hang" } })

    await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS)

    expect(getAlert(app)).toMatchObject({ status: "queued", lastFailure: "timeout" })
  })
})

it.each([
  ["during the capture", { behaviors: { camera: "hang" } }],
  ["while the photo is being stored", { behaviors: { files: "hang" } }],
  ["while offline", { isAirplaneMode: true }],
  ["during the send", { behaviors: { mailer: "hang" } }],
  ["after a failed send", { behaviors: { mailer: "fail" } }],
  ["after the send", {}],
] as const)("delivers the alert once when the process dies %s", async (_name, deviceState) => {
  const app = await reachThreshold(deviceState)
  jest.clearAllTimers()

  const restartedApp = await restartStores(app, { isAirplaneMode: false })
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)

  expect(restartedApp.intruderLogStore.events).toMatchObject([
    { attemptCounts: { gesture: 3 }, alerts: [{ status: "sent" }] },
  ])
  expect(restartedApp.device.outbox).toHaveLength(1)
})

describe("deleting an event", () => {
  it("cancels its queued alert", async () => {
    const app = await reachThreshold({ isAirplaneMode: true })

    await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)
    app.updateDevice({ isAirplaneMode: false })
    await flushPromises()

    expect(app.send).not.toHaveBeenCalled()
  })

  it("leaves nothing behind during its send", async () => {
    const app = await reachThreshold({ behaviors: { mailer: "hang" } })

    await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)
    app.updateDevice({ behaviors: {} })
    await flushPromises()

    expect(Object.keys(app.device.files)).toEqual([])
    expect(Object.keys(app.device.storage).join()).not.toContain("intruderEvent/")
  })
})

it("keeps the password out of storage, even when the mailer's error repeats it", async () => {
  const app = await reachThreshold({ isAirplaneMode: true })
  await app.mailAccountStore.saveAccount(SAMPLE_ACCOUNT)
  app.send.mockRejectedValue(new Error(`535 ${SAMPLE_ACCOUNT.password}`))

  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(JSON.stringify(app.device.storage)).not.toContain(SAMPLE_ACCOUNT.password)
})
