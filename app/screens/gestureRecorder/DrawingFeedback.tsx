import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { changeKind, findDrawingProblem } from "@core/gesture/recorder"
import { Banner } from "@/components/base"
import { spacing } from "@/theme"

import { StrengthMeter } from "./StrengthMeter"
import type { Recorder } from "./useRecorder"

/** Says why the drawing cannot become a sample, or else how strong it is. */
export function DrawingFeedback({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation()
  const { state, updateState } = recorder
  const problem = findDrawingProblem(state)
  if (!problem) return <StrengthMeter drawing={state.drawing ?? state.samples.at(-1)} />

  const switchAction = {
    label: t("recorder.switchToMulti"),
    onPress: () => updateState((current) => changeKind(current, "multi")),
  }
  return (
    <View style={styles.problem}>
      <Banner
        tone="warning"
        message={t(`recorder.problem.${problem}`, { seconds: STROKE_TIMEOUT_MS / 1_000 })}
        actions={problem === "multipleStrokes" ? [switchAction] : []}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  problem: { marginBottom: spacing.sm },
})
