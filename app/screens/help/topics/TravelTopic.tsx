import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Row, Section } from "@/components/settings"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

export function TravelTopic(): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()

  return (
    <TopicLayout
      topic="travel"
      actionLabel={t("help.travel.action")}
      onAction={() => navigation.navigate("TimePin")}
    >
      <StepsSection
        steps={[t("help.travel.step1"), t("help.travel.step2"), t("help.travel.step3")]}
      />
      <Section title={t("protection.notesTitle")}>
        <Row
          icon="clock"
          label={t("help.travel.hourFormat.title")}
          description={t("help.travel.hourFormat.text")}
        />
        <Row
          icon="sunDim"
          label={t("help.travel.daylightSaving.title")}
          description={t("help.travel.daylightSaving.text")}
        />
      </Section>
    </TopicLayout>
  )
}
