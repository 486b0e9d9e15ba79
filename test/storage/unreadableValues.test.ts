import { createDrawing } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { captureLoggedErrors } from "../support/loggedErrors"
import { createOwnerState } from "../support/ownerState"
import { blockWrite } from "../support/storageFaults"
import {
  createTestApp,
  failAttempts,
  flushPromises,
  loadTestApp,
  restartStores,
  sendDrawing,
  sendPin,
  startStores,
} from "../support/stores"

beforeEach(() => {
  captureLoggedErrors()
})

it("stores a failure that is counted while the previous count moves to quarantine", async () => {
  const app = createTestApp(createOwnerState({ storage: { attempts: "{" } }))
  const finishQuarantine = blockWrite(app, "removeItem", "attempts")
  await loadTestApp(app)
  await failAttempts(app, 1)

  await finishQuarantine()

  expect((await restartStores(app)).unlockStore.failedCount).toBe(1)
})

it("keeps the files of quarantined appearance settings at later starts", async () => {
  const files = { "/wallpapers/photo": "photo" }
  const app = await startStores({ storage: { appearance: "{" }, files })

  const { device } = await restartStores(app)

  expect({ ...device.files }).toEqual(files)
})

it("does not report a refused write again with the write of another key", async () => {
  const app = await startStores({ storage: { widgets: JSON.stringify({ version: 99, value: 1 }) } })
  app.widgetSettings.updateValue({ isMusicEnabled: true })
  await flushPromises()

  app.lockSettings.updateValue({ shuffleKeypad: true })
  await flushPromises()

  expect(app.storageStatusStore.writeFailureCount).toBe(1)
})

it("does not fall back to the Normal preset when the time PIN is unreadable", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { ...formatV1.storage, timePassword: "{" } })
  )

  await sendPin(app, "timePin", "0935")

  expect(app.device.isLocked).toBe(true)
})

it("does not overwrite an unreadable value that could not be copied", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { appearance: "{" }, behaviors: { storage: "fail" } })
  )
  app.updateDevice({ behaviors: {} })

  app.appearanceSettings.updateValue({ trailWidth: 9 })
  await flushPromises()

  expect(app.device.storage.appearance).toBe("{")
})

describe("storage that cannot be read at all", () => {
  function startApp() {
    const app = createTestApp(formatV1)
    jest.spyOn(app.services.storage, "getMany").mockRejectedValue(new Error("I/O error"))
    jest.spyOn(app.services.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))
    return loadTestApp(app)
  }

  it("opens with the recovery PIN", async () => {
    const app = await startApp()

    await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(false)
  })

  it("is not overwritten with defaults", async () => {
    const app = await startApp()

    app.appearanceSettings.updateValue({ trailWidth: 9 })
    await failAttempts(app, 1)

    expect({ ...app.device.storage }).toEqual(formatV1.storage)
  })
})

it("accepts no gesture when the unlock mode is unreadable", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { ...formatV1.storage, settings: "{" } })
  )

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device.isLocked).toBe(true)
})
