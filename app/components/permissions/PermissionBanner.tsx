import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Permission } from "@/services/permissions/PermissionService"

import { Banner } from "../base"

type PermissionBannerProps = { permission: Permission; onTurnOn: () => void }

export function PermissionBanner({ permission, onTurnOn }: PermissionBannerProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Banner
      tone="warning"
      title={t(`permissions.${permission}.missingTitle`)}
      message={t(`permissions.${permission}.missingMessage`)}
      actions={[{ label: t("permissions.turnOn"), onPress: onTurnOn }]}
    />
  )
}
