import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, ButtonRow, Illustration, Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"

import { GestureRecorder } from "../gestureRecorder/GestureRecorder"
import { OnboardingHeader } from "./OnboardingHeader"
import { SavedStep } from "./SavedStep"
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
      <SavedStep step="gesture" illustration={<Illustration size={144}>{thumbnail}</Illustration>}>
        <ButtonRow>
          {timePinButton}
          <Button
            variant="plain"
            label={t("gestures.reRecord")}
            onPress={() => setIsRecording(true)}
          />
        </ButtonRow>
      </SavedStep>
    )
  }

  // The lock cannot be enabled without a method, so skipping it skips the later steps too.
  const skipStep = gesture ? finishStep : onboardingStore.completeOnboarding
  const skipButton = <Button variant="plain" label={t("common.notNow")} onPress={skipStep} />
  return (
    <GestureRecorder
      header={<OnboardingHeader step="gesture" />}
      gestureId={gesture?.id}
      headline={
        <Text role="heading" variant="headline">
          {t("onboarding.gesture.headline")}
        </Text>
      }
      skipButtons={
        <ButtonRow>
          {timePinButton}
          {skipButton}
        </ButtonRow>
      }
      headerWithSkip={<OnboardingHeader step="gesture" skipButton={skipButton} />}
      onSaved={finishStep}
    />
  )
})
