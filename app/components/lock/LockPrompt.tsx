import { StyleSheet, type ViewStyle } from "react-native"
import type { ReactNode } from "react"
import Animated, { type AnimatedStyle } from "react-native-reanimated"

import { maxFontScales, typography } from "@/theme"

import { Text } from "../base"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { useLockHint } from "./LockHint"

type LockPromptProps = { text?: string; shakeStyle?: AnimatedStyle<ViewStyle> }

/** Shows the current hint, or else `text`. It occupies one line, and a second grows upwards. */
export function LockPrompt({ text, shakeStyle }: LockPromptProps): ReactNode {
  const visibleText = useLockHint().hintText ?? text
  return (
    <Animated.View style={[styles.line, shakeStyle]}>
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
  line: { alignItems: "center", height: typography.body.lineHeight, pointerEvents: "none" },
  region: { position: "absolute", bottom: 0, maxWidth: "100%" },
})
