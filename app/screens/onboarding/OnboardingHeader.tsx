import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, ProgressSteps, Text } from "@/components/base"
import type { OnboardingStep } from "@/models/OnboardingStore"
import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, spacing } from "@/theme"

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
      {skipButton ? (
        <View style={styles.skipButton}>{skipButton}</View>
      ) : (
        <Text
          variant="secondary"
          color="textSecondary"
          isTabular
          maxFontSizeMultiplier={maxFontScales.medium}
          style={styles.progress}
        >
          {t("onboarding.progress", { step: stepNumber, stepCount: steps.length })}
        </Text>
      )}
    </Header>
  )
})

const styles = StyleSheet.create({
  // A large label must not make the header taller, which would move a drawing under it.
  skipButton: { marginVertical: -spacing.xs },
  progress: { marginHorizontal: spacing.sm },
})
