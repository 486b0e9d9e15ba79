import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context"

import type { WallpaperSource } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { radius, wallpaperColors } from "@/theme"

import { LockPreview } from "./LockPreview"
import { UnlockTransition } from "./UnlockTransition"

/** The thumbnail is the lock screen of a phone this size, scaled down. */
const FRAME = { x: 0, y: 0, width: 320, height: 590 }
const INSETS = { top: 24, right: 0, bottom: 24, left: 0 }

export type ThumbnailTransition = { isExiting: boolean; onExited: () => void }

type LockThumbnailProps = {
  width: number
  wallpaper?: WallpaperSource
  /** Plays the unlock animation. */
  transition?: ThumbnailTransition
}

export const LockThumbnail = observer(function LockThumbnail({
  width,
  wallpaper,
  transition,
}: LockThumbnailProps) {
  const { t } = useTranslation()
  const { animation } = useRootStore().appearance.appearanceSettings.value
  const scale = width / FRAME.width
  const preview = <LockPreview wallpaper={wallpaper} />
  return (
    <View
      accessible
      role="img"
      aria-label={t("appearance.thumbnail")}
      style={[styles.thumbnail, { width, height: Math.floor(FRAME.height * scale) }]}
    >
      <View aria-hidden style={[styles.phone, { transform: [{ scale }] }]}>
        <SafeAreaFrameContext value={FRAME}>
          <SafeAreaInsetsContext value={INSETS}>
            {transition ? (
              <UnlockTransition animation={animation} {...transition}>
                {preview}
              </UnlockTransition>
            ) : (
              preview
            )}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  thumbnail: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: wallpaperColors.background,
  },
  phone: { width: FRAME.width, height: FRAME.height },
})
