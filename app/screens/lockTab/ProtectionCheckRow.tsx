import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { findProblems } from "@core/protection/checks"
import { Badge, type BadgeProps, Spinner } from "@/components/base"
import { useIntruderFailures } from "@/components/protection/useIntruderFailures"
import { Row } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

export const ProtectionCheckRow = observer(function ProtectionCheckRow() {
  const { t } = useTranslation()
  const { loadStatus, problems, recommendedChecks, verdict } = useRootStore().lock.protectionStore
  const navigation = useStackNavigation()
  const problemCount = problems.length + useIntruderFailures().length

  function getBadge(): BadgeProps {
    if (verdict === "off") return { label: t("home.check.off") }
    if (loadStatus === "failed") return { label: t("protection.result.unknown"), tone: "warning" }
    if (problemCount > 0) {
      return { label: t("home.check.problemCount", { count: problemCount }), tone: "warning" }
    }
    const tipCount = findProblems(recommendedChecks).length
    if (tipCount > 0) return { label: t("home.check.tipCount", { count: tipCount }) }
    return { label: t("home.check.passed"), tone: "primary", icon: "check" }
  }

  return (
    <Row
      icon="heartbeat"
      label={t("protection.title")}
      onPress={() => navigation.navigate("ProtectionCheck")}
      accessory={verdict === "checking" ? <Spinner /> : <Badge {...getBadge()} />}
    />
  )
})
