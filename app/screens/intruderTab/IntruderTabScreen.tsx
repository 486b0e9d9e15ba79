import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/base"
import { Section } from "@/components/settings"

import { CameraStatusRow } from "./CameraStatusRow"
import { CaptureSection } from "./CaptureSection"
import { LatestSection } from "./LatestSection"
import { MailSection } from "./MailSection"
import { MailStatusRow } from "./MailStatusRow"
import { useTestMessage } from "./useTestMessage"

export function IntruderTabScreen(): ReactNode {
  const { t } = useTranslation()
  const testMessage = useTestMessage()

  return (
    <Screen tabTitle={t("home.tabs.IntruderTab")}>
      <Section>
        <CameraStatusRow />
        <MailStatusRow {...testMessage} />
      </Section>
      <LatestSection />
      <CaptureSection />
      <MailSection {...testMessage} />
    </Screen>
  )
}
