import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Row, Section } from "@/components/settings"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

export function MissingLockTopic(): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()

  function openProtectionCheck(): void {
    // The check links to this topic, so it can be in the stack already.
    navigation.navigate("ProtectionCheck", undefined, { pop: true })
  }

  return (
    <TopicLayout
      topic="missingLock"
      actionLabel={t("help.missingLock.action")}
      onAction={openProtectionCheck}
    >
      <StepsSection
        steps={[
          t("help.missingLock.step1"),
          t("help.missingLock.step2"),
          t("help.missingLock.step3"),
          t("help.missingLock.step4"),
        ]}
      />
      <Section title={t("protection.notesTitle")}>
        <Row
          icon="power"
          label={t("help.missingLock.restart.title")}
          description={t("help.missingLock.restart.text")}
        />
        <Row
          icon="xCircle"
          label={t("help.missingLock.forceStop.title")}
          description={t("help.missingLock.forceStop.text")}
        />
        <Row
          icon="shieldWarning"
          label={t("help.missingLock.advancedProtection.title")}
          description={t("help.missingLock.advancedProtection.text")}
        />
      </Section>
    </TopicLayout>
  )
}
