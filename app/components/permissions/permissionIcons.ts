import type { Permission } from "@/services/permissions/PermissionService"

import type { IconName } from "../base"

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  overlay: "stack",
  accessibility: "personArmsSpread",
  camera: "camera",
  notifications: "bell",
  location: "mapPin",
  notificationAccess: "bellRinging",
}
