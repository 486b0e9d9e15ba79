import type { PermissionService, SettingsPage } from "@/services/permissions/PermissionService"
import { logError } from "@/utils/logger"

/** Opens `page` of Android's Settings, or App info if the phone lacks it. Rejects if neither opens. */
export async function openPageOrAppInfo(
  permissions: PermissionService,
  page: SettingsPage
): Promise<void> {
  try {
    await permissions.openSettingsPage(page)
  } catch (error) {
    if (page === "appInfo") throw error
    logError(`Opening the Settings page ${page}`, error)
    await permissions.openSettingsPage("appInfo")
  }
}
