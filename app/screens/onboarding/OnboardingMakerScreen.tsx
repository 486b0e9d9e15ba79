import { useRef, useState } from "react"
import { observer } from "mobx-react-lite"
import type { ScrollView } from "react-native"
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
  const scrollRef = useRef<ScrollView>(null)
  const [openedSteps, setOpenedSteps] = useState<MakerStep[]>([])
  const { name: makerName, steps = [] } = onboardingStore.maker ?? {}
  const nextStep = steps.find((step) => !openedSteps.includes(step))

  const [confirmSteps, isSaving] = useSaveAction({
    async save() {
      for (const step of steps) await protectionStore.saveConfirmation(step, true)
    },
    onSaved: openNextStep,
  })

  async function openStep(step: MakerStep): Promise<void> {
    await openSettingsPage(GUIDE_PAGES[step])
    setOpenedSteps([...openedSteps, step])
    // The next guide is then in view when the owner returns.
    if (step !== steps.at(-1)) scrollRef.current?.scrollToEnd({ animated: false })
  }

  const introduction = (
    <StepIntroduction
      illustration={isTall && steps.length === 1 && <Illustration icon="rocketLaunch" size={144} />}
      headline={t("onboarding.maker.headline", { maker: makerName })}
    />
  )

  const footer = (
    <StepButtons>
      {nextStep ? (
        <Button
          label={t(`protection.guides.${nextStep}.action`)}
          onPress={() => openStep(nextStep)}
        />
      ) : (
        <Button label={t("protection.confirm")} isBusy={isSaving} onPress={confirmSteps} />
      )}
      <Button variant="plain" label={t("common.notNow")} onPress={openNextStep} />
    </StepButtons>
  )

  return (
    <Screen
      header={<OnboardingHeader step="maker" />}
      leading={introduction}
      footer={footer}
      scrollRef={scrollRef}
    >
      {steps.map((step) => (
        <MakerGuideCard
          key={step}
          step={step}
          makerName={makerName}
          onOpen={() => openStep(step)}
        />
      ))}
    </Screen>
  )
})
