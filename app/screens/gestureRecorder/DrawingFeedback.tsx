import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { findDrawingProblem, type RecorderState } from "@core/gesture/recorder"
import { Icon, Text, useAnnouncement } from "@/components/base"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { StrengthMeter } from "./StrengthMeter"

/** Three lines of a problem at its largest text size. */
const LARGE_TEXT_HEIGHT = 68

/**
 * Says why the drawing cannot become a sample, or else how strong it is. Both have one height,
 * because a pad that shrinks would crop the drawing.
 */
export function DrawingFeedback({ state }: { state: RecorderState }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const minHeight = useIsTextLarge() ? LARGE_TEXT_HEIGHT : sizes.touchTarget
  const problem = findDrawingProblem(state)
  const message = problem && t(`recorder.problem.${problem}`, { count: STROKE_TIMEOUT_MS / 1_000 })
  useAnnouncement(message)

  return (
    <View style={[styles.feedback, { minHeight }]}>
      {message ? (
        <View style={styles.problem}>
          <Icon name="warning" size={18} color="warning" weight="fill" />
          <Text
            variant="caption"
            weight="medium"
            color="warning"
            maxFontSizeMultiplier={maxFontScales.small}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
      ) : (
        <StrengthMeter drawing={state.drawing ?? state.samples.at(-1)} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  feedback: { justifyContent: "center", marginTop: -spacing.xxs, marginBottom: spacing.xs },
  problem: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}))
