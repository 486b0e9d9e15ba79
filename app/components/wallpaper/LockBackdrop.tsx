import { type ReactNode, useEffect, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import type { Legibility } from "@core/wallpaper/legibility"
import type { WallpaperSource } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { ColorsContext } from "@/theme"
import { AUTO_CLOCK_COLORS } from "@/theme/clockColors"
import { REGION_COLORS } from "@/theme/regionColors"

import { computeScreenLegibility } from "./computeScreenLegibility"
import { LegibilityContext, type LegibilityState } from "./LegibilityContext"
import { Scrim } from "./Scrim"
import { useRegionAreas } from "./useRegionAreas"
import { Wallpaper } from "./Wallpaper"
import { CLOCK_REGION } from "./WallpaperRegion"

export type LockBackdropProps = {
  /** Shown instead of the saved wallpaper. */
  wallpaper?: WallpaperSource
  /** Draws the wallpaper in place of the default component, so that the owner can move it. */
  picture?: ReactNode
  onClockRegionChange?: (region: Legibility) => void
  children: ReactNode
}

/** The opaque wallpaper, with a scrim behind each WallpaperRegion in `children` that needs one. */
export const LockBackdrop = observer(function LockBackdrop({
  wallpaper,
  picture,
  onClockRegionChange,
  children,
}: LockBackdropProps) {
  const { wallpaperStore } = useRootStore().appearance
  const frame = useSafeAreaFrame()
  const { rootRef, regions, addRegion, measureRegions } = useRegionAreas()
  const source = wallpaper ?? wallpaperStore.source

  const { drawingArea, measuredRegions, getLegibility } = useMemo(
    () => computeScreenLegibility(source, regions, frame),
    [source, regions, frame]
  )
  const state = useMemo<LegibilityState>(
    () => ({
      autoClockColor: (source.kind === "bundled" && AUTO_CLOCK_COLORS[source.name]) || "neutral",
      isDrawingAreaDark: drawingArea.textShade === "light",
      getLegibility,
      addRegion,
      measureRegions,
    }),
    [source, drawingArea, getLegibility, addRegion, measureRegions]
  )
  const clockRegion = getLegibility(CLOCK_REGION)
  useEffect(() => onClockRegionChange?.(clockRegion), [clockRegion, onClockRegionChange])

  const colors = REGION_COLORS[drawingArea.textShade]

  return (
    <View
      ref={rootRef}
      testID="lock-backdrop"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      {picture ?? <Wallpaper source={source} size={frame} />}
      <Scrim regions={measuredRegions} screen={frame} />
      <LegibilityContext value={state}>
        <ColorsContext value={colors}>{children}</ColorsContext>
      </LegibilityContext>
    </View>
  )
})
