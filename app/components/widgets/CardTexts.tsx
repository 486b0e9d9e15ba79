import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { maxFontScales, spacing } from "@/theme"

import { Text } from "../base"

type CardTextsProps = { title: string; subtitle: string; caption?: string }

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.small }

/** The two lines of a card. `caption` follows the title. */
export function CardTexts({ title, subtitle, caption }: CardTextsProps): ReactNode {
  return (
    <View style={styles.texts}>
      <View style={styles.titleLine}>
        <Text {...LINE_PROPS} variant="secondary" weight="semiBold" style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text {...LINE_PROPS} variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {subtitle !== "" && (
        <Text {...LINE_PROPS} variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
})
