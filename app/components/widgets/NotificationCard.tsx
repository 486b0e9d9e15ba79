import { StyleSheet } from "react-native"
import { isSameDay } from "date-fns/isSameDay"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import type { LockNotification } from "@/models/widgets/NotificationStore"
import { spacing } from "@/theme"
import { formatDate, formatTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { useCardStyles } from "./cardStyles"
import { CardTexts } from "./CardTexts"
import { NotificationButton } from "./NotificationButton"

export const NotificationCard = observer(function NotificationCard({
  notification,
}: {
  notification: LockNotification
}) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const cardStyles = useCardStyles()
  const now = useCurrentTime("minute")
  const { postTime, sender, title, text } = notification
  const hasText = title !== "" || text !== ""

  return (
    <NotificationButton notification={notification} style={[cardStyles.card, styles.card]}>
      <CardTexts
        title={title || sender?.appName || t("widgets.notifications.unknownApp")}
        subtitle={hasText ? text : t("widgets.notifications.hiddenText")}
        caption={
          isSameDay(postTime, now) ? formatTime(postTime, is24Hour) : formatDate(postTime, "short")
        }
      />
    </NotificationButton>
  )
})

const styles = StyleSheet.create({
  // These align the icon and the texts with those of the music card.
  card: { gap: 10, paddingLeft: 10, paddingRight: spacing.md },
})
