import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { Section } from "@/components/settings"
import { NumberedSteps } from "@/components/settings/NumberedSteps"
import { spacing } from "@/theme"

type StepsSectionProps = {
  steps: string[]
  title?: string
  note?: string
  /** Rows under the steps. */
  children?: ReactNode
}

export function StepsSection({ steps, title, note, children }: StepsSectionProps): ReactNode {
  return (
    <Section title={title} note={note}>
      <View style={styles.steps}>
        <NumberedSteps steps={steps} />
      </View>
      {children}
    </Section>
  )
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, padding: spacing.md },
})
