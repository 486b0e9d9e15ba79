import { evaluateStrokeEnd } from "@core/gesture/gestureAttempt"
import { createDrawing } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { createTestApp, loadTestApp } from "../support/stores"

// The fixture is what release 1.0.0 stores. It never changes: later releases have to open it.
function openFixture() {
  return loadTestApp(createTestApp(formatV1))
}

it("leaves every stored value as it is", async () => {
  const app = await openFixture()

  expect({ ...app.device.storage }).toEqual(formatV1.storage)
})

it.each([
  ["settingsStore", { unlockMode: "both", orientationLock: true, shuffleKeypad: true }],
  ["attemptStore", { failedCount: 3 }],
  ["captureStore", { recordedFailureCount: 3 }],
  [
    "appearanceStore",
    { trailColor: null, message: "If found, call home", unsplashCredit: { name: "Jane Doe" } },
  ],
  ["intruderSettingsStore", { emailEnabled: true, email: "owner@example.com" }],
  ["mailAccountStore", { account: { provider: "gmail", address: "sender@example.com" } }],
  ["gestureStore", { gestures: [{ name: "Z" }, { name: "Cross", strokeMode: "multi" }] }],
  ["intruderLogStore", { events: [3, 3, 6, 3, 4].map((attempts) => ({ attempts })) }],
])("restores %s", async (storeName, expectedState) => {
  const app = await openFixture()

  expect(app[storeName]).toMatchObject(expectedState)
})

it("unlocks with the stored gesture", async () => {
  const { gestureStore, unlockStore } = await openFixture()

  expect(
    unlockStore.submitGesture(evaluateStrokeEnd(createDrawing("Z"), gestureStore.gestures))
  ).toBe("accepted")
})

it.each([
  ["time PIN", "09888835"],
  ["recovery PIN", SAMPLE_RECOVERY_PIN],
])("unlocks with the stored %s", async (_name, pin) => {
  const { unlockStore } = await openFixture()

  expect(unlockStore.submitTimePin(pin)).toBe("accepted")
})
