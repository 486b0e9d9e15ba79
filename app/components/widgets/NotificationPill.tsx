import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import type { LockNotification } from "@/models/widgets/NotificationStore"
import { maxFontScales, sizes, spacing } from "@/theme"

import { Text } from "../base"
import { useCardStyles } from "./cardStyles"
import { NotificationButton } from "./NotificationButton"

type NotificationPillProps = { notifications: LockNotification[]; countText: string }

/** The icon of each of `notifications`, and a count. */
export function NotificationPill({ notifications, countText }: NotificationPillProps): ReactNode {
  const cardStyles = useCardStyles()
  return (
    <View style={cardStyles.pill}>
      {notifications.map((notification) => (
        <NotificationButton
          key={notification.key}
          notification={notification}
          style={styles.button}
        />
      ))}
      <Text
        variant="secondary"
        weight="semiBold"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.small}
        style={styles.count}
      >
        {countText}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  count: { flexShrink: 1, marginLeft: spacing.xxs, marginRight: spacing.sm },
})
