import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, Illustration, Screen } from "@/components/base"
import { RecoveryPinForm } from "@/components/keypad/RecoveryPinForm"
import { useRootStore } from "@/models/useRootStore"

import { OnboardingHeader } from "./OnboardingHeader"
import { SavedStep } from "./SavedStep"
import { useNextStep } from "./useNextStep"

export const OnboardingPinScreen = observer(function OnboardingPinScreen() {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { recoveryPinStore } = useRootStore().lock
  const openNextStep = useNextStep("recoveryPin")
  const [isEditing, setIsEditing] = useState(!recoveryPinStore.isPinSet)

  /** Unmounts the form, which would otherwise take a new PIN after Back without the current one. */
  function finishStep(): void {
    setIsEditing(false)
    openNextStep()
  }

  if (!isEditing) {
    return (
      <SavedStep step="recoveryPin" illustration={<Illustration icon="key" size={144} />}>
        <Button
          variant="plain"
          label={t("onboarding.recoveryPin.change")}
          onPress={() => setIsEditing(true)}
        />
      </SavedStep>
    )
  }

  // The lock cannot be enabled without a recovery PIN, so skipping it skips the later steps too.
  const skipStep = recoveryPinStore.isPinSet ? finishStep : onboardingStore.completeOnboarding
  return (
    <Screen header={<OnboardingHeader step="recoveryPin" />} isScrollable={false}>
      <RecoveryPinForm
        onSaved={finishStep}
        skipButton={<Button variant="plain" label={t("common.notNow")} onPress={skipStep} />}
      />
    </Screen>
  )
})
