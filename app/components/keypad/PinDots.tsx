import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { createThemedStyles, radius, spacing } from "@/theme"

export function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View
      accessible
      role="img"
      aria-label={t("keypad.digitCount", { count: digitCount })}
      aria-live="polite"
      style={styles.dots}
    >
      {Array.from({ length: digitCount }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    flexShrink: 1,
    height: 36,
  },
  dot: { width: 12, height: 12, borderRadius: radius.round, backgroundColor: colors.text },
}))
