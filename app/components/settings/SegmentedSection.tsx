import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"

import { SegmentedControl, type SegmentedControlProps } from "../base"
import { Section } from "./Section"

/** A Section that is titled `label` and starts with a segmented control. */
export function SegmentedSection<T extends string>({
  children,
  ...controlProps
}: SegmentedControlProps<T> & { children?: ReactNode }): ReactNode {
  return (
    <Section title={controlProps.label}>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
      {children}
    </Section>
  )
}

const styles = StyleSheet.create({
  control: { padding: spacing.xs },
})
