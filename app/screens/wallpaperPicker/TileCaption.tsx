import { StyleSheet } from "react-native"
import type { ReactNode } from "react"

import { Text } from "@/components/base"
import { maxFontScales, spacing } from "@/theme"

export function TileCaption({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="secondary"
      isCentered
      maxFontSizeMultiplier={maxFontScales.medium}
      style={styles.caption}
    >
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xxs },
})
