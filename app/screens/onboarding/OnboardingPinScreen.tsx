import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, Screen } from "@/components/base"
import { RecoveryPinForm } from "@/components/keypad/RecoveryPinForm"
import { useRootStore } from "@/models/useRootStore"

import { ONBOARDING_STEP_COUNT, OnboardingHeader } from "./OnboardingHeader"

export function OnboardingPinScreen(): ReactNode {
  const { t } = useTranslation()
  const { lockSettings } = useRootStore().lock

  function completeOnboarding(): void {
    lockSettings.updateValue({ isOnboardingComplete: true })
  }

  return (
    <Screen header={<OnboardingHeader stepNumber={ONBOARDING_STEP_COUNT} />}>
      <RecoveryPinForm
        onSaved={completeOnboarding}
        skipButton={
          <Button variant="plain" label={t("common.notNow")} onPress={completeOnboarding} />
        }
      />
    </Screen>
  )
}
