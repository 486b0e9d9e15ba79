import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { ProblemBanner } from "@/components/protection/ProblemBanner"
import { useRootStore } from "@/models/useRootStore"

import { LockOffBanner } from "./LockOffBanner"

export const SummaryBanner = observer(function SummaryBanner() {
  const { t } = useTranslation()
  const { verdict, confirmedSteps } = useRootStore().lock.protectionStore

  if (verdict === "off") return <LockOffBanner />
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
