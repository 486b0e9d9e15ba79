import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useOpenSettingsPage } from "@/components/permissions/useOpenSettingsPage"
import { LinkRow } from "@/components/settings"

export function ScreenLockRow(): ReactNode {
  const { t } = useTranslation()
  const openSettingsPage = useOpenSettingsPage()

  return (
    <LinkRow
      icon="lockKey"
      label={t("protection.guides.screenLock.action")}
      onPress={() => openSettingsPage("security")}
    />
  )
}
