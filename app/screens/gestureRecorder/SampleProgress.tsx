import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getSampleCount } from "@core/gesture/enrollment"
import { isRecordingComplete, type RecorderState } from "@core/gesture/recorder"
import { clampValue } from "@core/math/math"
import { Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useLayoutSize } from "@/utils/useLayoutSize"

const MIN_SLOT_SIZE = 18

/** A signature has five slots, and the other kinds have three. */
const SLOT_STYLES = {
  signature: { maxSize: 32, gap: spacing.xxs, thumbnailScale: 0.8, lineWidth: 1.5 },
  shape: { maxSize: sizes.touchTarget, gap: spacing.xs, thumbnailScale: 2 / 3, lineWidth: 2 },
}

/** The instruction, and a square slot for each sample in the width that the instruction leaves. */
export function SampleProgress({ state }: { state: RecorderState }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { hasNarrowPanes } = useContentSize()
  const [slotRowSize, handleSlotRowLayout] = useLayoutSize()
  const { kind, samples, differingSample } = state
  const sampleCount = getSampleCount(kind)
  const currentIndex = differingSample?.index ?? samples.length
  const isSignature = kind === "signature"
  const { maxSize, gap, thumbnailScale, lineWidth } =
    SLOT_STYLES[isSignature ? "signature" : "shape"]
  const availableWidth = (slotRowSize?.width ?? Infinity) - gap * (sampleCount - 1)
  const slotSize = clampValue(availableWidth / sampleCount, MIN_SLOT_SIZE, maxSize)
  const slotStyle = [styles.slot, { width: slotSize, height: slotSize }]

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
            size={slotSize * thumbnailScale}
            lineWidth={lineWidth}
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
          variant={isSignature ? "caption" : "body"}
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
      <View accessible aria-live="polite">
        <Text
          variant={hasNarrowPanes ? "body" : "header"}
          weight="semiBold"
          maxFontSizeMultiplier={maxFontScales.small}
        >
          {t(`recorder.${isSignature ? "signatureStep" : "step"}.${getStepName(state)}`)}
        </Text>
        <Text
          variant={hasNarrowPanes ? "caption" : "secondary"}
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.small}
        >
          {t("recorder.progress", {
            number: Math.min(currentIndex + 1, sampleCount),
            total: sampleCount,
          })}
        </Text>
      </View>
      <View onLayout={handleSlotRowLayout} style={[styles.slotRow, { gap }]}>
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
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  slotRow: { flex: 1, flexDirection: "row", justifyContent: "flex-end" },
  slot: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
  },
  differingSlot: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorTint },
  filledSlot: { backgroundColor: colors.primaryTint },
  emptySlot: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  currentSlot: { borderColor: colors.primary },
}))
