import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createTestApp,
  failAttempts,
  flushPromises,
  loadTestApp,
  restartStores,
  startStores,
} from "@test/support/stores"

const MALFORMED_JSON = "{"
const NEWER_JSON = JSON.stringify({ version: 99, value: {} })

function listFiles(app) {
  return Object.keys(app.device.files)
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
  return { app: await restartStores(app, { storage, files }), id, photoPath: photos[0].path }
}

it("removes a photo whose path was never stored", async () => {
  const app = await startStores({ behaviors: { camera: "hang" } })
  await failAttempts(app, 3)
  app.updateDevice({ behaviors: { storage: "hang" } })
  await flushPromises()
  expect(listFiles(app)).toHaveLength(1)

  expect(listFiles(await restartStores(app))).toEqual([])
})

it("removes a photo that never left the cache", async () => {
  const app = await startStores()
  await app.cameraStore.captureTemporaryPhoto()

  expect(listFiles(await restartStores(app))).toEqual([])
})

it("keeps the photo of a stored event", async () => {
  const app = await startStores()
  await failAttempts(app, 3)

  expect(listFiles(await restartStores(app))).toHaveLength(1)
})

it("removes the drawings of an event whose deletion was interrupted", async () => {
  const { app, id } = await restartWithEventJson(null)

  expect(app.device.storage).not.toHaveProperty([`wrongDrawings/${id}`])
})

it("keeps a photo that is joining its event when the log finishes loading", async () => {
  const app = createTestApp(createOwnerState({ events: [{}] }))
  const deliverLog = blockReads(app, "intruderEvent/")
  const { importFile } = app.services.fileStore
  app.services.fileStore.importFile = async (...importArguments) => {
    const path = await importFile(...importArguments)
    await app.services.clock.waitFor(100)
    return path
  }
  void app.rootStore.startup.loadStores()
  await flushPromises()
  await failAttempts(app, 3)

  await deliverLog()
  await jest.advanceTimersByTimeAsync(100)

  expect(listFiles(app)).toEqual([app.intruderLogStore.latestEvent.photos[0].path])
})

it("keeps every photo when the stored keys cannot be listed", async () => {
  captureLoggedErrors()
  const app = createTestApp(createOwnerState({ files: { "/photos/event~a": "a" } }))
  jest.spyOn(app.services.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))

  await loadTestApp(app)

  expect(listFiles(app)).toEqual(["/photos/event~a"])
})

describe.each([
  ["an unreadable record", MALFORMED_JSON],
  ["a record of a newer format", NEWER_JSON],
])("with %s", (_name, json) => {
  it("keeps its photo through later starts", async () => {
    const { app, photoPath } = await restartWithEventJson(json)

    expect(listFiles(await restartStores(app))).toEqual([photoPath])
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
