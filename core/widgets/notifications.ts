export const NOTIFICATION_MODES = ["off", "icons", "text"] as const
export type NotificationMode = (typeof NOTIFICATION_MODES)[number]

export const MAX_NOTIFICATION_CARD_COUNT = 3
export const MAX_NOTIFICATION_ICON_COUNT = 3

export type Visibility = "public" | "private" | "secret"

/** A notification as Android reports it, before any filter. */
export type PostedNotification = {
  key: string
  packageName: string
  groupKey: string
  /** In epoch milliseconds. */
  postTime: number
  title: string
  text: string
  /** Set by the app. "private" is Android's default, so it says nothing about the content. */
  appVisibility: Visibility
  /** Set for the app or its channel by the owner or a work policy. */
  visibilityOverride: Visibility | null
  isGroupSummary: boolean
  /** It reports a running task, such as a download or a player, and not something new. */
  isOngoing: boolean
  /** Android hides it: it is minimised, its app is paused, or Do Not Disturb suppresses it. */
  isSuppressed: boolean
}

/** What the lock screen may show of a notification. Withheld texts are empty. */
export type VisibleNotification = Pick<
  PostedNotification,
  "key" | "packageName" | "postTime" | "title" | "text"
>

/** Returns the notifications that the lock screen may show in `mode`, newest first. */
export function selectVisibleNotifications(
  notifications: PostedNotification[],
  mode: NotificationMode
): VisibleNotification[] {
  if (mode === "off") return []
  return removeRedundantSummaries(notifications)
    .filter((notification) => !isSecret(notification))
    .filter(({ isOngoing, isSuppressed }) => !isOngoing && !isSuppressed)
    .sort((first, second) => second.postTime - first.postTime)
    .map((notification) => redactNotification(notification, mode))
}

/** Returns the first notification of each app, for at most `maxCount` apps. */
export function selectIconNotifications<T extends VisibleNotification>(
  notifications: T[],
  maxCount: number
): T[] {
  const firstByPackage = new Map<string, T>()
  for (const notification of notifications) {
    if (firstByPackage.size === maxCount) break
    if (!firstByPackage.has(notification.packageName)) {
      firstByPackage.set(notification.packageName, notification)
    }
  }
  return [...firstByPackage.values()]
}

/** Returns the few `notifications` that get a card or an icon in at least one arrangement. */
export function selectDisplayCandidates(
  notifications: VisibleNotification[]
): VisibleNotification[] {
  const olderNotifications = notifications.slice(MAX_NOTIFICATION_CARD_COUNT)
  return [
    ...notifications.slice(0, MAX_NOTIFICATION_CARD_COUNT),
    ...selectIconNotifications(olderNotifications, MAX_NOTIFICATION_ICON_COUNT),
  ]
}

/** A summary repeats the members of its group, the secret ones included. */
function removeRedundantSummaries(notifications: PostedNotification[]): PostedNotification[] {
  const members = notifications.filter(({ isGroupSummary }) => !isGroupSummary)
  const memberGroupKeys = new Set(members.map(({ groupKey }) => groupKey))
  return notifications.filter(
    ({ isGroupSummary, groupKey }) => !isGroupSummary || !memberGroupKeys.has(groupKey)
  )
}

function isSecret({ appVisibility, visibilityOverride }: PostedNotification): boolean {
  return appVisibility === "secret" || visibilityOverride === "secret"
}

function redactNotification(
  { key, packageName, postTime, title, text, visibilityOverride }: PostedNotification,
  mode: NotificationMode
): VisibleNotification {
  const canShowText = mode === "text" && visibilityOverride !== "private"
  return canShowText
    ? { key, packageName, postTime, title, text }
    : { key, packageName, postTime, title: "", text: "" }
}
