/** The lock cannot be enabled without these. They are granted in Settings, not in a prompt. */
export const LOCK_PERMISSIONS = ["overlay", "accessibility"] as const
type LockPermission = (typeof LOCK_PERMISSIONS)[number]

export const PERMISSIONS = [...LOCK_PERMISSIONS, "camera", "notifications"] as const
export type Permission = (typeof PERMISSIONS)[number]
export type PermissionGrants = Record<Permission, boolean>

export function isLockPermission(permission: Permission): permission is LockPermission {
  return LOCK_PERMISSIONS.some((lockPermission) => lockPermission === permission)
}

export interface PermissionService {
  getGrants(): Promise<PermissionGrants>
  /**
   * Shows the system prompt, or opens the Settings page, for `permission`. `isBlocked` is true when
   * Android no longer shows the prompt.
   */
  requestPermission(permission: Permission): Promise<{ isBlocked: boolean }>
  openAppInfo(): Promise<void>
  /** Resolves once with the permission whose loss notification the owner tapped. */
  consumeRequestedPermission(): Promise<Permission | null>
  /** Calls `listener` when grants may have changed. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void
}
