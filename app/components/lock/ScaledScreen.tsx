import { type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context"

import type { Size } from "@core/wallpaper/geometry"
import { useContentSize } from "@/utils/useContentSize"

/** Used while the window is in landscape, when its portrait insets are unknown. */
const TYPICAL_PORTRAIT_INSETS = { top: 32, right: 0, bottom: 20, left: 0 }

type ScaledScreenProps = Size & {
  scale: number
  /** The distance from the top of the screen that lies at the top of the parent. */
  offsetY?: number
  children: ReactNode
}

/** Lays `children` out on a portrait screen of `width` and `height`, and scales the result. */
export function ScaledScreen({
  width,
  height,
  scale,
  offsetY = 0,
  children,
}: ScaledScreenProps): ReactNode {
  const windowInsets = useSafeAreaInsets()
  const insets = useContentSize().isLandscape ? TYPICAL_PORTRAIT_INSETS : windowInsets
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
  return (
    <View
      aria-hidden
      style={[styles.screen, { top: -offsetY * scale, width, height, transform: [{ scale }] }]}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { position: "absolute", left: 0, transformOrigin: "top left", pointerEvents: "none" },
})
