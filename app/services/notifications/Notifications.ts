import type { PostedNotification } from "@core/widgets/notifications"

import type { WidgetSource } from "../widgetSource/WidgetSource"

export type NotificationSender = {
  appName: string
  /** The status bar icon, of which only the alpha channel counts. */
  iconUri: string | null
  /** The app's accent as "#RRGGBB". */
  color: string | null
}

/** Other apps' notifications. Nothing that these methods return may be stored, logged or sent. */
export interface Notifications extends WidgetSource {
  /** Resolves with an empty list without notification access. */
  getNotifications(): Promise<PostedNotification[]>
  /** Resolves with null when the notification has been removed. */
  getSender(key: string): Promise<NotificationSender | null>
  /** Does what a tap in the shade does. Rejects while the phone is locked. */
  openNotification(key: string): Promise<void>
}
