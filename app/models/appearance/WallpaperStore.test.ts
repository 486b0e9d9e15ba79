import formatV1 from "@dev/samples/formatV1.json"
import { createFile } from "@dev/standIns/fileStore"
import { createPhoto } from "@test/fakes/FakeWallpaperSearch"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { blockWrite } from "@test/support/storageFaults"
import {
  createPendingPromise,
  createTestApp,
  flushPromises,
  loadTestApp,
  restartStores,
  startLoading,
  startStores,
} from "@test/support/stores"
import { importUnsplashPhoto, mockPictureLevel, setUnsplashPhoto } from "@test/support/wallpapers"

import { WRITE_TIMEOUT_MS } from "../persistence/StorageWriter"

async function startWithPhoto() {
  const app = await startStores()
  await setUnsplashPhoto(app)
  return app
}

it("keeps the photographer's credit across a restart", async () => {
  const { appearanceSettings } = await restartStores(await startWithPhoto())

  expect(appearanceSettings.value.unsplashCredit).toMatchObject({
    name: "Jane Doe",
    photoId: "jane-doe",
  })
})

it("keeps the framing across a restart", async () => {
  const app = await startStores()
  const framing = { centerX: 0.2, centerY: 0.7, zoom: 1.5, dim: 0.3 }
  await app.wallpaperStore.savePhoto({ ...(await importUnsplashPhoto(app)), framing })

  const { wallpaperStore } = await restartStores(app)

  expect(wallpaperStore.source.photo.framing).toEqual(framing)
})

it("returns to the last photo after a bundled wallpaper", async () => {
  const { wallpaperStore } = await startWithPhoto()
  const expectedSource = wallpaperStore.source
  wallpaperStore.selectBundledWallpaper("dusk")

  wallpaperStore.selectLastPhoto()

  expect(wallpaperStore.source).toEqual(expectedSource)
})

it("keeps the last photo's file across a restart with a bundled wallpaper", async () => {
  const app = await startWithPhoto()
  app.wallpaperStore.selectBundledWallpaper("dusk")
  await flushPromises()

  const { device, wallpaperStore } = await restartStores(app)

  expect(Object.keys(device.files)).toEqual([wallpaperStore.lastPhoto.path])
})

it("removes the file of a replaced photo", async () => {
  const app = await startWithPhoto()

  await setUnsplashPhoto(app, createPhoto("John Roe"))

  expect(Object.keys(app.device.files)).toEqual([app.wallpaperStore.lastPhoto.path])
})

it("keeps the previous file when the change cannot be written", async () => {
  captureLoggedErrors()
  const app = await startWithPhoto()
  const previousPath = app.wallpaperStore.lastPhoto.path
  app.updateDevice({ behaviors: { storage: "fail" } })

  await expect(setUnsplashPhoto(app, createPhoto("John Roe"))).rejects.toThrow("not written")

  expect(Object.keys(app.device.files)).toContain(previousPath)
})

it("keeps the previous wallpaper when the change cannot be written", async () => {
  captureLoggedErrors()
  const app = await startWithPhoto()
  const expectedSource = app.wallpaperStore.source
  app.updateDevice({ behaviors: { storage: "fail" } })

  await Promise.allSettled([setUnsplashPhoto(app, createPhoto("John Roe"))])

  expect(app.wallpaperStore.source).toEqual(expectedSource)
})

it("removes the file of a replaced photo while another key cannot be written", async () => {
  captureLoggedErrors()
  const app = await startWithPhoto()
  const { setItem } = app.services.storage
  app.services.storage.setItem = (key, json) =>
    key === "widgets" ? Promise.reject(new Error("I/O error")) : setItem(key, json)
  app.widgetSettings.updateValue({ isMusicEnabled: true })

  await setUnsplashPhoto(app, createPhoto("John Roe"))

  expect(Object.keys(app.device.files)).toEqual([app.wallpaperStore.lastPhoto.path])
})

