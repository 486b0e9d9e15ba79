import { createPhoto } from "@test/fakes/FakeWallpaperSearch"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { flushPromises, restartStores, startStores } from "@test/support/stores"

async function startWithPhoto() {
  const app = await startStores()
  await app.wallpaperStore.selectUnsplashPhoto(createPhoto("Jane Doe"))
  await flushPromises()
  return app
}

it("keeps the photographer's credit across a restart", async () => {
  const { appearanceSettings } = await restartStores(await startWithPhoto())

  expect(appearanceSettings.value.unsplashCredit).toMatchObject({
    name: "Jane Doe",
    photoId: "jane-doe",
  })
})

it("tracks a download once for a double tap", async () => {
  const app = await startStores()
  const photo = createPhoto("Jane Doe")

  await Promise.all([photo, photo].map(app.wallpaperStore.selectUnsplashPhoto))

  expect(app.services.wallpaperSearch.trackedPhotoIds).toEqual(["jane-doe"])
})

it("removes the file of a replaced wallpaper", async () => {
  const app = await startWithPhoto()

  app.wallpaperStore.selectBundledWallpaper("dusk")
  await flushPromises()

  expect(Object.keys(app.device.files)).toEqual([])
})

it("keeps the previous file when the change cannot be written", async () => {
  captureLoggedErrors()
  const app = await startWithPhoto()
  app.updateDevice({ behaviors: { storage: "fail" } })

  app.wallpaperStore.selectBundledWallpaper("dusk")
  await flushPromises()

  expect(Object.keys(app.device.files)).toHaveLength(1)
})

it("keeps the current wallpaper when a download fails", async () => {
  const app = await startWithPhoto()
  const expectedSource = app.wallpaperStore.source
  app.updateDevice({ behaviors: { files: "fail" } })

  await expect(app.wallpaperStore.selectUnsplashPhoto(createPhoto("John Roe"))).rejects.toThrow()

  expect(app.wallpaperStore.source).toEqual(expectedSource)
})

it("does not let a slow download replace a later choice", async () => {
  const app = await startStores({ behaviors: { files: "hang" } })
  const download = app.wallpaperStore.selectUnsplashPhoto(createPhoto("Jane Doe"))
  app.wallpaperStore.selectBundledWallpaper("dusk")

  app.updateDevice({ behaviors: {} })
  await download

  expect(app.wallpaperStore.source).toEqual({ kind: "bundled", name: "dusk" })
})
