import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { LinkRow, Row, Section } from "@/components/settings"
import { HELP_TOPICS } from "@/config/helpTopics"
import type { ScreenProps } from "@/navigators/routes"
import { useServices } from "@/services/useServices"

import { TOPIC_ICONS } from "./topicIcons"

export function HelpScreen({ navigation }: ScreenProps<"Help">): ReactNode {
  const { t } = useTranslation()
  const { appVersion } = useServices()

  return (
    <Screen header={<Header title={t("help.title")} />}>
      <Section title={t("help.topicsTitle")}>
        {HELP_TOPICS.map((topic) => (
          <LinkRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            label={t(`help.${topic}.title`)}
            onPress={() => navigation.navigate("HelpTopic", { topic })}
          />
        ))}
      </Section>
      <Section title={t("help.aboutTitle")}>
        <Row icon="info" label={t("help.version")} value={appVersion} />
        <LinkRow
          icon="fileText"
          label={t("licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </Section>
    </Screen>
  )
}
