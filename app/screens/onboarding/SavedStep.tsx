import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, Screen, Text } from "@/components/base"
import { StepButtons } from "@/components/steps/StepButtons"
import { StepIntroduction } from "@/components/steps/StepIntroduction"
import { useContentSize } from "@/utils/useContentSize"

import { OnboardingHeader } from "./OnboardingHeader"
import { useNextStep } from "./useNextStep"

type SavedStepProps = {
  step: "recoveryPin" | "gesture"
  illustration: ReactNode
  /** The alternatives to Continue. */
  children: ReactNode
}

/** Replaces a step's form once its secret is saved. */
export function SavedStep({ step, illustration, children }: SavedStepProps): ReactNode {
  const { t } = useTranslation()
  const { isLandscape } = useContentSize()
  const openNextStep = useNextStep(step)
  const message = (
    <Text color="textSecondary" isCentered={isLandscape}>
      {t(`onboarding.${step}.savedMessage`)}
    </Text>
  )
  return (
    <Screen
      header={<OnboardingHeader step={step} />}
      leading={
        <StepIntroduction illustration={illustration} headline={t(`onboarding.${step}.savedTitle`)}>
          {!isLandscape && message}
        </StepIntroduction>
      }
      footer={
        <StepButtons>
          <Button label={t("common.continue")} onPress={openNextStep} />
          {children}
        </StepButtons>
      }
    >
      {isLandscape && illustration}
      {isLandscape && message}
    </Screen>
  )
}
