import { getEnv, type Instance, types } from "mobx-state-tree"

import type { Gradient } from "@core/wallpaper/gradient"
import type { Photo } from "@core/wallpaper/photo"
import { computePhotoSize, isWithinPixelLimit } from "@core/wallpaper/photoSize"
import type { BundledWallpaperName, WallpaperSource } from "@/config/appearance"

import type { Appearance, AppearanceEnvironment, PhotoDraft } from "./appearanceSettings"
import { removeUnreferencedFile } from "./fileCleanup"
import { measurePhoto } from "./measurePhoto"

type Dependencies = AppearanceEnvironment & {
  /** Called for every choice, so that a photo that is still being imported cannot replace it. */
  cancelImport(): void
}

/** Chooses the wallpaper. The last photo and its file stay while another wallpaper is shown. */
const WallpaperModel = types
  .model("WallpaperStore")
  .volatile(() => ({ unreadablePath: null as string | null }))
  .views((self) => {
    const settings = getEnv<Dependencies>(self).appearanceSettings.value
    return {
      /** null when there is none, or its file cannot be read. */
      get lastPhoto(): Photo | null {
        const path = settings.wallpaperPath
        if (path === null || path === self.unreadablePath) return null
        return { path, measurement: settings.photoMeasurement, framing: settings.photoFraming }
      },
      get isPhotoSelected(): boolean {
        return settings.wallpaperType === "gallery" || settings.wallpaperType === "unsplash"
      },
      get isImageUnreadable(): boolean {
        return this.isPhotoSelected && this.lastPhoto === null
      },
      get source(): WallpaperSource {
        const { wallpaperType, gradient, bundledWallpaper } = settings
        if (wallpaperType === "gradient") return { kind: "gradient", gradient }
        if (this.isPhotoSelected && this.lastPhoto) return { kind: "image", photo: this.lastPhoto }
        return { kind: "bundled", name: bundledWallpaper }
      },
    }
  })
  .actions((self) => ({
    markImageUnreadable(path: string): void {
      self.unreadablePath = path
    },
  }))
  .actions((self) => {
    const environment = getEnv<Dependencies>(self)
    const { appearanceSettings, cancelImport, fileStore, imageReader } = environment
    const settings = appearanceSettings.value

    function applyChoice(changes: Partial<Appearance>): void {
      cancelImport()
      appearanceSettings.updateValue(changes)
    }

    /** Applies `changes` once they are stored. Otherwise it rejects and changes nothing. */
    function saveChoice(changes: Partial<Appearance>): Promise<void> {
      cancelImport()
      return appearanceSettings.saveValue(changes)
    }

    async function savePhoto({ path, measurement, framing, credit }: PhotoDraft): Promise<void> {
      const previousPath = settings.wallpaperPath
      await saveChoice({
        wallpaperType: credit ? "unsplash" : "gallery",
        wallpaperPath: path,
        photoMeasurement: measurement,
        photoFraming: framing,
        unsplashCredit: credit,
      })
      if (previousPath !== null) void releasePhoto(previousPath)
    }

    /** Removes the file at `path`, unless it is the last photo's. It never rejects. */
    function releasePhoto(path: string): Promise<void> {
      return removeUnreferencedFile(environment, path)
    }

    /** Measures a photo that format 1 stored. Until that succeeds, it gets the darkest scrim. */
    async function measureLastPhoto(): Promise<void> {
      const path = settings.wallpaperPath
      if (path === null || settings.photoMeasurement !== null) return
      if (!(await fileStore.hasFile(path))) return self.markImageUnreadable(path)
      const photoMeasurement = await measurePhoto(environment, path)
      if (path === settings.wallpaperPath) appearanceSettings.updateValue({ photoMeasurement })
    }

    /** Replaces a photo over the pixel limit, which only format 1 stored, with a smaller copy. */
    async function scaleDownLastPhoto(): Promise<void> {
      const photo = self.lastPhoto
      if (!photo?.measurement || isWithinPixelLimit(photo.measurement.size)) return
      const size = computePhotoSize(photo.measurement.size, photo.measurement.size)
      const temporaryPath = await imageReader.createScaledCopy(photo.path, size)
      const wallpaperPath = await fileStore.importFile(temporaryPath, "wallpapers")
      const photoMeasurement = await measurePhoto(environment, wallpaperPath)
      if (photo.path !== settings.wallpaperPath) return releasePhoto(wallpaperPath)
      appearanceSettings.updateValue({ wallpaperPath, photoMeasurement })
      await releasePhoto(photo.path)
    }

    return {
      savePhoto,
      releasePhoto,
      async migrateLastPhoto(): Promise<void> {
        await measureLastPhoto()
        await scaleDownLastPhoto()
      },
      saveGradient(gradient: Gradient): Promise<void> {
        return saveChoice({ wallpaperType: "gradient", gradient })
      },
      selectLastPhoto(): void {
        applyChoice({ wallpaperType: settings.unsplashCredit ? "unsplash" : "gallery" })
      },
      selectBundledWallpaper(bundledWallpaper: BundledWallpaperName): void {
        applyChoice({ wallpaperType: "default", bundledWallpaper })
      },
    }
  })

export type WallpaperStore = Instance<typeof WallpaperModel>

export function createWallpaperStore(dependencies: Dependencies): WallpaperStore {
  return WallpaperModel.create({}, dependencies)
}