describe("a photo whose write is slow", () => {
  async function startSavingPhoto() {
    const app = await startStores()
    const draft = await importUnsplashPhoto(app)
    const finishWrite = blockWrite(app, "setItem", "appearance")
    void Promise.allSettled([app.wallpaperStore.savePhoto(draft)])
    await flushPromises()
    return { app, path: draft.path, finishWrite }
  }

  it("does not replace a later choice", async () => {
    const { app, finishWrite } = await startSavingPhoto()

    app.wallpaperStore.selectBundledWallpaper("dusk")
    await finishWrite()

    const { wallpaperStore } = await restartStores(app)
    expect(wallpaperStore.source).toEqual({ kind: "bundled", name: "dusk" })
  })

  it("keeps its file when it is released before the write succeeds", async () => {
    const { app, path, finishWrite } = await startSavingPhoto()

    void app.wallpaperStore.releasePhoto(path)
    await finishWrite()

    expect(Object.keys(app.device.files)).toEqual([path])
  })

  it("has its file removed when it is released before the write times out", async () => {
    captureLoggedErrors()
    const { app, path } = await startSavingPhoto()

    void app.wallpaperStore.releasePhoto(path)
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)

    expect(Object.keys(app.device.files)).toEqual([])
  })
})

describe("a photo that format 1 stored", () => {
  function createUpgradedApp() {
    return createTestApp({ ...formatV1, files: { "/wallpapers/photo": "photo" } })
  }

  it("is measured at the first start", async () => {
    const app = createUpgradedApp()
    mockPictureLevel(app, 240)

    await loadTestApp(app)

    expect(app.wallpaperStore.source.photo.measurement.brightnessMap.min[0]).toBe(240)
  })

  it("is not measured again at the next start", async () => {
    const app = createUpgradedApp()
    mockPictureLevel(app, 240)
    await loadTestApp(app)

    const { wallpaperStore } = await restartStores(app)

    expect(wallpaperStore.source).toEqual(app.wallpaperStore.source)
  })

  it("does not delay the lock while its measurement hangs", async () => {
    const app = createUpgradedApp()
    jest.spyOn(app.services.imageReader, "sampleImage").mockImplementation(createPendingPromise)

    await startLoading(app)

    expect(app.rootStore.startup.status).toBe("ready")
  })

  it("stays the wallpaper when its measurement fails", async () => {
    captureLoggedErrors()
    const app = createUpgradedApp()
    jest
      .spyOn(app.services.imageReader, "sampleImage")
      .mockRejectedValue(new Error("out of memory"))

    await loadTestApp(app)

    expect(app.wallpaperStore.source.photo.path).toBe("/wallpapers/photo")
  })
})

describe("a photo over 8 megapixels that format 1 stored", () => {
  /** The content of each file is its size as JSON. */
  function createUpgradedApp() {
    const files = { "/wallpapers/photo": JSON.stringify({ width: 4267, height: 2400 }) }
    const app = createTestApp({ ...formatV1, files })
    const { imageReader } = app.services
    jest.spyOn(imageReader, "sampleImage").mockImplementation(async (path, sampleSize) => ({
      size: JSON.parse(app.device.files[path]),
      pixels: new Uint8Array(sampleSize ** 2 * 4),
    }))
    jest
      .spyOn(imageReader, "createScaledCopy")
      .mockImplementation(async (_path, size) => createFile(app.device, JSON.stringify(size)))
    return app
  }

  it("is replaced by a copy within the limit", async () => {
    const app = createUpgradedApp()
    await loadTestApp(app)

    const { wallpaperStore } = await restartStores(app)

    expect(wallpaperStore.source.photo.measurement.size).toEqual({ width: 3752, height: 2111 })
  })

  it("leaves only the copy's file", async () => {
    const app = createUpgradedApp()

    await loadTestApp(app)

    expect(Object.values(app.device.files)).toEqual(['{"width":3752,"height":2111}'])
  })

  it("stays the wallpaper when its copy cannot be decoded", async () => {
    captureLoggedErrors()
    const app = createUpgradedApp()
    app.services.imageReader.createScaledCopy.mockImplementation(async () =>
      createFile(app.device, "truncated")
    )
    await loadTestApp(app)

    expect(app.device.files[app.wallpaperStore.source.photo.path]).toContain("4267")
  })
})
