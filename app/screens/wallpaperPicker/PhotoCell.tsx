import { Image, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { ExternalLink, ProgressRing, showToast, Text, Touchable } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { WallpaperPhoto } from "@/services/wallpaperSearch/WallpaperSearch"
import { ColorsContext, wallpaperColors } from "@/theme"

import { WallpaperTile } from "./WallpaperTile"

export const PhotoCell = observer(function PhotoCell({ photo }: { photo: WallpaperPhoto }) {
  const { t } = useTranslation()
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { download } = wallpaperStore
  const isDownloading = download?.photoId === photo.id
  const isSelected = appearanceSettings.value.unsplashCredit?.photoId === photo.id

  async function selectPhoto(): Promise<void> {
    try {
      if (await wallpaperStore.selectUnsplashPhoto(photo))
        showToast("success", t("wallpaper.applied"))
    } catch {
      showToast("error", t("unsplash.downloadFailed"))
    }
  }

  return (
    <>
      <Touchable
        role="radio"
        aria-label={t("unsplash.credit", { name: photo.photographerName })}
        aria-checked={isSelected}
        aria-busy={isDownloading}
        onPress={selectPhoto}
      >
        <WallpaperTile isSelected={isSelected} color={photo.color}>
          <Image source={{ uri: photo.thumbnailUrl }} style={StyleSheet.absoluteFill} />
          {isDownloading && (
            <ColorsContext value={wallpaperColors}>
              <View style={styles.progress}>
                <ProgressRing size={64} progress={download.progress}>
                  <Text variant="secondary" weight="semiBold" isTabular allowFontScaling={false}>
                    {t("unsplash.progress", { percent: Math.round(download.progress * 100) })}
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
