import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getSampleCount } from "@core/gesture/enrollment"
import { isRecordingComplete, type RecorderState } from "@core/gesture/recorder"
import { Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

/** Five slots of this size fit beside the text on a 320 dp screen. */
const SMALL_SLOT_SIZE = 32

export function SampleProgress({ state }: { state: RecorderState }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { kind, samples, differingSample } = state
  const sampleCount = getSampleCount(kind)
  const currentIndex = differingSample?.index ?? samples.length
  const isSignature = kind === "signature"
  const slotStyle = [styles.slot, isSignature && styles.smallSlot]

  function renderSlot(index: number): ReactNode {
    if (index < samples.length) {
      const isDiffering = index === differingSample?.index
      return (
        <View
          key={index}
          style={[slotStyle, isDiffering ? styles.differingSlot : styles.filledSlot]}
        >
          <GestureThumbnail
            drawing={samples[index]}
            size={isSignature ? 26 : 32}
            lineWidth={isSignature ? 1.5 : 2}
            color={isDiffering ? "error" : "primary"}
          />
        </View>
      )
    }
    const isCurrent = index === currentIndex
    return (
      <View
        key={index}
        aria-hidden
        style={[slotStyle, styles.emptySlot, isCurrent && styles.currentSlot]}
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
          {t(`recorder.${isSignature ? "signatureStep" : "step"}.${getStepName(state)}`)}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={maxFontScales.small}>
          {t("recorder.progress", {
            number: Math.min(currentIndex + 1, sampleCount),
            total: sampleCount,
          })}
        </Text>
      </View>
      <View style={[styles.row, styles.slotRow, isSignature && styles.smallSlotRow]}>
        {Array.from({ length: sampleCount }, (_, index) => renderSlot(index))}
      </View>
    </View>
  )
}

function getStepName(state: RecorderState): "first" | "next" | "last" | "complete" {
  if (isRecordingComplete(state)) return "complete"
  if (state.samples.length === 0) return "first"
  return state.samples.length < getSampleCount(state.kind) - 1 ? "next" : "last"
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  slotRow: { flexShrink: 1 },
  smallSlotRow: { gap: spacing.xxs, minHeight: sizes.touchTarget },
  texts: { flexGrow: 1 },
  slot: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.button,
  },
  smallSlot: { width: SMALL_SLOT_SIZE, height: SMALL_SLOT_SIZE },
  differingSlot: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorTint },
  filledSlot: { backgroundColor: colors.primaryTint },
  emptySlot: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  currentSlot: { borderColor: colors.primary },
}))
