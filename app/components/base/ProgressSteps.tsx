import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { radius, spacing, type Tone, useColors } from "@/theme"

type ProgressStepsProps = { stepCount: number; filledCount: number; tone?: Tone }

/** Decorative: the text beside it states the value. */
export function ProgressSteps({
  stepCount,
  filledCount,
  tone = "primary",
}: ProgressStepsProps): ReactNode {
  const colors = useColors()
  return (
    <View style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { backgroundColor: colors[index < filledCount ? tone : "track"] }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  steps: { flex: 1, flexDirection: "row", gap: spacing.xxs },
  step: { flex: 1, height: 4, borderRadius: radius.round },
})
