import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { rotateToPortrait } from "@core/wallpaper/geometry"
import type { WallpaperSource } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius } from "@/theme"

import { LockPreview } from "./LockPreview"
import { ScaledScreen } from "./ScaledScreen"
import { UnlockTransition } from "./UnlockTransition"

export type ThumbnailTransition = { isExiting: boolean; onExited: () => void }

type LockThumbnailProps = {
  height: number
  wallpaper?: WallpaperSource
  /** Plays the unlock animation. */
  transition?: ThumbnailTransition
}

/** This phone's lock screen in portrait, scaled down to `height`. */
export const LockThumbnail = observer(function LockThumbnail({
  height,
  wallpaper,
  transition,
}: LockThumbnailProps) {
  const { t } = useTranslation()
  const { animation } = useRootStore().appearance.appearanceSettings.value
  const styles = useStyles()
  const screen = rotateToPortrait(useSafeAreaFrame())
  const scale = height / screen.height
  const preview = <LockPreview wallpaper={wallpaper} />
  return (
    <View
      accessible
      role="img"
      aria-label={t("appearance.thumbnail")}
      style={[styles.thumbnail, { width: Math.floor(screen.width * scale), height }]}
    >
      <ScaledScreen {...screen} scale={scale}>
        {transition ? (
          <UnlockTransition animation={animation} {...transition}>
            {preview}
          </UnlockTransition>
        ) : (
          preview
        )}
      </ScaledScreen>
      <View style={styles.outline} />
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.pressed,
    borderRadius: radius.sheet,
  },
}))
