import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { findDrawingProblem, type RecorderState } from "@core/gesture/recorder"
import { Icon, Text, useAnnouncement } from "@/components/base"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

import { StrengthMeter } from "./StrengthMeter"

/**
 * Says why the drawing cannot become a sample, or else how strong it is. Both have one height,
 * because a pad that shrinks would crop the drawing.
 */
export function DrawingFeedback({ state }: { state: RecorderState }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const problem = findDrawingProblem(state)
  const message = problem && t(`recorder.problem.${problem}`, { count: STROKE_TIMEOUT_MS / 1_000 })
  useAnnouncement(message)

  return (
    <View style={styles.feedback}>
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
  feedback: { marginTop: -spacing.xxs, marginBottom: spacing.xs },
  problem: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}))
