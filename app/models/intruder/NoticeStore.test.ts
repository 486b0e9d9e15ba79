import { toJS } from "mobx"

import { createDrawing } from "@dev/samples/drawings"
import { MINUTE_MS } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createTestApp,
  failAttempts,
  lockPhone,
  rebootDevice,
  restartStores,
  sendDrawing,
  startLoading,
  startStores,
} from "@test/support/stores"

/** Resolves with the notice that the unlock shows, or null. */
async function unlockPhone(app) {
  await lockPhone(app)
  await sendDrawing(app, createDrawing("Z"))
  return app.noticeStore.notice
}

async function recordEvent(options) {
  const app = await startStores(options)
  await failAttempts(app, 3)
  return app
}

async function restartWithPendingLog({ device }) {
  const app = createTestApp(toJS(device))
  const deliverLog = blockReads(app, "intruderEvent/")
  await startLoading(app)
  return { app, deliverLog }
}

function restartWithoutSummary(app) {
  const storage = { ...app.device.storage }
  delete storage.intruderNotice
  return restartStores(app, { storage })
}

it("totals the attempts of the unseen events only", async () => {
  const app = await startStores({
    events: [
      { attemptCounts: { gesture: 3 }, isNew: true },
      { attemptCounts: { gesture: 1, timePin: 3 }, isNew: true },
      { attemptCounts: { gesture: 9 } },
    ],
  })

  expect((await unlockPhone(app)).attemptCounts).toEqual({ gesture: 4, timePin: 3 })
})

it("counts unseen events beyond one batch", async () => {
  const app = await startStores({ events: Array.from({ length: 130 }, () => ({ isNew: true })) })

  expect((await unlockPhone(app)).eventCount).toBe(130)
})

it("marks any number of events seen without rewriting them", async () => {
  const app = await startStores({ events: [{ isNew: true }, { isNew: true }] })
  const setItem = jest.spyOn(app.services.storage, "setItem")

  await unlockPhone(app)

  expect(setItem).not.toHaveBeenCalledWith(
    expect.stringMatching(/^intruderEvent/),
    expect.anything()
  )
})

it("shows a notice once", async () => {
  const app = await recordEvent()
  await unlockPhone(app)

  expect(await unlockPhone(await restartStores(app))).toBeNull()
})

it("leaves the records of a notice new", async () => {
  const app = await recordEvent()

  await unlockPhone(app)

  expect(app.intruderLogStore.newEventCount).toBe(1)
})

it.each([
  ["opened", ({ intruderLogStore }) => intruderLogStore.markAllOpened()],
  ["deleted", ({ intruderLogStore }) => intruderLogStore.deleteEvents(intruderLogStore.events)],
])("shows no notice for a record that has been %s", async (_name, changeLog) => {
  const app = await recordEvent()

  await changeLog(app)

  expect(await unlockPhone(app)).toBeNull()
})

describe("while the log is loading", () => {
  it("shows the notice", async () => {
    const { app } = await restartWithPendingLog(await recordEvent())

    expect((await unlockPhone(app)).attemptCounts).toEqual({ gesture: 3 })
  })

  it("does not repeat the notice once the log has loaded", async () => {
    const { app, deliverLog } = await restartWithPendingLog(await recordEvent())
    await unlockPhone(app)

    await deliverLog()

    expect(await unlockPhone(app)).toBeNull()
  })
})

describe("when the summary was not written", () => {
  it("rebuilds it from the log", async () => {
    const app = await restartWithoutSummary(await recordEvent())

    expect((await unlockPhone(app)).attemptCounts).toEqual({ gesture: 3 })
  })

  it("shows the events of earlier notices at most once more", async () => {
    const app = await startStores({ events: [{ isNew: true, noticeNumber: 7 }] })
    await unlockPhone(app)

    expect(await unlockPhone(await restartStores(app))).toBeNull()
  })
})

describe("a second event after the date has been set back by a day", () => {
  async function recordTwoEvents() {
    const app = await startStores({ events: [{ isNew: true, attemptCounts: { timePin: 4 } }] })
    app.updateDevice({ clockOffsetMs: -24 * 60 * MINUTE_MS })
    await failAttempts(app, 3)
    return app
  }

  it("is the notice's latest event", async () => {
    const app = await recordTwoEvents()

    const { latestEventId } = await unlockPhone(app)

    expect(app.intruderLogStore.findEvent(latestEventId).attemptCounts).toEqual({ gesture: 3 })
  })

  it("is the log's latest event after a restart", async () => {
    const app = await restartStores(await recordTwoEvents())

    expect(app.intruderLogStore.latestEvent.attemptCounts).toEqual({ gesture: 3 })
  })
})

describe("ownerDeadline", () => {
  it.each([
    [59_000, true],
    [61_000, false],
  ])("exists %i ms after the last failure: %s", async (elapsedMs, expected) => {
    const app = await recordEvent()
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS)
    await failAttempts(app, 1)

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect((await unlockPhone(app)).ownerDeadline !== null).toBe(expected)
  })

  it("is null for several events", async () => {
    const app = await recordEvent({ events: [{ isNew: true }] })

    expect((await unlockPhone(app)).ownerDeadline).toBeNull()
  })

  it("is null for an old event when the date has been set back", async () => {
    const app = await recordEvent()
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS)

    app.updateDevice({ clockOffsetMs: -60 * MINUTE_MS })

    expect((await unlockPhone(app)).ownerDeadline).toBeNull()
  })

  it("is null just after a reboot", async () => {
    const app = await rebootDevice(await recordEvent())

    expect((await unlockPhone(app)).ownerDeadline).toBeNull()
  })
})
