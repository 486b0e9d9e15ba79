import { useTranslation } from "react-i18next"

import type { SettingsPage } from "@/services/permissions/PermissionService"
import { useServices } from "@/services/useServices"

import { runWithErrorToast } from "../base"
import { openPageOrAppInfo } from "./openPageOrAppInfo"

/** Returns a function that opens a page of Android's Settings. A sheet uses SettingsPageButton. */
export function useOpenSettingsPage(): (page: SettingsPage) => Promise<void> {
  const { t } = useTranslation()
  const { permissions } = useServices()

  return async function openSettingsPage(page) {
    await runWithErrorToast("Opening Settings", t("permissions.openFailed"), () =>
      openPageOrAppInfo(permissions, page)
    )
  }
}
