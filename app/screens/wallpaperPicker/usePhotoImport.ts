import { compareStructural } from "mobx"
import { useTranslation } from "react-i18next"

import { hideErrorToast, showToast } from "@/components/base"
import type { PhotoImportResult } from "@/models/appearance/PhotoImportStore"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import type { WallpaperPhoto } from "@/services/wallpaperSearch/WallpaperSearch"
import { getScreenPixelSize } from "@/utils/getScreenPixelSize"

type PhotoImport = {
  chooseGalleryPhoto(): Promise<void>
  chooseUnsplashPhoto(photo: WallpaperPhoto): Promise<void>
}

/** Each action imports a photo, then opens the framing step or reports the failure. */
export function usePhotoImport(): PhotoImport {
  const { t } = useTranslation()
  const { photoImportStore, wallpaperStore } = useRootStore().appearance
  const navigation = useStackNavigation()

  function handleResult(result: PhotoImportResult, failureMessage: string): void {
    const { source } = wallpaperStore
    const hasWallpaperChanged = (): boolean => !compareStructural(wallpaperStore.source, source)
    if (result === "failed") showToast("error", failureMessage, hasWallpaperChanged)
    else if (result !== "cancelled") navigation.navigate("WallpaperFraming", { draft: result })
  }

  return {
    async chooseGalleryPhoto() {
      hideErrorToast()
      handleResult(await photoImportStore.importGalleryPhoto(), t("wallpaper.importFailed"))
    },
    async chooseUnsplashPhoto(photo) {
      hideErrorToast()
      const result = await photoImportStore.importUnsplashPhoto(photo, getScreenPixelSize())
      handleResult(result, t("unsplash.downloadFailed"))
    },
  }
}
