import { getEnv, type Instance, types } from "mobx-state-tree"

import { DEFAULT_FRAMING } from "@core/wallpaper/framing"
import type { Size } from "@core/wallpaper/geometry"
import { buildDownloadUrl } from "@/services/wallpaperSearch/buildDownloadUrl"
import type { WallpaperPhoto } from "@/services/wallpaperSearch/WallpaperSearch"
import { createRequestTracker } from "@/utils/createRequestTracker"
import { logError, logRejection } from "@/utils/logger"

import type { Environment } from "../environment"
import type { PhotoDraft, UnsplashCredit } from "./appearanceSettings"
import { measurePhoto } from "./measurePhoto"

/** `photoId` is null for a gallery photo. `progress` runs from 0 to 1. */
type ActiveImport = { photoId: string | null; progress: number }

/** Resolves with a temporary path, or with null when the owner cancels. */
type FetchFile = (onProgress: (progress: number) => void) => Promise<string | null>

/** An import that a later choice has superseded is "cancelled", even if it failed. */
export type PhotoImportResult = PhotoDraft | "cancelled" | "failed"

/** Copies a photo into app storage and measures it. It does not change the wallpaper. */
const PhotoImportModel = types
  .model("PhotoImportStore")
  .volatile(() => ({ activeImport: null as ActiveImport | null }))
  .actions((self) => ({
    setActiveImport(activeImport: ActiveImport | null): void {
      self.activeImport = activeImport
    },
  }))
  .actions((self) => {
    const environment = getEnv<Environment>(self)
    const { fileStore, pickers, wallpaperSearch } = environment
    const beginImport = createRequestTracker()

    async function importPhoto(
      credit: UnsplashCredit | null,
      fetchFile: FetchFile
    ): Promise<PhotoImportResult> {
      const photoId = credit?.photoId ?? null
      const isDoubleTap = self.activeImport?.photoId === photoId
      if (isDoubleTap) return "cancelled"

      const isLatest = beginImport()
      self.setActiveImport({ photoId, progress: 0 })
      let path: string | null = null
      try {
        const temporaryPath = await fetchFile((progress) => {
          if (isLatest()) self.setActiveImport({ photoId, progress })
        })
        if (temporaryPath === null) return "cancelled"
        path = await fileStore.importFile(temporaryPath, "wallpapers")
        const measurement = await measurePhoto(environment, path)
        if (isLatest()) return { path, measurement, framing: DEFAULT_FRAMING, credit }
      } catch (error) {
        logError("Importing a wallpaper", error)
      } finally {
        if (isLatest()) self.setActiveImport(null)
      }
      if (path !== null)
        void logRejection("Removing an unused wallpaper", fileStore.removeFile(path))
      return isLatest() ? "failed" : "cancelled"
    }

    return {
      importGalleryPhoto(): Promise<PhotoImportResult> {
        return importPhoto(null, () => pickers.pickImage())
      },
      /** `screenSize` is in pixels. */
      importUnsplashPhoto(photo: WallpaperPhoto, screenSize: Size): Promise<PhotoImportResult> {
        const { id: photoId, photographerName: name, photographerUrl: profileUrl } = photo
        return importPhoto({ name, photoId, profileUrl }, (onProgress) => {
          void logRejection("Tracking a download", wallpaperSearch.trackDownload(photo))
          return fileStore.downloadFile(buildDownloadUrl(photo, screenSize), onProgress)
        })
      },
      cancelImport(): void {
        beginImport()
        self.activeImport = null
      },
    }
  })

export type PhotoImportStore = Instance<typeof PhotoImportModel>

export function createPhotoImportStore(environment: Environment): PhotoImportStore {
  return PhotoImportModel.create({}, environment)
}
