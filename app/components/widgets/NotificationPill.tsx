import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import type { LockNotification } from "@/models/widgets/NotificationStore"
import { maxFontScales, sizes, spacing } from "@/theme"

import { Text } from "../base"
import { useCardStyles } from "./cardStyles"
import { NotificationButton } from "./NotificationButton"

type NotificationPillProps = { notifications: LockNotification[]; countText: string }

/** The icon of each of `notifications`. The count is part of the last one's button. */
export function NotificationPill({ notifications, countText }: NotificationPillProps): ReactNode {
  const cardStyles = useCardStyles()
  const lastNotification = notifications.at(-1)
  return (
    <View style={cardStyles.pill}>
      {notifications.slice(0, -1).map((notification) => (
        <NotificationButton
          key={notification.key}
          notification={notification}
          style={styles.button}
        />
      ))}
      {lastNotification && (
        <NotificationButton
          key={lastNotification.key}
          notification={lastNotification}
          accessibilityHint={countText}
          style={[styles.button, styles.countButton]}
        >
          <Text
            variant="secondary"
            weight="semiBold"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.small}
            style={styles.count}
          >
            {countText}
          </Text>
        </NotificationButton>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: 2,
  },
  countButton: { flexShrink: 1 },
  count: { flexShrink: 1, marginLeft: spacing.xxs, marginRight: spacing.sm },
})
