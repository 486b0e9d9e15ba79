import { Image, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"

import type { WallpaperSource } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { useContentSize } from "@/utils/useContentSize"

import { Dunes } from "./Dunes"
import { GradientFill } from "./GradientFill"
import { computeScrimOpacities, SCRIM_LOCATIONS } from "./scrim"

type WallpaperProps = {
  source: WallpaperSource
  /** Whether a keypad or a countdown covers the middle of the screen. */
  hasPanel?: boolean
}

/** The lock screen's background, under a scrim that keeps white text readable. */
export const Wallpaper = observer(function Wallpaper({ source, hasPanel = false }: WallpaperProps) {
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { fileStore, LinearGradient } = useServices()
  const { isTall } = useContentSize()
  const hasCenterText = hasPanel || !isTall || appearanceSettings.value.clock.position === "center"
  const scrimColors = computeScrimOpacities(source, hasCenterText).map(
    (opacity) => `rgba(0, 0, 0, ${opacity})`
  )

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {source.kind === "bundled" && <Dunes name={source.name} />}
      {source.kind === "gradient" && <GradientFill gradient={source.gradient} />}
      {source.kind === "image" && (
        <Image
          testID="wallpaper-image"
          source={{ uri: fileStore.getUri(source.path) }}
          fadeDuration={0}
          onError={() => wallpaperStore.markImageUnreadable(source.path)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient colors={scrimColors} locations={SCRIM_LOCATIONS} angle={180} />
    </View>
  )
})
