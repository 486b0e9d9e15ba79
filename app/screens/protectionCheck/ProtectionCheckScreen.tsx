import { type ReactNode, useEffect, useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { Check } from "@core/protection/checks"
import { Button, Header, LoadingState, Screen } from "@/components/base"
import { getFix, type GuideId } from "@/components/protection/checkGuides"
import { LinkRow, Row, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { CheckRow } from "./CheckRow"
import { GuideSheet } from "./GuideSheet"
import { IntruderFailureSection } from "./IntruderFailureSection"
import { SummaryBanner } from "./SummaryBanner"
import { useDayAndTimeFormatter } from "./useDayAndTimeFormatter"

export const ProtectionCheckScreen = observer(function ProtectionCheckScreen() {
  const { t } = useTranslation()
  const { protectionStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const formatDayAndTime = useDayAndTimeFormatter()
  const [guideId, setGuideId] = useState<GuideId | null>(null)
  const { status, problems, verdict } = protectionStore
  const header = <Header title={t("protection.title")} />

  useEffect(() => void protectionStore.refreshStatus(), [protectionStore])

  function openFix(check: Check): void {
    const fix = getFix(check)
    if (fix.kind === "guide") setGuideId(fix.id)
    else navigation.navigate("Permission", { permission: fix.id })
  }

  function renderCheck(check: Check): ReactNode {
    return <CheckRow key={check.id} check={check} onPress={() => openFix(check)} />
  }

  function renderFixButton(problem: Check): ReactNode {
    const fix = getFix(problem)
    const label = t(
      fix.kind === "guide" ? `protection.guides.${fix.id}.action` : `permissions.${fix.id}.action`
    )
    return <Button label={label} onPress={() => openFix(problem)} />
  }

  if (protectionStore.loadStatus === "loading") {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    )
  }

  const footer = status && (
    <>
      {problems.length > 0 && renderFixButton(problems[0])}
      {status.lockTest?.isPassed && verdict !== "off" && (
        <Button
          variant="outlined"
          label={t("protection.retest")}
          onPress={() => setGuideId("lockTest")}
        />
      )}
    </>
  )

  return (
    <Screen header={header} leading={<SummaryBanner />} footer={footer}>
      <IntruderFailureSection />
      <Section title={t("protection.lockTitle")}>
        {protectionStore.lockChecks.map(renderCheck)}
      </Section>
      <Section title={t("protection.recommendedTitle")}>
        {protectionStore.recommendedChecks.map(renderCheck)}
      </Section>
      <Section title={t("protection.notesTitle")}>
        {status !== null && status.lastSystemStopMs !== null && (
          <Row
            icon="clockCounterClockwise"
            label={t("protection.lastStop.label")}
            description={t("protection.lastStop.description", {
              time: formatDayAndTime(status.lastSystemStopMs),
            })}
          />
        )}
        <Row
          icon="bank"
          label={t("protection.banking.label")}
          description={t("protection.banking.description")}
        />
        <LinkRow
          icon="question"
          label={t("help.missingLock.link")}
          onPress={() => navigation.navigate("HelpTopic", { topic: "missingLock" }, { pop: true })}
        />
      </Section>

      {guideId && <GuideSheet guideId={guideId} onClose={() => setGuideId(null)} />}
    </Screen>
  )
})
