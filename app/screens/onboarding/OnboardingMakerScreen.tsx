import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { MakerStep } from "@core/protection/makers"
import { Button, Illustration, Screen } from "@/components/base"
import { useOpenSettingsPage } from "@/components/permissions/useOpenSettingsPage"
import { GUIDE_PAGES } from "@/components/protection/checkGuides"
import { StepButtons } from "@/components/steps/StepButtons"
import { StepIntroduction } from "@/components/steps/StepIntroduction"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

import { MakerGuideCard } from "./MakerGuideCard"
import { OnboardingHeader } from "./OnboardingHeader"
import { useNextStep } from "./useNextStep"

/** Its main button opens each of the maker's settings in turn, and then confirms them all. */
export const OnboardingMakerScreen = observer(function OnboardingMakerScreen() {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { protectionStore } = useRootStore().lock
  const openNextStep = useNextStep("maker")
  const openSettingsPage = useOpenSettingsPage()
  const { isTall } = useContentSize()
  const [openedSteps, setOpenedSteps] = useState<MakerStep[]>([])
  const { name: makerName, steps = [] } = onboardingStore.maker ?? {}
  const unopenedStep = steps.find((step) => !openedSteps.includes(step))

  const [confirmSteps, isSaving] = useSaveAction({
    async save() {
      for (const step of steps) await protectionStore.saveConfirmation(step, true)
    },
    onSaved: openNextStep,
  })

  async function openStep(step: MakerStep): Promise<void> {
    await openSettingsPage(GUIDE_PAGES[step])
    setOpenedSteps([...openedSteps, step])
  }

  /** On a short screen, the instructions of an opened step would hide those of the next one. */
  function isStepExpanded(step: MakerStep): boolean {
    if (unopenedStep === undefined || step === unopenedStep) return true
    return isTall && openedSteps.includes(step)
  }

  const introduction = (
    <StepIntroduction
      illustration={isTall && steps.length === 1 && <Illustration icon="rocketLaunch" size={144} />}
      headline={t("onboarding.maker.headline", { maker: makerName })}
    />
  )

  const footer = (
    <StepButtons>
      {unopenedStep ? (
        <Button
          label={t(`protection.guides.${unopenedStep}.action`)}
          onPress={() => openStep(unopenedStep)}
        />
      ) : (
        <Button label={t("protection.confirm")} isBusy={isSaving} onPress={confirmSteps} />
      )}
      <Button variant="plain" label={t("common.notNow")} onPress={openNextStep} />
    </StepButtons>
  )

  return (
    <Screen header={<OnboardingHeader step="maker" />} leading={introduction} footer={footer}>
      {steps.map((step) => (
        <MakerGuideCard
          key={step}
          step={step}
          makerName={makerName}
          isExpanded={isStepExpanded(step)}
          onOpen={() => openStep(step)}
        />
      ))}
    </Screen>
  )
})
