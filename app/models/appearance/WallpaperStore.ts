import { getEnv, type Instance, types } from "mobx-state-tree"

import type { BundledWallpaperName, Gradient, WallpaperSource } from "@/config/appearance"
import type { WallpaperPhoto } from "@/services/wallpaperSearch/WallpaperSearch"

import type { Environment } from "../environment"
import { removeUnusedFile } from "../persistence/fileCleanup"
import type { StoredValue } from "../persistence/StoredValue"
import type { Appearance } from "./appearanceSettings"

type Download = { photoId: string; progress: number }
type Dependencies = Environment & { appearanceSettings: StoredValue<Appearance> }

/** Changes the wallpaper and manages its file. An action that rejects keeps the current one. */
const WallpaperModel = types
  .model("WallpaperStore")
  .volatile(() => ({
    download: null as Download | null,
    unreadablePath: null as string | null,
  }))
  .views((self) => {
    const { appearanceSettings } = getEnv<Dependencies>(self)
    return {
      get isImageUnreadable(): boolean {
        return (
          self.unreadablePath !== null &&
          self.unreadablePath === appearanceSettings.value.wallpaperPath
        )
      },
      get source(): WallpaperSource {
        const { wallpaperType, wallpaperPath, bundledWallpaper, gradient } =
          appearanceSettings.value
        if (wallpaperType === "gradient") return { kind: "gradient", gradient }
        if (wallpaperPath && !this.isImageUnreadable) return { kind: "image", path: wallpaperPath }
        return { kind: "bundled", name: bundledWallpaper }
      },
    }
  })
  .actions((self) => ({
    setDownload(download: Download | null): void {
      self.download = download
    },
    markImageUnreadable(path: string): void {
      self.unreadablePath = path
    },
  }))
  .actions((self) => {
    const environment = getEnv<Dependencies>(self)
    const { appearanceSettings, fileStore, pickers, wallpaperSearch } = environment

    function replaceWallpaper(changes: Partial<Appearance>): void {
      const previousPath = appearanceSettings.value.wallpaperPath
      self.setDownload(null)
      appearanceSettings.updateValue({ wallpaperPath: null, unsplashCredit: null, ...changes })
      if (previousPath) void removeUnusedFile(environment, previousPath)
    }

    /** Resolves with false when the owner cancels the picker. */
    async function selectGalleryImage(): Promise<boolean> {
      const temporaryPath = await pickers.pickImage()
      if (temporaryPath === null) return false
      const wallpaperPath = await fileStore.importFile(temporaryPath, "wallpapers")
      replaceWallpaper({ wallpaperType: "gallery", wallpaperPath })
      return true
    }

    /** Resolves with false when the owner has chosen another wallpaper in the meantime. */
    async function selectUnsplashPhoto(photo: WallpaperPhoto): Promise<boolean> {
      const { id: photoId, photographerName: name, photographerUrl: profileUrl } = photo
      const isLatestChoice = (): boolean => self.download?.photoId === photoId
      if (isLatestChoice()) return false
      self.setDownload({ photoId, progress: 0 })
      void wallpaperSearch.trackDownload(photo)
      try {
        const temporaryPath = await fileStore.downloadFile(photo.imageUrl, (progress) => {
          if (isLatestChoice()) self.setDownload({ photoId, progress })
        })
        const wallpaperPath = await fileStore.importFile(temporaryPath, "wallpapers")
        if (!isLatestChoice()) {
          await fileStore.removeFile(wallpaperPath)
          return false
        }
        const unsplashCredit = { name, photoId, profileUrl }
        replaceWallpaper({ wallpaperType: "unsplash", wallpaperPath, unsplashCredit })
        return true
      } finally {
        if (isLatestChoice()) self.setDownload(null)
      }
    }

    return {
      selectGalleryImage,
      selectUnsplashPhoto,
      selectBundledWallpaper(bundledWallpaper: BundledWallpaperName): void {
        replaceWallpaper({ wallpaperType: "default", bundledWallpaper })
      },
      selectGradient(gradient: Gradient): void {
        replaceWallpaper({ wallpaperType: "gradient", gradient })
      },
    }
  })

export type WallpaperStore = Instance<typeof WallpaperModel>

export function createWallpaperStore(dependencies: Dependencies): WallpaperStore {
  return WallpaperModel.create({}, dependencies)
}
