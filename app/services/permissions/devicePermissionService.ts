import { AppState, PermissionsAndroid } from "react-native"

import NativePermissions from "@specs/NativePermissions"

import { isLockPermission, PERMISSIONS, type PermissionService } from "./PermissionService"

// Before Android 13 POST_NOTIFICATIONS has no prompt, and its request reports NEVER_ASK_AGAIN.
const RUNTIME_PERMISSIONS = {
  camera: PermissionsAndroid.PERMISSIONS.CAMERA,
  notifications: PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
}

export const devicePermissionService: PermissionService = {
  async getGrants() {
    const [overlay, accessibility, camera, notifications] = await Promise.all([
      NativePermissions.isOverlayGranted(),
      NativePermissions.isAccessibilityGranted(),
      PermissionsAndroid.check(RUNTIME_PERMISSIONS.camera),
      NativePermissions.areNotificationsEnabled(),
    ])
    return { overlay, accessibility, camera, notifications }
  },

  async requestPermission(permission) {
    if (isLockPermission(permission)) {
      await NativePermissions.openSettingsPage(permission)
      return { isBlocked: false }
    }
    const result = await PermissionsAndroid.request(RUNTIME_PERMISSIONS[permission])
    return { isBlocked: result === PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN }
  },

  openAppInfo: () => NativePermissions.openSettingsPage("appInfo"),

  async consumeRequestedPermission() {
    const requestedPermission = await NativePermissions.consumeRequestedPermission()
    return PERMISSIONS.find((permission) => permission === requestedPermission) ?? null
  },

  addChangeListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener()
    })
    return () => subscription.remove()
  },
}
