import { MAX_NOTIFICATION_CARD_COUNT } from "./notifications"

export type CardContent = {
  hasMusic: boolean
  notificationCount: number
  hasNotificationText: boolean
}

/**
 * "stacked" has a row for the music, one for each of the newest `notificationCardCount`
 * notifications, and one for the icons of any others. "collapsed" has no row left for those icons, so
 * a count shares the last row.
 */
export type CardArrangement =
  { kind: "hidden" } | { kind: "stacked" | "collapsed"; notificationCardCount: number }

/** Returns the arrangement that shows the most of `content` in `rowCount` rows. */
export function arrangeCards(content: CardContent, rowCount: number): CardArrangement {
  const { hasMusic, notificationCount, hasNotificationText } = content
  if (rowCount < 1 || (!hasMusic && notificationCount === 0)) return { kind: "hidden" }

  const notificationRowCount = hasMusic ? rowCount - 1 : rowCount
  const maxCardCount = hasNotificationText ? MAX_NOTIFICATION_CARD_COUNT : 0
  const notificationCardCount = Math.min(notificationCount, notificationRowCount, maxCardCount)
  const isCollapsed =
    notificationCount > notificationCardCount && notificationRowCount === notificationCardCount
  return { kind: isCollapsed ? "collapsed" : "stacked", notificationCardCount }
}
