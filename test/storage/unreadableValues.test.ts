import { captureLoggedErrors } from "../support/loggedErrors"
import { createOwnerState } from "../support/ownerState"
import { blockWrite } from "../support/storageFaults"
import {
  createTestApp,
  failAttempts,
  flushPromises,
  loadTestApp,
  restartStores,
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
