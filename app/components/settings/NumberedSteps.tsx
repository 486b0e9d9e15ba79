import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"

import { Badge, Text } from "../base"

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <Badge tone="primary" label={String(index + 1)} />
      <Text style={styles.text}>{step}</Text>
    </View>
  ))
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  text: { flexShrink: 1 },
})
