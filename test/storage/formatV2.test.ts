import { createDrawing } from "@dev/samples/drawings"
import formatV2 from "@dev/samples/formatV2.json"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { MINUTE_MS } from "../support/ownerState"
import { createTestApp, loadTestApp, sendDrawing, sendPin, type TestApp } from "../support/stores"

// The fixture is what release 2.0.0 stores. It never changes: later releases have to open it.
// It was saved during a 30 s lockout, with a retry pending for each queued alert.
const FIXTURE = { ...formatV2, grants: ALL_GRANTS }

function openFixture() {
  return loadTestApp(createTestApp(FIXTURE))
}

async function openFixtureAfterLockout() {
  const app = await openFixture()
  await jest.advanceTimersByTimeAsync(30_000)
  return app
}

function readFixtureValue(key: string) {
  return JSON.parse(formatV2.storage[key]).value
}

function readFixtureEntries(kind: string) {
  return Object.keys(formatV2.storage)
    .filter((key) => key.startsWith(`${kind}/`))
    .map(readFixtureValue)
}

it.each<[string, (app: TestApp) => unknown]>([
  ["settings", (app) => app.lockSettings.value],
  ["timePin", (app) => app.timePinSettings.value],
  ["attempts", (app) => app.unlockStore.state.counter],
  ["intruderSettings", (app) => app.intruderSettings.value],
  ["cameraStatus", (app) => ({ lastFailure: app.cameraStore.lastFailure })],
  ["appearance", (app) => app.appearanceSettings.value],
  ["widgets", (app) => app.widgetSettings.value],
])("restores %s", async (key, readLoadedValue) => {
  const app = await openFixture()

  expect(readLoadedValue(app)).toMatchObject(readFixtureValue(key))
})

it("restores the gestures with their learned samples", async () => {
  const app = await openFixture()

  expect(app.gestureStore.gestures).toMatchObject(readFixtureEntries("gesture"))
})

it.each(readFixtureEntries("intruderEvent"))("restores the event $id", async (event) => {
  const app = await openFixture()

  expect(app.intruderLogStore.findEvent(event.id)).toMatchObject(event)
})

it.each(readFixtureEntries("wrongDrawings"))("restores the drawings of $id", async (entry) => {
  const app = await openFixture()

  await app.wrongDrawingStore.loadDrawings(entry.id)

  expect(app.wrongDrawingStore.getDrawings(entry.id)).toEqual(entry.drawings)
})

it("restores the sending account", async () => {
  const app = await openFixture()

  expect(app.mailAccountStore.account).toMatchObject({
    provider: "gmail",
    host: "smtp.gmail.com",
    port: 465,
    security: "tls",
    address: "sender@example.com",
    username: "sender@example.com",
  })
})

it("quarantines no key", async () => {
  const app = await openFixture()

  expect(app.storageStatusStore.unacknowledgedKeys).toEqual([])
})

it("keeps every file through the clean-up that follows an unlock", async () => {
  const app = await openFixtureAfterLockout()

  app.updateDevice({ isLocked: false, isLockVisible: false })
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  expect(app.device.files).toEqual(formatV2.files)
})

it("continues the lockout", async () => {
  const app = await openFixture()

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

  expect(app.device.isLocked).toBe(true)
})

it.each(["Z", "X", "loops"] as const)("unlocks with the stored gesture %s", async (shape) => {
  const app = await openFixtureAfterLockout()

  await sendDrawing(app, createDrawing(shape))
  await jest.advanceTimersByTimeAsync(1_000)

  expect(app.device.isLocked).toBe(false)
})

it.each([
  ["time PIN", "21888835"],
  ["recovery PIN", SAMPLE_RECOVERY_PIN],
])("unlocks with the stored %s", async (_name, pin) => {
  const app = await openFixtureAfterLockout()

  await sendPin(app, "timePin", pin)

  expect(app.device.isLocked).toBe(false)
})

it("shows a notice for only the unseen event", async () => {
  const app = await openFixtureAfterLockout()

  await sendDrawing(app, createDrawing("Z"))

  const attemptCounts = { gesture: 1, timePin: 7, recovery: 2 }
  expect(app.noticeStore.notice).toMatchObject({ eventCount: 1, attemptCounts })
})

it("counts the next failure in the open event", async () => {
  const app = await openFixtureAfterLockout()

  await sendPin(app, "recovery", "0000")

  const openEvent = app.intruderLogStore.findEvent(readFixtureValue("capture").openEvent.id)
  expect(openEvent.attemptCounts).toEqual({ gesture: 1, timePin: 7, recovery: 3 })
})

it("sends each queued alert through the stored account", async () => {
  const app = await openFixture()

  await jest.advanceTimersByTimeAsync(90 * MINUTE_MS)

  expect(app.device.outbox).toMatchObject(Array(5).fill({ to: "owner@example.com" }))
})
