import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"

import type { WallpaperSource } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { ColorsContext, wallpaperColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Flourish } from "../gesture/Flourish"
import { Wallpaper } from "../wallpaper/Wallpaper"
import { LockContentPreview } from "./LockContentPreview"

type LockPreviewProps = {
  /** Shown instead of the saved wallpaper. */
  wallpaper?: WallpaperSource
  footer?: ReactNode
}

/** The lock screen as it is now configured, with the flourish as its trail. It takes no input. */
export const LockPreview = observer(function LockPreview({ wallpaper, footer }: LockPreviewProps) {
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { width, height, isLandscape } = useContentSize()
  const { trailColor, trailWidth, clock } = appearanceSettings.value
  const isClockCentered = clock.position === "center"
  const flourishSize = Math.min(width, height) * (isClockCentered && !isLandscape ? 0.45 : 0.75)

  return (
    <ColorsContext value={wallpaperColors}>
      <Wallpaper source={wallpaper ?? wallpaperStore.source} />
      {trailColor !== null && (
        <View
          style={[
            styles.trail,
            isClockCentered && styles.trailUnderCenteredClock,
            isLandscape && styles.trailBesideClock,
          ]}
        >
          <Flourish size={flourishSize} color={trailColor} lineWidth={trailWidth} hasHalo />
        </View>
      )}
      <LockContentPreview />
      {footer}
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  trail: {
    position: "absolute",
    top: "28%",
    right: 0,
    bottom: "10%",
    left: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  trailUnderCenteredClock: { top: "66%" },
  trailBesideClock: { top: 0, bottom: 0, left: "50%" },
})
