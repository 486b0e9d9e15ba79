import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, ProgressSteps, Text } from "@/components/base"
import type { OnboardingStep } from "@/models/OnboardingStore"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"

type OnboardingHeaderProps = {
  step: OnboardingStep
  /** Replaces the step number. */
  skipButton?: ReactNode
}

export const OnboardingHeader = observer(function OnboardingHeader({
  step,
  skipButton,
}: OnboardingHeaderProps) {
  const { t } = useTranslation()
  const { steps } = useRootStore().onboardingStore
  const stepNumber = steps.indexOf(step) + 1
  return (
    <Header>
      <ProgressSteps stepCount={steps.length} filledCount={stepNumber} />
      {skipButton ?? (
        <Text variant="secondary" color="textSecondary" isTabular style={styles.progress}>
          {t("onboarding.progress", { step: stepNumber, stepCount: steps.length })}
        </Text>
      )}
    </Header>
  )
})

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.sm },
})
