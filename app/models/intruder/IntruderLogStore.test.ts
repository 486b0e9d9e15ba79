import { createEvent } from "@core/intruder/intruderEvent"
import { encodeValue } from "@core/storage/storedFormat"
import { createDrawing } from "@dev/samples/drawings"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState, EMAIL_SETTINGS, MINUTE_MS } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createTestApp,
  failAttempts,
  flushPromises,
  lockPhone,
  restartStores,
  sendDrawing,
  startLoading,
  startStores,
} from "@test/support/stores"

import { WRITE_TIMEOUT_MS } from "../persistence/StorageWriter"

const ONE_RECORD = {
  events: [{ photos: [{ path: "/photos/a", takenAt: null }] }],
  files: { "/photos/a": "a" },
}
const MANY_EVENTS = Array.from({ length: 130 }, () => ({ isNew: true }))

/** Resolves with "deleted" or "failed". */
function startDeletion({ intruderLogStore }) {
  return intruderLogStore.deleteEvents(intruderLogStore.events).then(
    () => "deleted",
    () => "failed"
  )
}

it("orders a log of several batches newest first", async () => {
  const times = Array.from({ length: 130 }, (_, index) => (index * 7_919) % 100)

  const app = await startStores({ events: times.map((occurredAt) => ({ occurredAt })) })

  const expectedTimes = times.toSorted((first, second) => second - first)
  expect(app.intruderLogStore.events.map((event) => event.occurredAt)).toEqual(expectedTimes)
})

describe("two events that are created while the log loads, with the date set back", () => {
  const EXPECTED_COUNTS = [{ gesture: 4 }, { gesture: 3 }, { timePin: 5 }]

  async function createEventsDuringLoad() {
    const app = createTestApp(createOwnerState({ events: [{ attemptCounts: { timePin: 5 } }] }))
    const deliverLog = blockReads(app, "intruderEvent/")
    await startLoading(app)
    app.updateDevice({ clockOffsetMs: -24 * 60 * MINUTE_MS })
    await failAttempts(app, 3)
    await sendDrawing(app, createDrawing("Z"))
    await lockPhone(app)
    await failAttempts(app, 4)
    await deliverLog()
    return app
  }

  it("sort above the stored event", async () => {
    const { intruderLogStore } = await createEventsDuringLoad()

    expect(intruderLogStore.events.map((event) => event.attemptCounts)).toEqual(EXPECTED_COUNTS)
  })

  it("keep that order after a restart", async () => {
    const { intruderLogStore } = await restartStores(await createEventsDuringLoad())

    expect(intruderLogStore.events.map((event) => event.attemptCounts)).toEqual(EXPECTED_COUNTS)
  })
})

describe("with 20,000 events", () => {
  /** Returns the ids of the events whose fields are read from then on. */
  function addObservedEvents({ intruderLogStore }) {
    const visitedIds = new Set()
    const handler = { get: (event, field) => visitedIds.add(event.id) && event[field] }
    const changes = Array.from({ length: 20_000 }, (_, index) => ({
      next: new Proxy({ ...createEvent(`old-${index}`, index, {}), isNew: false }, handler),
    }))
    intruderLogStore.index.applyChanges(changes)
    visitedIds.clear()
    return visitedIds
  }

  async function readNewEvent({ services, intruderLogStore }) {
    await services.storage.setItem("intruderEvent/new", encodeValue(createEvent("new", 9_999, {})))
    await intruderLogStore.loadEvent("new")
  }

  it.each([
    ["a capture with its alert", (app) => failAttempts(app, 3)],
    ["an unlock with its notice", (app) => sendDrawing(app, createDrawing("Z"))],
    ["reading an event", readNewEvent],
    ["leaving the log", (app) => app.intruderLogStore.markAllOpened()],
  ])("visits fewer than 100 of them for %s", async (_name, runStep) => {
    const app = await startStores({ events: [{ isNew: true }], intruderSettings: EMAIL_SETTINGS })
    const visitedIds = addObservedEvents(app)

    await runStep(app)

    expect(visitedIds.size).toBeLessThan(100)
  })
})

it("stores that every event has been opened", async () => {
  const app = await startStores({ events: MANY_EVENTS })

  await app.intruderLogStore.markAllOpened()
  await flushPromises()

  expect((await restartStores(app)).intruderLogStore.newEventCount).toBe(0)
})

it("stores the deletion of several batches", async () => {
  const app = await startStores({ events: MANY_EVENTS })

  await startDeletion(app)

  expect((await restartStores(app)).intruderLogStore.events).toEqual([])
})

it("does not mail a deleted event after a restart", async () => {
  const app = await startStores({ intruderSettings: EMAIL_SETTINGS, isAirplaneMode: true })
  await failAttempts(app, 3)
  await startDeletion(app)

  const restartedApp = await restartStores(app, { isAirplaneMode: false })

  expect(restartedApp.device.outbox).toEqual([])
})

describe.each([
  ["storage fails", { storage: "fail" }],
  ["storage hangs", { storage: "hang" }],
  ["the photo cannot be removed", { files: "fail" }],
])("a deletion while %s", (_name, behaviors) => {
  async function failDeletion() {
    captureLoggedErrors()
    const app = await startStores(ONE_RECORD)
    app.updateDevice({ behaviors })
    const deletion = startDeletion(app)
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)
    app.updateDevice({ behaviors: {} })
    await flushPromises()
    return { app, result: await deletion }
  }

  it("is reported as failed", async () => {
    expect((await failDeletion()).result).toBe("failed")
  })

  it("keeps the record in the log", async () => {
    expect((await failDeletion()).app.intruderLogStore.eventCount).toBe(1)
  })

  it("keeps the record with its photo after a restart", async () => {
    const { app } = await failDeletion()

    const restartedApp = await restartStores(app)

    expect(restartedApp.intruderLogStore.events).toMatchObject(ONE_RECORD.events)
    expect(restartedApp.device.files).toEqual(ONE_RECORD.files)
  })
})

describe("a photo that joins an event during its deletion", () => {
  async function deleteDuringCapture() {
    const app = await startStores({ behaviors: { camera: "hang" } })
    await failAttempts(app, 3)
    app.updateDevice({ behaviors: { camera: "hang", storage: "hang" } })
    const deletion = startDeletion(app)
    app.updateDevice({ behaviors: { storage: "hang" } })
    await flushPromises()
    app.updateDevice({ behaviors: {} })
    await deletion
    return app
  }

  it("is removed", async () => {
    expect((await deleteDuringCapture()).device.files).toEqual({})
  })

  it("does not restore the event", async () => {
    const restartedApp = await restartStores(await deleteDuringCapture())

    expect(restartedApp.intruderLogStore.events).toEqual([])
  })
})
