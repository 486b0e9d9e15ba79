import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Badge, Text } from "../base"

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  // Large text needs the full width, so its number goes above it.
  const stepStyle = useIsTextLarge() ? styles.largeTextStep : styles.step
  return steps.map((step, index) => (
    <View key={step} accessible style={stepStyle}>
      <Badge tone="primary" label={String(index + 1)} />
      <Text style={styles.text}>{step}</Text>
    </View>
  ))
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  largeTextStep: { alignItems: "flex-start", gap: spacing.xxs },
  text: { flexShrink: 1 },
})
