import { Image, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Grid, Icon, showToast, Spinner, Text, Touchable } from "@/components/base"
import { Dunes } from "@/components/wallpaper/Dunes"
import { BUNDLED_WALLPAPER_NAMES } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { maxFontScales, spacing, useColors } from "@/theme"
import { useAsyncAction } from "@/utils/useAsyncAction"
import { useContentSize } from "@/utils/useContentSize"

import { WallpaperTile } from "./WallpaperTile"

export const GallerySection = observer(function GallerySection() {
  const { t } = useTranslation()
  const { wallpaperStore } = useRootStore().appearance
  const { fileStore } = useServices()
  const colors = useColors()
  const { isLandscape } = useContentSize()
  const { source } = wallpaperStore

  const [pickPhoto, isPicking] = useAsyncAction(async () => {
    try {
      if (await wallpaperStore.selectGalleryImage()) showToast("success", t("wallpaper.applied"))
    } catch {
      showToast("error", t("wallpaper.importFailed"))
    }
  })

  return (
    <Grid columnCount={isLandscape ? 6 : 3}>
      <Touchable aria-busy={isPicking} onPress={() => pickPhoto()}>
        <WallpaperTile color={colors.primaryTint}>
          {isPicking ? (
            <Spinner />
          ) : (
            <Icon name="images" size={36} color="primary" weight="duotone" />
          )}
        </WallpaperTile>
        <Caption text={t("wallpaper.choosePhoto")} />
      </Touchable>
      {source.kind === "image" && (
        <View>
          <WallpaperTile isSelected>
            <Image
              source={{ uri: fileStore.getUri(source.path) }}
              style={StyleSheet.absoluteFill}
            />
          </WallpaperTile>
          <Caption text={t("wallpaper.currentPhoto")} />
        </View>
      )}
      {BUNDLED_WALLPAPER_NAMES.map((name) => {
        const isSelected = source.kind === "bundled" && source.name === name
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => wallpaperStore.selectBundledWallpaper(name)}
          >
            <WallpaperTile isSelected={isSelected}>
              <Dunes name={name} />
            </WallpaperTile>
            <Caption text={t(`wallpaper.bundled.${name}`)} />
          </Touchable>
        )
      })}
    </Grid>
  )
})

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="secondary"
      isCentered
      maxFontSizeMultiplier={maxFontScales.medium}
      style={styles.caption}
    >
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xxs },
})
