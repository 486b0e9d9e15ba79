import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { isPassing } from "@core/protection/checks"
import { isMakerStep } from "@core/protection/makers"
import { Banner, Button, Sheet, Text } from "@/components/base"
import { useOpenSettingsPage } from "@/components/permissions/useOpenSettingsPage"
import { GUIDE_PAGES, type GuideId } from "@/components/protection/checkGuides"
import { NumberedSteps } from "@/components/settings/NumberedSteps"
import { useRootStore } from "@/models/useRootStore"

import { ConfirmationButton } from "./ConfirmationButton"
import { LockTestBanner } from "./LockTestBanner"

const STEPS = ["step1", "step2", "step3"] as const

type GuideSheetProps = { guideId: GuideId; onClose: () => void }

export const GuideSheet = observer(function GuideSheet({ guideId, onClose }: GuideSheetProps) {
  const { t } = useTranslation()
  const { makerName, lockChecks, recommendedChecks } = useRootStore().lock.protectionStore
  const openSettingsPage = useOpenSettingsPage()
  const page = GUIDE_PAGES[guideId]
  const isFixed = [...lockChecks, ...recommendedChecks].some(
    ({ id, result }) => id === guideId && isPassing(result)
  )

  const footer = (
    <>
      {guideId === "lockTest" && <LockTestBanner />}
      {page && isFixed && (
        <Banner tone="primary" icon="checkCircle" message={t("protection.checkPassed")} />
      )}
      {page && (
        <Button label={t("protection.openSettings")} onPress={() => openSettingsPage(page)} />
      )}
      {isMakerStep(guideId) && <ConfirmationButton step={guideId} onSettled={onClose} />}
    </>
  )

  return (
    <Sheet title={t(`protection.guides.${guideId}.name`)} onClose={onClose} footer={footer}>
      <Text color="textSecondary">
        {t(`protection.guides.${guideId}.reason`, { maker: makerName })}
      </Text>
      <NumberedSteps steps={STEPS.map((step) => t(`protection.guides.${guideId}.${step}`))} />
      {isMakerStep(guideId) && (
        <Text variant="secondary" color="textSecondary">
          {t("protection.unverifiable")}
        </Text>
      )}
    </Sheet>
  )
})
