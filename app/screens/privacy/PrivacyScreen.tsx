import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, Header, Screen } from "@/components/base"
import { PERMISSION_ICONS } from "@/components/permissions/permissionIcons"
import { Row, Section } from "@/components/settings"
import { PERMISSIONS } from "@/services/permissions/PermissionService"

const TRANSFERS = [
  { key: "privacy.transfers.mail", icon: "envelopeSimple" },
  { key: "privacy.transfers.unsplash", icon: "image" },
] as const

const LIMITS = [
  { key: "privacy.limits.bypass", icon: "shieldWarning" },
  { key: "privacy.limits.encryption", icon: "lockKey" },
  { key: "privacy.limits.onlookers", icon: "eye" },
  { key: "privacy.limits.signs", icon: "phone" },
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()

  function renderTopic({ key, icon }: (typeof TRANSFERS | typeof LIMITS)[number]): ReactNode {
    return <Row key={key} icon={icon} label={t(`${key}.title`)} description={t(`${key}.text`)} />
  }

  return (
    <Screen header={<Header title={t("privacy.title")} />}>
      <EmptyState
        illustration={{ icon: "shieldCheck" }}
        title={t("privacy.headline")}
        message={t("privacy.summary")}
      />
      <Section title={t("privacy.transfersTitle")}>{TRANSFERS.map(renderTopic)}</Section>
      <Section title={t("privacy.permissionsTitle")}>
        {PERMISSIONS.map((permission) => (
          <Row
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            label={t(`permissions.${permission}.name`)}
            description={t(`permissions.${permission}.reason`)}
          />
        ))}
      </Section>
      <Section title={t("privacy.limitsTitle")}>{LIMITS.map(renderTopic)}</Section>
    </Screen>
  )
}
