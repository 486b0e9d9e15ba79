import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, Screen } from "@/components/base"

export function ErrorScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        illustration={{ icon: "shieldWarning", tone: "warning" }}
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
      />
    </Screen>
  )
}
