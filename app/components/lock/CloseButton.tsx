import { type ReactNode, use } from "react"
import { StatusBar, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { radius, spacing } from "@/theme"
import { REGION_COLORS } from "@/theme/regionColors"

import { IconButton } from "../base"
import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"

const REGION_NAME = "close"

type CloseButtonProps = { label: string; onPress: () => void }

/** Leaves a settings screen that a LockBackdrop fills. The status bar above it takes its shade. */
export function CloseButton({ label, onPress }: CloseButtonProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { textShade } = use(LegibilityContext).getLegibility(REGION_NAME)
  const position = { top: insets.top + spacing.xxs, left: insets.left + spacing.sm }
  return (
    <WallpaperRegion name={REGION_NAME} isTextOnly style={[styles.region, position]}>
      <StatusBar barStyle={`${textShade}-content`} />
      <View style={[styles.fill, { backgroundColor: REGION_COLORS[textShade].controlBackground }]}>
        <IconButton icon="x" label={label} onPress={onPress} />
      </View>
    </WallpaperRegion>
  )
}

const styles = StyleSheet.create({
  region: { position: "absolute" },
  fill: { borderRadius: radius.round },
})
