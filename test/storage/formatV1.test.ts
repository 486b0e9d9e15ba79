import { createDrawing } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { START_TIME } from "../support/ownerState"
import { loadWithWriteLimit } from "../support/storageFaults"
import {
  createTestApp,
  loadTestApp,
  restartStores,
  sendDrawing,
  sendPin,
  type TestApp,
} from "../support/stores"

// The fixture is what release 1.0.0 stores. It never changes: later releases have to open it.
const FIXTURE = { ...formatV1, grants: ALL_GRANTS }

function openFixture() {
  return loadTestApp(createTestApp(FIXTURE))
}

function readFixtureValue(key: string) {
  return JSON.parse(formatV1.storage[key]).value
}

function readLoadedData(app: TestApp) {
  return {
    settings: { ...app.lockSettings.value },
    timePin: { ...app.timePinSettings.value },
    attempts: app.unlockStore.state.counter,
    gestures: app.gestureStore.gestures,
    appearance: { ...app.appearanceSettings.value },
    intruderSettings: { ...app.intruderSettings.value },
    events: app.intruderLogStore.events,
    account: app.mailAccountStore.account,
    quarantinedKeys: app.storageStatusStore.unacknowledgedKeys,
  }
}

it.each([
  ["settings", readFixtureValue("settings")],
  ["timePin", readFixtureValue("timePassword")],
  ["attempts", { failedCount: 3, lastFailAt: 1799443800015, lockout: null }],
  ["gestures", ["gesture/z", "gesture/cross"].map(readFixtureValue)],
  ["appearance", readFixtureValue("appearance")],
  ["intruderSettings", readFixtureValue("intruderSettings")],
  ["account", { provider: "gmail", address: "sender@example.com" }],
  ["quarantinedKeys", []],
])("restores %s", async (name, expectedData) => {
  const app = await openFixture()

  expect(readLoadedData(app)[name]).toMatchObject(expectedData)
})

it.each(Object.keys(formatV1.storage).filter((key) => key.startsWith("intruderEvent/")))(
  "restores %s",
  async (key) => {
    const { method, attempts, photoPaths, seen, alerts, ...unchangedFields } = readFixtureValue(key)

    const app = await openFixture()

    expect(app.intruderLogStore.findEvent(unchangedFields.id)).toMatchObject({
      ...unchangedFields,
      attemptCounts: { [method]: attempts },
      photos: photoPaths.map((path) => ({ path })),
      isNew: !seen,
      alerts: alerts.map(({ tryCount, dueAt, ...alert }) => ({
        ...alert,
        capturedAt: unchangedFields.occurredAt,
        attemptCounts: { [method]: attempts },
        sendAttemptCount: tryCount,
        retryDeadline: alert.status === "queued" ? { durationMs: dueAt - START_TIME } : null,
      })),
    })
  }
)

it("sends the queued alert through the stored account when it is due", async () => {
  const [{ dueAt, photoPath }] = readFixtureValue("intruderEvent/event-1").alerts
  const app = await loadTestApp(createTestApp({ ...FIXTURE, files: { [photoPath]: "photo" } }))

  await jest.advanceTimersByTimeAsync(dueAt - START_TIME)

  expect(app.device.outbox).toMatchObject([{ to: "owner@example.com", attachmentPath: photoPath }])
})

it("shows a notice for the unseen events", async () => {
  const app = await openFixture()

  await sendDrawing(app, createDrawing("Z"))

  expect(app.noticeStore.notice).toMatchObject({ eventCount: 2, attemptCounts: { gesture: 6 } })
})

it("counts the next failure in the open event", async () => {
  const app = await openFixture()

  await sendPin(app, "recovery", "0000")

  expect(app.intruderLogStore.latestEvent.attemptCounts).toEqual({ gesture: 3, recovery: 1 })
})

it("unlocks with the stored gesture", async () => {
  const app = await openFixture()

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device.isLocked).toBe(false)
})

it.each([
  ["time PIN", "09888835"],
  ["recovery PIN", SAMPLE_RECOVERY_PIN],
])("unlocks with the stored %s", async (_name, pin) => {
  const app = await openFixture()

  await sendPin(app, "timePin", pin)

  expect(app.device.isLocked).toBe(false)
})

it.each([
  ["with 20 s left", 20_000, { durationMs: 20_000 }],
  ["that a clock change has extended", 3_600_000, { durationMs: 30_000 }],
  ["that has ended", -1, null],
])("migrates a 30 s lockout %s", async (_name, remainingMs, lockout) => {
  const value = { failedCount: 10, lastFailAt: START_TIME, lockoutUntil: START_TIME + remainingMs }
  const storage = { ...formatV1.storage, attempts: JSON.stringify({ version: 1, value }) }

  const app = await loadTestApp(createTestApp({ ...FIXTURE, storage }))

  expect(app.unlockStore).toMatchObject({ lockout })
})

it("opens whole after the migration is killed at any write", async () => {
  const migratedApp = createTestApp(FIXTURE)
  const writeCount = await loadWithWriteLimit(migratedApp, Infinity)
  expect(writeCount).toBeGreaterThan(0)

  for (let writeLimit = 0; writeLimit <= writeCount; writeLimit++) {
    const app = createTestApp(FIXTURE)
    await loadWithWriteLimit(app, writeLimit)

    const restartedApp = await restartStores(app)

    expect(readLoadedData(restartedApp)).toEqual(readLoadedData(migratedApp))
  }
})
