import type { Check, CheckId } from "@core/protection/checks"
import type { SettingsPage, SetupPermission } from "@/services/permissions/PermissionService"

/** The checks that have written steps, and the Settings page where those steps start. */
export const GUIDE_PAGES = {
  accessibility: "accessibility",
  lockTest: null,
  battery: "battery",
  screenLock: "security",
  popupWindows: "xiaomiPermissions",
  autostart: "appInfo",
  neverSleeping: "samsungNeverSleeping",
  backgroundActivity: "appInfo",
  appLaunch: "appInfo",
} as const satisfies Partial<Record<CheckId, SettingsPage | null>>

export type GuideId = keyof typeof GUIDE_PAGES

export type Fix = { kind: "permission"; id: SetupPermission } | { kind: "guide"; id: GuideId }

/** Returns what fixes `check`: a permission's own step, or a guide. */
export function getFix({ id, result }: Check): Fix {
  if (id === "overlay" || id === "camera" || id === "notifications") {
    return { kind: "permission", id }
  }
  if (id === "accessibility" && result !== "stopped") return { kind: "permission", id }
  return { kind: "guide", id }
}
