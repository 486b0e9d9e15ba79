import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useOpenSettingsPage } from "@/components/permissions/useOpenSettingsPage"
import { Row, Section } from "@/components/settings"

import { ScreenLockRow } from "../ScreenLockRow"
import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

export function UninstallTopic(): ReactNode {
  const { t } = useTranslation()
  const openSettingsPage = useOpenSettingsPage()

  return (
    <TopicLayout
      topic="uninstall"
      actionLabel={t("permissions.openAppInfo")}
      onAction={() => openSettingsPage("appInfo")}
    >
      <StepsSection
        steps={[
          t("help.uninstall.step1"),
          t("help.uninstall.step2"),
          t("help.uninstall.step3"),
          t("help.uninstall.step4"),
        ]}
      >
        <ScreenLockRow />
      </StepsSection>
      <Section title={t("protection.notesTitle")}>
        <Row
          icon="pause"
          label={t("help.uninstall.pause.title")}
          description={t("help.uninstall.pause.text")}
        />
      </Section>
    </TopicLayout>
  )
}
