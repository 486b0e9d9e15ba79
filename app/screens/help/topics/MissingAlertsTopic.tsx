import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Row, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { StepsSection } from "../StepsSection"
import { TopicLayout } from "../TopicLayout"

export const MissingAlertsTopic = observer(function MissingAlertsTopic() {
  const { t } = useTranslation()
  const { threshold } = useRootStore().intruder.intruderSettings.value
  const navigation = useStackNavigation()

  return (
    <TopicLayout
      topic="missingAlerts"
      actionLabel={t("help.openIntruderTab")}
      onAction={() => navigation.popTo("Home", { screen: "IntruderTab" })}
    >
      <StepsSection
        steps={[
          t("help.missingAlerts.step1"),
          t("help.missingAlerts.step2"),
          t("help.missingAlerts.step3"),
          t("help.missingAlerts.step4"),
        ]}
      />
      <Section title={t("protection.notesTitle")}>
        <Row
          icon="userFocus"
          label={t("help.missingAlerts.threshold.title")}
          description={t("help.missingAlerts.threshold.text", { count: threshold })}
        />
        <Row
          icon="wifiSlash"
          label={t("help.missingAlerts.retries.title")}
          description={t("help.missingAlerts.retries.text")}
        />
        <Row
          icon="batteryLow"
          label={t("protection.guides.battery.name")}
          description={t("protection.guides.battery.reason")}
        />
      </Section>
    </TopicLayout>
  )
})
