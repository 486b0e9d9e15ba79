import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import type { ReactNode } from "react"

import { type ColorName, fonts, maxHeadingScales, typography, useColors } from "@/theme"

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography
  weight?: keyof typeof fonts
  color?: ColorName
  isCentered?: boolean
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={maxHeadingScales[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
})
