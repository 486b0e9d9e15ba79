import type { PromptResult } from "@core/protection/promptStatus"

/** The lock cannot be enabled without these. */
export const LOCK_PERMISSIONS = ["overlay", "accessibility"] as const

/** Onboarding asks for these. */
export const SETUP_PERMISSIONS = [...LOCK_PERMISSIONS, "camera", "notifications"] as const
export type SetupPermission = (typeof SETUP_PERMISSIONS)[number]

/** The last two are requested only when the owner turns on a feature that needs them. */
export const PERMISSIONS = [...SETUP_PERMISSIONS, "location", "notificationAccess"] as const
export type Permission = (typeof PERMISSIONS)[number]
export type PermissionGrants = Record<Permission, boolean>

/** These are granted on a page of Android's Settings. The others have a prompt. */
const SPECIAL_PERMISSIONS = [...LOCK_PERMISSIONS, "notificationAccess"] as const
type SpecialPermission = (typeof SPECIAL_PERMISSIONS)[number]
export type RuntimePermission = Exclude<Permission, SpecialPermission>

export function isSpecialPermission(name: string): name is SpecialPermission {
  return SPECIAL_PERMISSIONS.some((permission) => permission === name)
}

export type SettingsPage =
  | SpecialPermission
  | "appInfo"
  | "battery"
  | "security"
  | "xiaomiPermissions"
  | "samsungNeverSleeping"

export interface PermissionService {
  getGrants(): Promise<PermissionGrants>
  requestPermission(permission: RuntimePermission): Promise<PromptResult>
  /** Rejects when the phone has no such page. */
  openSettingsPage(page: SettingsPage): Promise<void>
  /** Resolves once with the permission whose notification the owner tapped. */
  consumeRequestedPermission(): Promise<Permission | null>
  /** Calls `listener` when grants may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
}
