import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Drawing } from "@core/gesture/drawing"
import { SAMPLE_COUNT } from "@core/gesture/enrollment"
import { Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

/** Indexed by the number of samples recorded so far. */
const STEP_NAMES = ["first", "second", "third", "complete"] as const

export function SampleProgress({ samples }: { samples: Drawing[] }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()

  function renderSlot(index: number): ReactNode {
    if (index < samples.length) {
      return (
        <View key={index} style={[styles.slot, styles.filledSlot]}>
          <GestureThumbnail drawing={samples[index]} size={32} lineWidth={2} />
        </View>
      )
    }
    const isCurrent = index === samples.length
    return (
      <View
        key={index}
        aria-hidden
        style={[styles.slot, styles.emptySlot, isCurrent && styles.currentSlot]}
      >
        <Text
          weight="medium"
          color={isCurrent ? "primary" : "textSecondary"}
          allowFontScaling={false}
        >
          {index + 1}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="header" maxFontSizeMultiplier={maxFontScales.small}>
          {t(`recorder.step.${STEP_NAMES[samples.length]}`)}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={maxFontScales.small}>
          {t("recorder.progress", {
            number: Math.min(samples.length + 1, SAMPLE_COUNT),
            total: SAMPLE_COUNT,
          })}
        </Text>
      </View>
      {Array.from({ length: SAMPLE_COUNT }, (_, index) => renderSlot(index))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  texts: { flex: 1 },
  slot: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.button,
  },
  filledSlot: { backgroundColor: colors.primaryTint },
  emptySlot: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  currentSlot: { borderColor: colors.primary },
}))
