import { createPhoto } from "@test/fakes/FakeWallpaperSearch"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import {
  createPendingPromise,
  flushPromises,
  restartStores,
  startStores,
} from "@test/support/stores"
import { importUnsplashPhoto, mockGalleryPhoto } from "@test/support/wallpapers"

import { DECODE_TIMEOUT_MS } from "./measurePhoto"

const HTML_PHOTO = { ...createPhoto("John Roe"), imageUrl: "data:text/html,<h1>Sign in</h1>" }

function importGalleryPhoto(app) {
  mockGalleryPhoto(app)
  return app.photoImportStore.importGalleryPhoto()
}

it("tracks a download once for a double tap", async () => {
  const app = await startStores()

  await Promise.all([importUnsplashPhoto(app), importUnsplashPhoto(app)])

  expect(app.services.wallpaperSearch.trackedPhotoIds).toEqual(["jane-doe"])
})

it("keeps no file of a download that is not an image", async () => {
  captureLoggedErrors()
  const app = await startStores()

  await importUnsplashPhoto(app, HTML_PHOTO)
  await flushPromises()

  expect(app.device.files).toEqual({})
})

describe.each([
  ["gallery", importGalleryPhoto],
  ["Unsplash", importUnsplashPhoto],
])("an import from %s", (_source, importPhoto) => {
  describe.each([
    ["a bundled wallpaper", (app) => app.wallpaperStore.selectBundledWallpaper("dusk")],
    ["a gradient", (app) => app.wallpaperStore.saveGradient(app.appearanceSettings.value.gradient)],
    ["another photo", (app) => importUnsplashPhoto(app, createPhoto("John Roe"))],
  ])("that is followed by a choice of %s", (_choice, chooseWallpaper) => {
    it.each(["succeed", "fail"])("is cancelled when it goes on to %s", async (behavior) => {
      captureLoggedErrors()
      const app = await startStores({ behaviors: { files: "hang" } })
      const result = importPhoto(app)
      await flushPromises()

      chooseWallpaper(app)
      app.updateDevice({ behaviors: { files: behavior } })

      expect(await result).toBe("cancelled")
    })
  })

  it("leaves no file when it is cancelled", async () => {
    const app = await startStores()

    void importPhoto(app)
    app.photoImportStore.cancelImport()
    await flushPromises()

    expect(app.device.files).toEqual({})
  })

  it("leaves no file after a kill during the framing step", async () => {
    const app = await startStores()
    await importPhoto(app)

    const { device } = await restartStores(app)

    expect(device.files).toEqual({})
  })

  it("fails when decoding never settles", async () => {
    captureLoggedErrors()
    const app = await startStores()
    jest.spyOn(app.services.imageReader, "sampleImage").mockImplementation(createPendingPromise)

    const result = importPhoto(app)
    await jest.advanceTimersByTimeAsync(DECODE_TIMEOUT_MS)

    expect(await result).toBe("failed")
  })
})
