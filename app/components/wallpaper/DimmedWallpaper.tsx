import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { UNIT_RECT } from "@core/wallpaper/geometry"
import { applyScrim } from "@core/wallpaper/legibility"
import type { BundledWallpaperName } from "@/config/appearance"

import { BlackOverlay } from "./BlackOverlay"
import { BundledWallpaper } from "./BundledWallpaper"
import { computeWallpaperBrightness } from "./computeWallpaperBrightness"

/** The background of a card: a bundled wallpaper that is dark enough for white text anywhere. */
export function DimmedWallpaper({ name }: { name: BundledWallpaperName }): ReactNode {
  const brightness = computeWallpaperBrightness({ kind: "bundled", name }, UNIT_RECT, UNIT_RECT)
  const { scrimOpacity } = applyScrim({ area: UNIT_RECT, brightness, content: "text" }, "light")
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BundledWallpaper name={name} />
      <BlackOverlay opacity={scrimOpacity} />
    </View>
  )
}
