import {
  type Permission as AndroidPermission,
  PermissionsAndroid,
  type PermissionStatus,
} from "react-native"

import type { PromptResult } from "@core/protection/promptStatus"
import NativePermissions from "@specs/NativePermissions"

import { addForegroundListener } from "../addForegroundListener"
import { PERMISSIONS, type PermissionService, type RuntimePermission } from "./PermissionService"

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA, POST_NOTIFICATIONS } =
  PermissionsAndroid.PERMISSIONS

/** The first permission of each list decides the result. */
const ANDROID_PERMISSIONS: Record<RuntimePermission, AndroidPermission[]> = {
  camera: [CAMERA],
  // Before Android 13 this has no prompt, and its request reports never_ask_again.
  notifications: [POST_NOTIFICATIONS],
  // From Android 12 both are requested together, and the owner may grant only the coarse one.
  location: [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION],
}

const PROMPT_RESULTS: Record<PermissionStatus, PromptResult> = {
  granted: "granted",
  denied: "denied",
  never_ask_again: "unanswered",
}

export const devicePermissionService: PermissionService = {
  async getGrants() {
    const [overlay, accessibility, camera, notifications, location, notificationAccess] =
      await Promise.all([
        NativePermissions.isOverlayGranted(),
        NativePermissions.isAccessibilityGranted(),
        PermissionsAndroid.check(CAMERA),
        NativePermissions.areNotificationsEnabled(),
        PermissionsAndroid.check(ACCESS_COARSE_LOCATION),
        NativePermissions.isNotificationAccessGranted(),
      ])
    return { overlay, accessibility, camera, notifications, location, notificationAccess }
  },

  async requestPermission(permission) {
    const androidPermissions = ANDROID_PERMISSIONS[permission]
    const statuses = await PermissionsAndroid.requestMultiple(androidPermissions)
    return PROMPT_RESULTS[statuses[androidPermissions[0]]]
  },

  openSettingsPage: (page) => NativePermissions.openSettingsPage(page),

  async consumeRequestedPermission() {
    const requestedPermission = await NativePermissions.consumeRequestedPermission()
    return PERMISSIONS.find((permission) => permission === requestedPermission) ?? null
  },

  addChangeListener: addForegroundListener,
}
