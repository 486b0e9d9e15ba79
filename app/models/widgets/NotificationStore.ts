import { compareShallow, reaction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import {
  type NotificationMode,
  selectDisplayCandidates,
  selectVisibleNotifications,
  type VisibleNotification,
} from "@core/widgets/notifications"
import type { NotificationSender } from "@/services/notifications/Notifications"
import { logError } from "@/utils/logger"

import { createLiveValue, type LiveValue } from "./liveValue"
import type { WidgetDependencies } from "./widgetDependencies"

export type LockNotification = VisibleNotification & { sender: NotificationSender | null }

/** `notifications` holds only those that can get a card or an icon, newest first. */
type NotificationSummary = { totalCount: number; notifications: LockNotification[] }

const EMPTY_SUMMARY: NotificationSummary = { totalCount: 0, notifications: [] }

/** Holds notifications in memory, and only while the lock screen or its preview renders them. */
const NotificationModel = types
  .model("NotificationStore")
  .volatile(() => ({
    /** The key of the notification to open after the unlock. */
    selectedKey: null as string | null,
  }))
  .views((self) => {
    const dependencies = getEnv<WidgetDependencies>(self)
    const { notifications: service, queries, widgetSettings } = dependencies

    /** One app's unreadable icon must not hide every notification. */
    async function addSender(notification: VisibleNotification): Promise<LockNotification> {
      try {
        return { ...notification, sender: await service.getSender(notification.key) }
      } catch (error) {
        logError("Reading a notification's sender", error)
        return { ...notification, sender: null }
      }
    }

    async function readSummary(mode: NotificationMode): Promise<NotificationSummary> {
      const visible = selectVisibleNotifications(await service.getNotifications(), mode)
      const notifications = await Promise.all(selectDisplayCandidates(visible).map(addSender))
      return { totalCount: visible.length, notifications }
    }

    function createSummary(mode: NotificationMode): LiveValue<NotificationSummary> {
      return createLiveValue(dependencies, {
        name: "notifications",
        source: service,
        isEnabled: queries.hasNotificationAccess,
        readValue: () => readSummary(mode),
      })
    }

    // Each mode has its own value, so that texts read in one mode never appear in another.
    const summaries = { icons: createSummary("icons"), text: createSummary("text") }

    return {
      get summary(): NotificationSummary {
        const { notificationMode } = widgetSettings.value
        if (notificationMode === "off") return EMPTY_SUMMARY
        return summaries[notificationMode].get() ?? EMPTY_SUMMARY
      },
    }
  })
  .actions((self) => {
    const { notifications: service, queries } = getEnv<WidgetDependencies>(self)

    return {
      selectNotification(key: string | null): void {
        self.selectedKey = key
      },
      /** Requires an authentication, without which the native side refuses. */
      async openSelectedNotification(): Promise<void> {
        const key = self.selectedKey
        self.selectedKey = null
        if (key !== null) await service.openNotification(key)
      },
      afterCreate(): void {
        // A selection survives the unlock, but neither the screen turning off nor a new lock.
        reaction(
          queries.getLockStatus,
          ({ lockId, isScreenOn }) => {
            if (lockId !== null || !isScreenOn) this.selectNotification(null)
          },
          { equals: compareShallow }
        )
      },
    }
  })

export type NotificationStore = Instance<typeof NotificationModel>

export function createNotificationStore(dependencies: WidgetDependencies): NotificationStore {
  return NotificationModel.create({}, dependencies)
}
