import { StyleSheet, type ViewStyle } from "react-native"
import type { ReactNode } from "react"
import Animated, { type AnimatedStyle } from "react-native-reanimated"

import { maxFontScales } from "@/theme"

import { Text } from "../base"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { useLockHint } from "./LockHint"

type LockPromptProps = { text?: string; shakeStyle?: AnimatedStyle<ViewStyle> }

/** Shows the current hint, or else `text`. */
export function LockPrompt({ text, shakeStyle }: LockPromptProps): ReactNode {
  const visibleText = useLockHint().hintText ?? text
  return (
    <Animated.View style={[styles.prompt, shakeStyle]}>
      {visibleText !== undefined && (
        <WallpaperRegion name="prompt" content="text" style={styles.region}>
          <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.small}>
            {visibleText}
          </Text>
        </WallpaperRegion>
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", pointerEvents: "none" },
  region: { maxWidth: "100%" },
})
