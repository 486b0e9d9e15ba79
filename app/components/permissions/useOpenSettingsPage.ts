import { useTranslation } from "react-i18next"

import type { SettingsPage } from "@/services/permissions/PermissionService"
import { useServices } from "@/services/useServices"
import { logError } from "@/utils/logger"

import { showToast } from "../base"

/** Returns a function that opens a page of Android's Settings, or App info if the phone lacks it. */
export function useOpenSettingsPage(): (page: SettingsPage) => Promise<void> {
  const { t } = useTranslation()
  const { permissions } = useServices()

  return async function openSettingsPage(page) {
    try {
      await permissions.openSettingsPage(page)
    } catch (error) {
      logError(`Opening the Settings page ${page}`, error)
      if (page === "appInfo") showToast("error", t("permissions.openFailed"))
      else await openSettingsPage("appInfo")
    }
  }
}
