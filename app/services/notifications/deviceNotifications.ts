import type { PostedNotification, Visibility } from "@core/widgets/notifications"
import NativeWidgets, { type NativeNotification } from "@specs/NativeWidgets"

import { addSourceListener } from "../widgetSource/deviceWidgetSource"
import type { Notifications } from "./Notifications"

// The constants of android.app.Notification and NotificationManager.Policy.
const FLAG_ONGOING_EVENT = 0x2
const FLAG_FOREGROUND_SERVICE = 0x40
const FLAG_GROUP_SUMMARY = 0x200
const SUPPRESSED_EFFECT_NOTIFICATION_LIST = 0x100
const COLOR_DEFAULT = 0
const VISIBILITIES = new Map<number, Visibility>([
  [1, "public"],
  [0, "private"],
  [-1, "secret"],
])

export const deviceNotifications: Notifications = {
  getNotifications: async () => (await NativeWidgets.getNotifications()).map(parseNotification),
  async getSender(key) {
    const sender = await NativeWidgets.getNotificationSender(key)
    return sender && { ...sender, color: parseColor(sender.color) }
  },
  openNotification: (key) => NativeWidgets.openNotification(key),
  addChangeListener: (listener) => addSourceListener("notifications", listener),
}

function parseNotification(notification: NativeNotification): PostedNotification {
  const { key, packageName, groupKey, postTime, title, text, flags } = notification
  return {
    key,
    packageName,
    groupKey,
    postTime,
    title,
    text,
    appVisibility: VISIBILITIES.get(notification.visibility) ?? "secret",
    visibilityOverride: VISIBILITIES.get(notification.visibilityOverride) ?? null,
    isGroupSummary: (flags & FLAG_GROUP_SUMMARY) !== 0,
    isOngoing:
      (flags & (FLAG_ONGOING_EVENT | FLAG_FOREGROUND_SERVICE)) !== 0 ||
      notification.hasMediaSession,
    isSuppressed:
      notification.isAmbient ||
      notification.isSuspended ||
      (notification.suppressedEffects & SUPPRESSED_EFFECT_NOTIFICATION_LIST) !== 0,
  }
}

function parseColor(argb: number): string | null {
  if (argb === COLOR_DEFAULT) return null
  return `#${(argb & 0xffffff).toString(16).padStart(6, "0").toUpperCase()}`
}
