import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Badge, Text } from "../base"

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  // At 200%, the longest words fit only in the smaller variant, with the number above them.
  const isTextLarge = useIsTextLarge()
  return steps.map((step, index) => (
    <View key={step} accessible style={isTextLarge ? styles.largeTextStep : styles.step}>
      <Badge tone="primary" label={String(index + 1)} />
      <Text variant={isTextLarge ? "secondary" : "body"} style={styles.text}>
        {step}
      </Text>
    </View>
  ))
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  largeTextStep: { alignItems: "flex-start", gap: spacing.xxs },
  text: { flexShrink: 1 },
})
