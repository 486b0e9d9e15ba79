export const PERMISSIONS = ["overlay", "accessibility", "camera", "notifications"] as const
export type Permission = (typeof PERMISSIONS)[number]
export type PermissionGrants = Record<Permission, boolean>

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
