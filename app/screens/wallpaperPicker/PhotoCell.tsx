import { Image, type ImageErrorEvent, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { ExternalLink, Icon, ProgressRing, Text, Touchable } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { WallpaperPhoto } from "@/services/wallpaperSearch/WallpaperSearch"
import { ColorsContext, wallpaperColors } from "@/theme"
import { logError } from "@/utils/logger"

import { usePhotoImport } from "./usePhotoImport"
import { WallpaperTile } from "./WallpaperTile"

export const PhotoCell = observer(function PhotoCell({ photo }: { photo: WallpaperPhoto }) {
  const { t } = useTranslation()
  const { appearanceSettings, photoImportStore, wallpaperSearchStore, wallpaperStore } =
    useRootStore().appearance
  const { chooseUnsplashPhoto } = usePhotoImport()
  const download = photoImportStore.activeImport
  const isDownloading = download?.photoId === photo.id
  const isSelected =
    wallpaperStore.source.kind === "image" &&
    appearanceSettings.value.unsplashCredit?.photoId === photo.id
  const hasFailed = wallpaperSearchStore.failedThumbnailIds.includes(photo.id)

  function handleThumbnailError({ nativeEvent }: ImageErrorEvent): void {
    logError("Loading a thumbnail", new Error(nativeEvent.error))
    wallpaperSearchStore.markThumbnailFailed(photo.id)
  }

  return (
    <>
      <Touchable
        role="radio"
        aria-label={t("unsplash.credit", { name: photo.photographerName })}
        aria-checked={isSelected}
        aria-busy={isDownloading}
        onPress={() => chooseUnsplashPhoto(photo)}
      >
        <WallpaperTile isSelected={isSelected} color={hasFailed ? null : photo.color}>
          {/* An Image does not retry, so a failed one is unmounted until the store retries. */}
          {hasFailed ? (
            <Icon name="imageBroken" size={32} color="outline" />
          ) : (
            <Image
              testID={`thumbnail-${photo.id}`}
              source={{ uri: photo.thumbnailUrl }}
              onError={handleThumbnailError}
              style={StyleSheet.absoluteFill}
            />
          )}
          {isDownloading && (
            <ColorsContext value={wallpaperColors}>
              <View style={styles.progress}>
                <ProgressRing size={64} progress={download.progress}>
                  <Text variant="secondary" weight="semiBold" isTabular allowFontScaling={false}>
                    {t("wallpaper.percent", { percent: Math.round(download.progress * 100) })}
                  </Text>
                </ProgressRing>
              </View>
            </ColorsContext>
          )}
        </WallpaperTile>
      </Touchable>
      <ExternalLink label={photo.photographerName} url={photo.photographerUrl} />
    </>
  )
})

const styles = StyleSheet.create({
  progress: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: wallpaperColors.backdrop,
  },
})
