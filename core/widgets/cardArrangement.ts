import { MAX_NOTIFICATION_CARD_COUNT } from "./notifications"

export type CardContent = {
  hasMusic: boolean
  notificationCount: number
  hasNotificationText: boolean
}

/**
 * "stacked" has a row for the music, one for each of the newest `notificationCardCount`
 * notifications, and one for the icons of any others. In "collapsed", music and icons share a row.
 */
export type CardArrangement =
  { kind: "hidden" } | { kind: "collapsed" } | { kind: "stacked"; notificationCardCount: number }

/** Returns the arrangement that shows the most of `content` in `rowCount` rows. */
export function arrangeCards(content: CardContent, rowCount: number): CardArrangement {
  const { hasMusic, notificationCount, hasNotificationText } = content
  if (rowCount < 1 || (!hasMusic && notificationCount === 0)) return { kind: "hidden" }

  const notificationRowCount = hasMusic ? rowCount - 1 : rowCount
  if (notificationCount > 0 && notificationRowCount === 0) return { kind: "collapsed" }
  if (!hasNotificationText) return { kind: "stacked", notificationCardCount: 0 }

  const cardRowCount =
    notificationCount > notificationRowCount ? notificationRowCount - 1 : notificationCount
  return {
    kind: "stacked",
    notificationCardCount: Math.min(cardRowCount, MAX_NOTIFICATION_CARD_COUNT),
  }
}
