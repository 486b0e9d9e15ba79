import type { PostedNotification } from "@core/widgets/notifications"
import type { NotificationSender } from "@/services/notifications/Notifications"

import { createSvgUri } from "./pictures"

const MINUTE_MS = 60_000

export const SAMPLE_SENDERS: Record<string, NotificationSender> = {
  "example.messages": createSender(
    "Messages",
    "#2F7BF5",
    "M12 3a9 9 0 0 0-9 9v9h9a9 9 0 0 0 0-18Z"
  ),
  "example.mail": createSender("Mail", "#D9534F", "M2 5h20L12 13ZM2 8l10 8l10-8v11H2Z"),
  "example.calendar": createSender(
    "Calendar",
    "#2E9E5B",
    "M6 2h3v2h6V2h3v2h3v4H3V4h3ZM3 10h18v11H3Z"
  ),
  "example.parcels": createSender(
    "Parcels",
    "#FFD479",
    "M12 2l9 4.5l-9 4.5l-9-4.5ZM2.5 8.5l8.5 4.2V22l-8.5-4.3ZM21.5 8.5V17.7L13 22v-9.3Z"
  ),
}

const CONTENTS = [
  {
    packageName: "example.messages",
    title: "Maya",
    text: "Running ten minutes late. Order for me?",
  },
  { packageName: "example.mail", title: "City Library", text: "Your reserved book is ready" },
  { packageName: "example.calendar", title: "Dentist", text: "Tomorrow, 9:15 am" },
  { packageName: "example.messages", title: "Dad", text: "Call me when you’re home" },
  {
    packageName: "example.parcels",
    title: "Delivered",
    text: "Left with your neighbour at no. 12",
  },
]

/** Each `index` gives another key, and an earlier time than the index before it. */
export function createNotification(
  index: number,
  changes: Partial<PostedNotification> = {}
): PostedNotification {
  return {
    ...CONTENTS[index % CONTENTS.length],
    key: `notification-${index}`,
    groupKey: `group-${index}`,
    postTime: Date.now() - index * 7 * MINUTE_MS,
    appVisibility: "private",
    visibilityOverride: null,
    isGroupSummary: false,
    isOngoing: false,
    isSuppressed: false,
    ...changes,
  }
}

export function createNotifications(count: number): PostedNotification[] {
  return Array.from({ length: count }, (_, index) => createNotification(index))
}

function createSender(appName: string, color: string, iconPath: string): NotificationSender {
  return { appName, color, iconUri: createSvgUri("0 0 24 24", `<path d="${iconPath}"/>`) }
}
