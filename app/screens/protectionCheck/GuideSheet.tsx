import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { isPassing } from "@core/protection/checks"
import { isMakerStep } from "@core/protection/makers"
import { Banner, ButtonRow, Sheet, Text } from "@/components/base"
import { SettingsPageButton } from "@/components/permissions/SettingsPageButton"
import { GUIDE_PAGES, type GuideId } from "@/components/protection/checkGuides"
import { ConfirmationButton } from "@/components/protection/ConfirmationButton"
import { GuideSteps } from "@/components/protection/GuideSteps"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

import { LockTestBanner } from "./LockTestBanner"

type GuideSheetProps = { guideId: GuideId; onClose: () => void }

export const GuideSheet = observer(function GuideSheet({ guideId, onClose }: GuideSheetProps) {
  const { t } = useTranslation()
  const { makerName, lockChecks, recommendedChecks } = useRootStore().lock.protectionStore
  const { isLandscape } = useContentSize()
  const page = GUIDE_PAGES[guideId]
  const isFixed = [...lockChecks, ...recommendedChecks].some(
    ({ id, result }) => id === guideId && isPassing(result)
  )

  function renderFooter(): ReactNode {
    if (page === null) return <LockTestBanner />
    const settingsButton = <SettingsPageButton label={t("protection.openSettings")} page={page} />
    if (!isMakerStep(guideId)) {
      return (
        <>
          {isFixed && (
            <Banner tone="primary" icon="checkCircle" message={t("protection.checkPassed")} />
          )}
          {settingsButton}
        </>
      )
    }
    const confirmationButton = <ConfirmationButton step={guideId} onSaved={onClose} />
    // In landscape, stacked buttons would push the last step out of view.
    return isLandscape ? (
      <ButtonRow>
        {confirmationButton}
        {settingsButton}
      </ButtonRow>
    ) : (
      <>
        {settingsButton}
        {confirmationButton}
      </>
    )
  }

  // In landscape the reason follows the steps, which would otherwise not fit.
  const reason = (
    <Text color="textSecondary">
      {t(`protection.guides.${guideId}.reason`, { maker: makerName })}
    </Text>
  )

  return (
    <Sheet title={t(`protection.guides.${guideId}.name`)} onClose={onClose} footer={renderFooter()}>
      {!isLandscape && reason}
      <GuideSteps guideId={guideId} />
      {isLandscape && reason}
      {isMakerStep(guideId) && (
        <Text variant="secondary" color="textSecondary">
          {t("protection.unverifiable")}
        </Text>
      )}
    </Sheet>
  )
})
