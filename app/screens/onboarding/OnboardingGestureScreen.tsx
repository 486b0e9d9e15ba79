import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, ButtonRow, EmptyState, Screen, Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { StepButtons } from "@/components/steps/StepButtons"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"

import { GestureRecorder } from "../gestureRecorder/GestureRecorder"
import { OnboardingHeader } from "./OnboardingHeader"
import { useNextStep } from "./useNextStep"

export const OnboardingGestureScreen = observer(function OnboardingGestureScreen({
  navigation,
}: ScreenProps<"OnboardingGesture">) {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { gestureStore } = useRootStore().lock
  const openNextStep = useNextStep("gesture")
  const gesture = gestureStore.gestures.at(0)
  const [isRecording, setIsRecording] = useState(gesture === undefined)
  const header = <OnboardingHeader step="gesture" />

  function finishStep(): void {
    setIsRecording(false)
    openNextStep()
  }

  const timePinButton = (
    <Button
      variant="plain"
      label={t("onboarding.gesture.useTimePin")}
      onPress={() => navigation.navigate("OnboardingEnableLock", { method: "timePin" })}
    />
  )

  if (gesture && !isRecording) {
    const thumbnail = <GestureThumbnail drawing={gesture.samples[0]} size={56} lineWidth={4} />
    return (
      <Screen
        header={header}
        footer={
          <StepButtons>
            <Button label={t("common.continue")} onPress={openNextStep} />
            <ButtonRow>
              {timePinButton}
              <Button
                variant="plain"
                label={t("gestures.reRecord")}
                onPress={() => setIsRecording(true)}
              />
            </ButtonRow>
          </StepButtons>
        }
      >
        <EmptyState
          illustration={{ children: thumbnail }}
          title={t("onboarding.gesture.savedTitle")}
          message={t("onboarding.gesture.savedMessage")}
        />
      </Screen>
    )
  }

  // The lock cannot be enabled without a method, so skipping it skips the later steps too.
  const skipStep = gesture ? finishStep : onboardingStore.completeOnboarding
  return (
    <GestureRecorder
      header={header}
      gestureId={gesture?.id}
      headline={
        <Text role="heading" variant="headline">
          {t("onboarding.gesture.headline")}
        </Text>
      }
      skipButtons={
        <ButtonRow>
          {timePinButton}
          <Button variant="plain" label={t("common.notNow")} onPress={skipStep} />
        </ButtonRow>
      }
      onSaved={finishStep}
    />
  )
})
