import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/base"
import { useIntruderFailures } from "@/components/protection/useIntruderFailures"
import { Row, Section } from "@/components/settings"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useContentSize } from "@/utils/useContentSize"

const FEATURE_ICONS = { camera: "camera", email: "envelopeSimple" } as const

/** Each row leads to the Intruder tab, which has the reason and the fix. */
export const IntruderFailureSection = observer(function IntruderFailureSection() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { hasNarrowPanes } = useContentSize()
  const features = useIntruderFailures()
  if (features.length === 0) return null

  return (
    <Section title={t("home.tabs.IntruderTab")}>
      {features.map((feature) => (
        <Row
          key={feature}
          icon={hasNarrowPanes ? undefined : FEATURE_ICONS[feature]}
          label={t(`intruderStatus.${feature}.label`)}
          onPress={() => navigation.popTo("Home", { screen: "IntruderTab" })}
          accessory={<Badge tone="error" label={t("intruderStatus.notWorking")} />}
        />
      ))}
    </Section>
  )
})
