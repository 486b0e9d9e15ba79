import { createDrawing } from "@dev/samples/drawings"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import {
  createTestApp,
  failAttempts,
  flushPromises,
  loadTestApp,
  restartStores,
  sendDrawing,
  startStores,
} from "@test/support/stores"

import { CLEANUP_DELAY_MS } from "./CleanupStore"

const MALFORMED_JSON = "{"
const NEWER_JSON = JSON.stringify({ version: 99, value: {} })

function listFiles(app) {
  return Object.keys(app.device.files)
}

async function unlockAndCleanUp(app) {
  await sendDrawing(app, createDrawing("Z"))
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS)
  return app
}

async function restartAndCleanUp(app, changes?) {
  return unlockAndCleanUp(await restartStores(app, changes))
}

/** Captures an event, replaces its stored value with `json`, and restarts. */
async function restartWithEventJson(json, extraFiles = {}) {
  captureLoggedErrors()
  const app = await startStores()
  await failAttempts(app, 3)
  const { id, photos } = app.intruderLogStore.latestEvent
  const storage = { ...app.device.storage, [`intruderEvent/${id}`]: json }
  if (json === null) Reflect.deleteProperty(storage, `intruderEvent/${id}`)
  const files = { ...app.device.files, ...extraFiles }
  return { app: await restartAndCleanUp(app, { storage, files }), id, photoPath: photos[0].path }
}

it("removes a photo whose path was never stored", async () => {
  const app = await startStores({ behaviors: { camera: "hang" } })
  await failAttempts(app, 3)
  app.updateDevice({ behaviors: { storage: "hang" } })
  await flushPromises()
  expect(listFiles(app)).toHaveLength(1)

  expect(listFiles(await restartAndCleanUp(app))).toEqual([])
})

it("removes a photo that never left the cache", async () => {
  const app = await startStores()
  await app.cameraStore.captureTemporaryPhoto()

  expect(listFiles(await restartAndCleanUp(app))).toEqual([])
})

it("keeps the photo of a stored event", async () => {
  const app = await startStores()
  await failAttempts(app, 3)

  expect(listFiles(await restartAndCleanUp(app))).toHaveLength(1)
})

it("removes the drawings of an event whose deletion was interrupted", async () => {
  const { app, id } = await restartWithEventJson(null)

  expect(app.device.storage).not.toHaveProperty([`wrongDrawings/${id}`])
})

it("lists no photos while the phone is locked", async () => {
  const app = createTestApp(createOwnerState())
  const listStoredFiles = jest.spyOn(app.services.fileStore, "listFiles")

  await loadTestApp(app)
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS)

  expect(listStoredFiles).not.toHaveBeenCalledWith("photos")
})

it("keeps a photo that is joining its event when the clean-up starts", async () => {
  const app = await startStores()
  const { importFile } = app.services.fileStore
  app.services.fileStore.importFile = async (...importArguments) => {
    const path = await importFile(...importArguments)
    await app.services.clock.waitFor(CLEANUP_DELAY_MS + 100)
    return path
  }
  await failAttempts(app, 3)

  await unlockAndCleanUp(app)
  await jest.advanceTimersByTimeAsync(100)

  expect(listFiles(app)).toEqual([app.intruderLogStore.latestEvent.photos[0].path])
})

it("keeps every photo when the stored keys cannot be listed", async () => {
  captureLoggedErrors()
  const app = createTestApp(createOwnerState({ files: { "/photos/event~a": "a" } }))
  jest.spyOn(app.services.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))

  await unlockAndCleanUp(await loadTestApp(app))

  expect(listFiles(app)).toEqual(["/photos/event~a"])
})

describe.each([
  ["an unreadable record", MALFORMED_JSON],
  ["a record of a newer format", NEWER_JSON],
])("with %s", (_name, json) => {
  it("keeps its photo through later starts", async () => {
    const { app, photoPath } = await restartWithEventJson(json)

    expect(listFiles(await restartAndCleanUp(app))).toEqual([photoPath])
  })

  it("keeps its drawings", async () => {
    const { app, id } = await restartWithEventJson(json)

    expect(app.device.storage).toHaveProperty([`wrongDrawings/${id}`])
  })

  it("keeps a photo of format 1, which may be the record's", async () => {
    const { app } = await restartWithEventJson(json, { "/photos/a": "a" })

    expect(listFiles(app)).toContain("/photos/a")
  })

  it("removes the photo of an event that does not exist", async () => {
    const { app, photoPath } = await restartWithEventJson(json, { "/photos/absent~a": "a" })

    expect(listFiles(app)).toEqual([photoPath])
  })
})

it.each([
  ["removes the photo of a quarantined record", MALFORMED_JSON, 0],
  ["keeps the photo of a record of a newer format", NEWER_JSON, 1],
])("deleteAllEvents %s", async (_name, json, fileCount) => {
  const { app } = await restartWithEventJson(json)

  await app.cleanupStore.deleteAllEvents()

  expect(listFiles(app)).toHaveLength(fileCount)
})

it("deleteAllEvents removes the drawings of a quarantined record", async () => {
  const { app, id } = await restartWithEventJson(MALFORMED_JSON)

  await app.cleanupStore.deleteAllEvents()
  await flushPromises()

  expect(app.device.storage).not.toHaveProperty([`wrongDrawings/${id}`])
})
