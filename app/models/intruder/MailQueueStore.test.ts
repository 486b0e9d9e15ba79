import { captureLoggedErrors } from "@test/support/loggedErrors"
import { ALL_RETRIES_MS, captureWithEmail, createAlertEvents } from "@test/support/mail"
import { createOwnerState, EMAIL_SETTINGS, MINUTE_MS } from "@test/support/ownerState"
import {
  createPendingPromise,
  createTestApp,
  failAttempts,
  flushPromises,
  restartStores,
  startLoading,
} from "@test/support/stores"

import { MAX_STORAGE_WAIT_MS } from "../persistence/Persistence"

it("sends each capture's photo in its own message", async () => {
  const app = await captureWithEmail()

  await failAttempts(app, 3)

  const [firstPhoto, secondPhoto] = app.intruderLogStore.latestEvent.photos
  expect(app.device.outbox).toMatchObject([
    { to: "owner@example.com", attachmentPath: firstPhoto.path },
    { to: "owner@example.com", attachmentPath: secondPhoto.path },
  ])
})

it("queues nothing while e-mail is off", async () => {
  const app = await captureWithEmail({ intruderSettings: {} })

  expect(app.intruderLogStore.latestEvent.alerts).toEqual([])
})

it("holds a queued alert once e-mail is turned off", async () => {
  const app = await captureWithEmail({ isAirplaneMode: true })

  app.intruderSettings.updateValue({ emailEnabled: false })
  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(app.send).not.toHaveBeenCalled()
})

it("sends a held alert as soon as e-mail is turned on", async () => {
  const app = await captureWithEmail({ intruderSettings: {}, events: createAlertEvents(1) })

  app.intruderSettings.updateValue({ emailEnabled: true })
  await flushPromises()

  expect(app.device.outbox).toHaveLength(1)
})

it("sends the newest alert first", async () => {
  const app = await captureWithEmail({ isAirplaneMode: true, events: createAlertEvents(3) })

  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(app.device.outbox[0].body).toContain("21:35")
})

it("sends a message once when two runs overlap", async () => {
  const app = await captureWithEmail({ behaviors: { mailer: "hang" } })
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  const secondRun = app.mailQueueStore.sendEventAlerts(app.intruderLogStore.latestEvent.id)
  app.updateDevice({ behaviors: {} })
  await secondRun

  expect(app.send).toHaveBeenCalledTimes(1)
})

describe("storage", () => {
  it("holds the counted attempt before the send starts", async () => {
    const app = await captureWithEmail({ isAirplaneMode: true })
    const key = `intruderEvent/${app.intruderLogStore.latestEvent.id}`
    let storedAlerts
    app.send.mockImplementation(async () => {
      storedAlerts = JSON.parse(app.device.storage[key]).value.alerts
    })

    app.updateDevice({ isAirplaneMode: false, behaviors: { storage: "hang" } })
    await jest.advanceTimersByTimeAsync(MAX_STORAGE_WAIT_MS / 2)
    app.updateDevice({ behaviors: {} })
    await flushPromises()

    expect(storedAlerts).toMatchObject([{ sendAttemptCount: 1 }])
  })

  it.each(["storage", "files"])("delays a send by at most 1 s when %s hangs", async (service) => {
    captureLoggedErrors()
    const app = await captureWithEmail({ isAirplaneMode: true })

    app.updateDevice({ isAirplaneMode: false, behaviors: { [service]: "hang" } })
    await jest.advanceTimersByTimeAsync(1_000)

    expect(app.device.outbox).toMatchObject([{ attachmentPath: expect.any(String) }])
  })
})

describe("while reading the log hangs", () => {
  async function captureDuringLoad(isAirplaneMode: boolean) {
    const app = createTestApp(
      createOwnerState({ intruderSettings: EMAIL_SETTINGS, isAirplaneMode })
    )
    app.services.storage.getAllKeys = createPendingPromise
    await startLoading(app)
    await failAttempts(app, 3)
    return app
  }

  it("sends a new alert at once", async () => {
    const app = await captureDuringLoad(false)

    expect(app.device.outbox).toHaveLength(1)
  })

  it("sends a new alert on reconnection", async () => {
    const app = await captureDuringLoad(true)

    app.updateDevice({ isAirplaneMode: false })
    await flushPromises()

    expect(app.device.outbox).toHaveLength(1)
  })
})

it("runs the mail task without waiting for the lock or the permissions", async () => {
  const events = createAlertEvents(1)
  const app = createTestApp(createOwnerState({ intruderSettings: EMAIL_SETTINGS, events }))
  app.services.permissions.getGrants = createPendingPromise
  app.rootStore.lock.loadUnlockData = createPendingPromise
  void app.rootStore.startup.loadStores()

  await Promise.all([app.runMailTask(), flushPromises()])

  expect(app.device.outbox).toHaveLength(1)
})

it.each([
  ["during the capture", { behaviors: { camera: "hang" } }],
  ["while the photo is being stored", { behaviors: { files: "hang" } }],
  ["while offline", { isAirplaneMode: true }],
  ["during the send", { behaviors: { mailer: "hang" } }],
  ["after a failed send", { behaviors: { mailer: "fail" } }],
  ["after the send", {}],
] as const)("delivers the alert once when the process is killed %s", async (_name, deviceState) => {
  const app = await captureWithEmail(deviceState)
  jest.clearAllTimers()

  const restartedApp = await restartStores(app, { isAirplaneMode: false })
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS)

  expect(restartedApp.intruderLogStore.events).toMatchObject([{ alerts: [{ status: "sent" }] }])
  expect(restartedApp.device.outbox).toHaveLength(1)
})

describe("deleting an event", () => {
  it("cancels its queued alert", async () => {
    const app = await captureWithEmail({ isAirplaneMode: true })

    await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)
    app.updateDevice({ isAirplaneMode: false })
    await flushPromises()

    expect(app.send).not.toHaveBeenCalled()
  })

  it("is not undone by the result of a send in progress", async () => {
    const app = await captureWithEmail({ behaviors: { mailer: "hang" } })

    await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)
    app.updateDevice({ behaviors: {} })
    await flushPromises()

    expect(Object.keys(app.device.storage).join()).not.toContain("intruderEvent/")
  })
})
