import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header, ProgressSteps, Text } from "@/components/base"
import type { OnboardingStep } from "@/models/OnboardingStore"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"

export const OnboardingHeader = observer(function OnboardingHeader({
  step,
}: {
  step: OnboardingStep
}) {
  const { t } = useTranslation()
  const { steps } = useRootStore().onboardingStore
  const stepNumber = steps.indexOf(step) + 1
  return (
    <Header>
      <ProgressSteps stepCount={steps.length} filledCount={stepNumber} />
      <Text variant="secondary" color="textSecondary" isTabular style={styles.progress}>
        {t("onboarding.progress", { step: stepNumber, stepCount: steps.length })}
      </Text>
    </Header>
  )
})

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.sm },
})
