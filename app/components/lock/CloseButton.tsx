import { type ReactNode, use } from "react"
import { StatusBar, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { radius, spacing } from "@/theme"
import { getRegionColors } from "@/theme/regionColors"
import { useContentSize } from "@/utils/useContentSize"

import { IconButton } from "../base"
import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"

const REGION_NAME = "close"

type CloseButtonProps = { label: string; onPress: () => void }

/** Leaves a settings screen that a LockBackdrop fills. The status bar above it takes its shade. */
export function CloseButton({ label, onPress }: CloseButtonProps): ReactNode {
  const insets = useSafeAreaInsets()
  const legibility = use(LegibilityContext).getLegibility(REGION_NAME)
  const { controlBackground, controlBorder } = getRegionColors(legibility)
  const { isLandscape } = useContentSize()
  const top = insets.top + spacing.xxs
  // In landscape the clock is at the top left.
  const position = isLandscape
    ? { top, right: insets.right + spacing.sm }
    : { top, left: insets.left + spacing.sm }
  return (
    <WallpaperRegion name={REGION_NAME} content="icons" style={[styles.region, position]}>
      <StatusBar barStyle={`${legibility.textShade}-content`} />
      <View
        style={[styles.fill, { borderColor: controlBorder, backgroundColor: controlBackground }]}
      >
        <IconButton icon="x" label={label} onPress={onPress} />
      </View>
    </WallpaperRegion>
  )
}

const styles = StyleSheet.create({
  region: { position: "absolute" },
  fill: { borderWidth: 1, borderRadius: radius.round },
})
