import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/base"
import { Section } from "@/components/settings"

import { CameraStatusRow } from "./CameraStatusRow"
import { CaptureSection } from "./CaptureSection"
import { LatestSection } from "./LatestSection"
import { MailSection } from "./MailSection"
import { MailStatusRow } from "./MailStatusRow"

export function IntruderTabScreen(): ReactNode {
  const { t } = useTranslation()

  return (
    <Screen tabTitle={t("home.tabs.IntruderTab")}>
      <Section>
        <CameraStatusRow />
        <MailStatusRow />
      </Section>
      <LatestSection />
      <CaptureSection />
      <MailSection />
    </Screen>
  )
}
