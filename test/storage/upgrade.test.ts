import { encodeValue } from "@core/storage/storedFormat"
import { createDrawing } from "@dev/samples/drawings"

import { captureLoggedErrors } from "../support/loggedErrors"
import { createOwnerState } from "../support/ownerState"
import {
  createTestApp,
  loadTestApp,
  restartStores,
  sendDrawing,
  startStores,
} from "../support/stores"

describe("data that release 1.0.0 has quarantined for its newer format", () => {
  const ownerState = createOwnerState({ timePin: { preset: "swap" }, events: [{}] })
  const quarantinedValues = Object.fromEntries(
    Object.entries(ownerState.storage).map(([key, json]) => [`quarantine/${key}/random-id`, json])
  )

  function startUpgradedApp(state = {}) {
    return loadTestApp(createTestApp({ ...ownerState, storage: quarantinedValues, ...state }))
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
    const timePassword = JSON.stringify({ version: 1, value: { config: null } })

    const app = await startUpgradedApp({ storage: { ...quarantinedValues, timePassword } })

    expect(app.timePinSettings.value.config).toBeNull()
  })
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
