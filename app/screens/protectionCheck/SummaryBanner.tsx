import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { ProblemBanner } from "@/components/protection/ProblemBanner"
import { useRootStore } from "@/models/useRootStore"

export const SummaryBanner = observer(function SummaryBanner() {
  const { t } = useTranslation()
  const { verdict, confirmedSteps } = useRootStore().lock.protectionStore

  if (verdict === "off") {
    return (
      <Banner
        tone="warning"
        icon="shieldSlash"
        title={t("protection.offTitle")}
        message={t("protection.offMessage")}
      />
    )
  }
  if (verdict !== "protected") return <ProblemBanner />
  return (
    <Banner
      tone="primary"
      icon="shieldCheck"
      title={t("protection.protectedTitle")}
      message={t(
        confirmedSteps.length > 0 ? "protection.confirmedMessage" : "protection.protectedMessage"
      )}
    />
  )
})
