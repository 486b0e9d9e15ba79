import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { Check } from "@core/protection/checks"
import { useRootStore } from "@/models/useRootStore"

import { Banner } from "../base"
import { getFix } from "./checkGuides"

/** Counts the problems of the protection check, and explains the first. */
export const ProblemBanner = observer(function ProblemBanner({
  onReview,
}: {
  onReview?: () => void
}) {
  const { t } = useTranslation()
  const { protectionStore } = useRootStore().lock
  const { problems, makerName } = protectionStore

  function describeProblem(problem: Check): string {
    if (problem.result === "failed") return t("protection.lockTestFailed.message")
    const fix = getFix(problem)
    if (fix.kind === "permission") return t(`permissions.${fix.id}.reason`)
    return t(`protection.guides.${fix.id}.problem`, { maker: makerName })
  }

  if (protectionStore.loadStatus === "failed") {
    return (
      <Banner
        tone="warning"
        title={t("protection.unreadableTitle")}
        message={t("protection.unreadableMessage")}
        actions={[{ label: t("common.tryAgain"), onPress: protectionStore.refreshStatus }]}
      />
    )
  }
  if (problems.length === 0) return null
  return (
    <Banner
      tone="warning"
      title={t("protection.problemCount", { count: problems.length })}
      message={describeProblem(problems[0])}
      actions={onReview && [{ label: t("protection.review"), onPress: onReview }]}
    />
  )
})
