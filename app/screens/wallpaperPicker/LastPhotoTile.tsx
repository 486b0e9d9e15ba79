import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { Photo, PhotoMeasurement } from "@core/wallpaper/photo"
import { Icon, Touchable } from "@/components/base"
import { Wallpaper } from "@/components/wallpaper/Wallpaper"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { TileCaption } from "./TileCaption"
import { TILE_SIZE, WallpaperTile } from "./WallpaperTile"

export const LastPhotoTile = observer(function LastPhotoTile({ photo }: { photo: Photo }) {
  const { t } = useTranslation()
  const { appearanceSettings, photoImportStore, wallpaperStore } = useRootStore().appearance
  const navigation = useStackNavigation()
  const styles = useStyles()
  const { isPhotoSelected } = wallpaperStore
  const { measurement } = photo

  function openFraming(measuredPhoto: Photo & { measurement: PhotoMeasurement }): void {
    photoImportStore.cancelImport()
    const credit = appearanceSettings.value.unsplashCredit
    navigation.navigate("WallpaperFraming", { draft: { ...measuredPhoto, credit } })
  }

  return (
    <View>
      <Touchable
        role="radio"
        aria-checked={isPhotoSelected}
        onPress={() => wallpaperStore.selectLastPhoto()}
      >
        <WallpaperTile isSelected={isPhotoSelected}>
          <Wallpaper source={{ kind: "image", photo }} size={TILE_SIZE} />
        </WallpaperTile>
        <TileCaption text={t("wallpaper.lastPhoto")} />
      </Touchable>
      {isPhotoSelected && measurement && (
        <Touchable
          aria-label={t("wallpaper.reframe")}
          onPress={() => openFraming({ ...photo, measurement })}
          style={styles.reframeButton}
        >
          <View style={styles.badge}>
            <Icon name="crop" size={16} weight="bold" />
          </View>
        </Touchable>
      )}
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  reframeButton: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  badge: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.card },
}))
