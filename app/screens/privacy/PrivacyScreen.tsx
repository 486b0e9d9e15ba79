import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, Header, Screen } from "@/components/base"
import { PERMISSION_ICONS } from "@/components/permissions/permissionIcons"
import { Row, Section } from "@/components/settings"
import { PERMISSIONS } from "@/services/permissions/PermissionService"

const TRANSFERS = [
  { key: "privacy.transfers.mail", icon: "envelopeSimple" },
  { key: "privacy.transfers.sharing", icon: "shareNetwork" },
  { key: "privacy.transfers.unsplash", icon: "image" },
] as const

const STRANGER_ACCESS = [
  { key: "privacy.strangers.shortcuts", icon: "phone" },
  { key: "privacy.strangers.options", icon: "eyeSlash" },
] as const

const LIMITS = [
  { key: "privacy.limits.bypass", icon: "shieldWarning" },
  { key: "privacy.limits.stoppedService", icon: "heartbeat" },
  { key: "privacy.limits.encryption", icon: "lockKey" },
  { key: "privacy.limits.onlookers", icon: "eye" },
  { key: "privacy.limits.signs", icon: "camera" },
] as const

type Topic = (typeof TRANSFERS | typeof STRANGER_ACCESS | typeof LIMITS)[number]

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()

  function renderTopic({ key, icon }: Topic): ReactNode {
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
      <Section title={t("privacy.strangersTitle")}>{STRANGER_ACCESS.map(renderTopic)}</Section>
      <Section title={t("privacy.limitsTitle")}>{LIMITS.map(renderTopic)}</Section>
    </Screen>
  )
}
