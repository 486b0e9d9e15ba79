import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, EmptyState, Screen } from "@/components/base"
import { RecoveryPinForm } from "@/components/keypad/RecoveryPinForm"
import { StepButtons } from "@/components/steps/StepButtons"
import { useRootStore } from "@/models/useRootStore"

import { OnboardingHeader } from "./OnboardingHeader"
import { useNextStep } from "./useNextStep"

export const OnboardingPinScreen = observer(function OnboardingPinScreen() {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { recoveryPinStore } = useRootStore().lock
  const openNextStep = useNextStep("recoveryPin")
  const [isEditing, setIsEditing] = useState(!recoveryPinStore.isPinSet)
  const header = <OnboardingHeader step="recoveryPin" />

  /** Unmounts the form, which would otherwise take a new PIN after Back without the current one. */
  function finishStep(): void {
    setIsEditing(false)
    openNextStep()
  }

  if (!isEditing) {
    return (
      <Screen
        header={header}
        footer={
          <StepButtons>
            <Button label={t("common.continue")} onPress={openNextStep} />
            <Button
              variant="plain"
              label={t("onboarding.recoveryPin.change")}
              onPress={() => setIsEditing(true)}
            />
          </StepButtons>
        }
      >
        <EmptyState
          illustration={{ icon: "key" }}
          title={t("onboarding.recoveryPin.savedTitle")}
          message={t("onboarding.recoveryPin.savedMessage")}
        />
      </Screen>
    )
  }

  // The lock cannot be enabled without a recovery PIN, so skipping it skips the later steps too.
  const skipStep = recoveryPinStore.isPinSet ? finishStep : onboardingStore.completeOnboarding
  return (
    <Screen header={header} isScrollable={false}>
      <RecoveryPinForm
        onSaved={finishStep}
        skipButton={<Button variant="plain" label={t("common.notNow")} onPress={skipStep} />}
      />
    </Screen>
  )
})
