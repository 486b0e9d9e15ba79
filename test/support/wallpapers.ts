import { createFile } from "@dev/standIns/fileStore"

import { createPhoto } from "../fakes/FakeWallpaperSearch"
import { flushPromises, type TestApp } from "./stores"

export function importUnsplashPhoto(app: TestApp, photo = createPhoto("Jane Doe")) {
  return app.photoImportStore.importUnsplashPhoto(photo, { width: 1080, height: 2340 })
}

export async function setUnsplashPhoto(app: TestApp, photo = createPhoto("Jane Doe")) {
  await app.wallpaperStore.savePhoto(await importUnsplashPhoto(app, photo))
  await flushPromises()
}

/** Makes the gallery picker return a photo. */
export function mockGalleryPhoto(app: TestApp) {
  return jest
    .spyOn(app.services.pickers, "pickImage")
    .mockImplementation(async () => createFile(app.device, "photo"))
}

/** Makes every picture decode as one grey `level`, from 0 to 255. */
export function mockPictureLevel(
  app: TestApp,
  level: number,
  size = { width: 1755, height: 2340 }
) {
  return jest
    .spyOn(app.services.imageReader, "sampleImage")
    .mockImplementation(async (_path, sampleSize) => ({
      size,
      pixels: new Uint8Array(sampleSize ** 2 * 4).fill(level),
    }))
}
