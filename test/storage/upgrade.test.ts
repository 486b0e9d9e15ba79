import { encodeValue } from "@core/storage/storedFormat"
import { getKeyKind } from "@/models/persistence/storageKeys"
import { createDrawing } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"

import { captureLoggedErrors } from "../support/loggedErrors"
import { createOwnerState } from "../support/ownerState"
import { blockWrite, loadWithWriteLimit } from "../support/storageFaults"
import {
  createTestApp,
  failAttempts,
  loadTestApp,
  restartStores,
  sendDrawing,
  startStores,
} from "../support/stores"

/** The keys that release 1.0.0 reads, and quarantines when their format is newer. */
const FORMAT_1_KEY =
  /^(settings|attempts|appearance|intruderSettings|capture|(gesture|intruderEvent)\/.+)$/

describe("data that release 1.0.0 has quarantined for its newer format", () => {
  const ownerState = createOwnerState({
    timePin: { preset: "swap" },
    appearance: { trailWidth: 9 },
    events: [{}],
  })
  const quarantinedValues = Object.fromEntries(
    Object.entries(ownerState.storage).map(([key, json]) => [
      FORMAT_1_KEY.test(key) ? `quarantine/${key}/random-id` : key,
      json,
    ])
  )

  function createUpgradedApp(state = {}) {
    return createTestApp({ ...ownerState, storage: quarantinedValues, ...state })
  }

  function startUpgradedApp(state = {}) {
    return loadTestApp(createUpgradedApp(state))
  }

  it("returns to its keys", async () => {
    const app = await startUpgradedApp()

    expect(app.device.storage).toMatchObject(ownerState.storage)
  })

  it("is not reported as unreadable", async () => {
    const app = await restartStores(await startUpgradedApp())

    expect(app.storageStatusStore.unacknowledgedKeys).toEqual([])
  })

  it.each(["succeed", "fail", "hang"])("unlocks at once when writes %s", async (behavior) => {
    captureLoggedErrors()
    const app = await startUpgradedApp({ behaviors: { storage: behavior } })

    await sendDrawing(app, createDrawing("Z"))

    expect(app.device.isLocked).toBe(false)
  })

  it("does not replace a value that the owner has saved since", async () => {
    const { appearance } = formatV1.storage

    const app = await startUpgradedApp({ storage: { ...quarantinedValues, appearance } })

    expect(app.appearanceSettings.value.trailWidth).toBe(6)
  })

  it("does not replace a time PIN that the owner has saved since", async () => {
    const { timePassword } = formatV1.storage

    const app = await startUpgradedApp({ storage: { ...quarantinedValues, timePassword } })

    expect((await restartStores(app)).timePinSettings.value.config.preset).toBe("custom")
  })

  it("opens whole after its restoration is killed at any write", async () => {
    const writeCount = await loadWithWriteLimit(createUpgradedApp(), Infinity)

    for (let writeLimit = 0; writeLimit <= writeCount; writeLimit++) {
      const app = createUpgradedApp()
      await loadWithWriteLimit(app, writeLimit)

      const { appearanceSettings, gestureStore, intruderLogStore } = await restartStores(app)

      expect({
        trailWidth: appearanceSettings.value.trailWidth,
        gestureCount: gestureStore.gestures.length,
        eventCount: intruderLogStore.eventCount,
      }).toEqual({ trailWidth: 9, gestureCount: 1, eventCount: 1 })
    }
  })

  it("does not overwrite a change that is made during a slow restoration", async () => {
    const app = createUpgradedApp()
    const finishRestoration = blockWrite(app, "setItem", "attempts")
    await loadTestApp(app)
    await failAttempts(app, 1)

    await finishRestoration()

    expect((await restartStores(app)).unlockStore.failedCount).toBe(1)
  })

  it("does not restore a gesture that was deleted after its restoration failed", async () => {
    captureLoggedErrors()
    const app = await startUpgradedApp({ behaviors: { storage: "fail" } })
    app.updateDevice({ behaviors: {} })

    await app.gestureStore.removeGesture("gesture-0")

    expect((await restartStores(app)).gestureStore.gestures).toEqual([])
  })
})

it("names a value that release 1.0.0 has quarantined under a key's old name", () => {
  expect(getKeyKind("quarantine/timePassword/random-id")).toBe("timePin")
})

it("gives a field that a stored value lacks its default", async () => {
  const attempts = encodeValue({ failedCount: 4, lastFailAt: null, lockout: null })

  const { unlockStore } = await startStores({ storage: { attempts } })

  expect(unlockStore.state.counter).toMatchObject({ failedCount: 4, comparedMethod: null })
})

it("finds a gesture that was stored just before the process was killed", async () => {
  const app = await startStores({ storage: { gestureIndex: encodeValue({ ids: [] }) } })

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device.isLocked).toBe(false)
})

it("logs no part of a malformed value", async () => {
  const loggedErrors = captureLoggedErrors()

  await startStores({ storage: { timePin: "secret-pattern" } })

  expect(loggedErrors).toEqual([expect.not.stringContaining("secret-pattern")])
})
