import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { arrangeCards } from "@core/widgets/cardArrangement"
import { MAX_NOTIFICATION_ICON_COUNT, selectIconNotifications } from "@core/widgets/notifications"
import { useRootStore } from "@/models/useRootStore"
import { sizes } from "@/theme"

import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { MusicCard } from "./MusicCard"
import { NotificationCard } from "./NotificationCard"
import { NotificationPill } from "./NotificationPill"

const CARD_GAP = 8
const CARD_HEIGHT = 64
const MAX_CARD_WIDTH = 440
/** In a narrower row, a notification beside a count, or a word beside the icons, is truncated. */
const MIN_TEXT_ROW_WIDTH = 300
/** What the music card leaves for an icon and a count in a collapsed row. */
const COLLAPSED_PILL_WIDTH = 88

/** A card at its smallest, with the gap above it. */
export const MIN_CARD_ROW_HEIGHT = sizes.touchTarget + CARD_GAP

type WidgetCardsProps = { availableWidth: number; availableHeight: number }

/** Music and notifications, in as much detail as fits. */
export const WidgetCards = observer(function WidgetCards({
  availableWidth,
  availableHeight,
}: WidgetCardsProps) {
  const { t } = useTranslation()
  const { musicStore, notificationStore, widgetSettings } = useRootStore().widgets
  const { session } = musicStore
  const { notifications, totalCount } = notificationStore.summary
  const hasTextWidth = availableWidth >= MIN_TEXT_ROW_WIDTH
  const arrangement = arrangeCards(
    {
      hasMusic: session !== null,
      notificationCount: totalCount,
      hasNotificationText: widgetSettings.value.notificationMode === "text" && hasTextWidth,
    },
    Math.floor(availableHeight / MIN_CARD_ROW_HEIGHT)
  )
  if (arrangement.kind === "hidden") return null

  const cardCount = arrangement.notificationCardCount
  const otherCount = totalCount - cardCount
  const icons = selectIconNotifications(notifications.slice(cardCount), MAX_NOTIFICATION_ICON_COUNT)
  const countKind = cardCount > 0 ? "more" : "new"
  const countText = t(`widgets.notifications.${countKind}Count`, { count: otherCount })
  const shortCountText = t(`widgets.notifications.shortCount.${countKind}`, { count: otherCount })
  const collapsedPill = arrangement.kind === "collapsed" && (
    <NotificationPill notifications={icons.slice(0, 1)} countText={shortCountText} />
  )
  const isPillBesideMusic = arrangement.kind === "collapsed" && cardCount === 0
  const size = { width: Math.min(availableWidth, MAX_CARD_WIDTH), maxHeight: availableHeight }

  return (
    <WallpaperRegion name="cards" testID="lock-cards" style={size}>
      {session && (
        <View style={styles.row}>
          <MusicCard
            session={session}
            availableWidth={size.width - (isPillBesideMusic ? COLLAPSED_PILL_WIDTH : 0)}
          />
          {isPillBesideMusic && collapsedPill}
        </View>
      )}
      {notifications.slice(0, cardCount).map((notification, index) => (
        <View key={notification.key} style={styles.row}>
          <NotificationCard notification={notification} />
          {index === cardCount - 1 && collapsedPill}
        </View>
      ))}
      {arrangement.kind === "stacked" && otherCount > 0 && (
        <View style={[styles.row, styles.pillRow]}>
          <NotificationPill
            notifications={icons}
            countText={hasTextWidth ? countText : shortCountText}
          />
        </View>
      )}
    </WallpaperRegion>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexShrink: 1,
    justifyContent: "center",
    gap: CARD_GAP,
    height: CARD_HEIGHT,
    minHeight: sizes.touchTarget,
    marginTop: CARD_GAP,
  },
  pillRow: { flexShrink: 0, height: sizes.touchTarget },
})
