import { type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  isOverlayGranted(): Promise<boolean>
  isAccessibilityGranted(): Promise<boolean>
  areNotificationsEnabled(): Promise<boolean>
  isNotificationAccessGranted(): Promise<boolean>
  /** `page` is a SettingsPage of PermissionService.ts. Rejects when no Activity handles it. */
  openSettingsPage(page: string): Promise<void>
  /**
   * Resolves once with "overlay" or "accessibility" after the owner taps the permission-loss
   * notification, and with null otherwise.
   */
  consumeRequestedPermission(): Promise<string | null>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphPermissions")
