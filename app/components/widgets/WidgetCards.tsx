import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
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
  const arrangement = arrangeCards(
    {
      hasMusic: session !== null,
      notificationCount: totalCount,
      hasNotificationText: widgetSettings.value.notificationMode === "text",
    },
    Math.floor(availableHeight / MIN_CARD_ROW_HEIGHT)
  )

  function renderCollapsedRow(): ReactNode {
    return (
      <View style={styles.row}>
        {session && (
          <MusicCard session={session} availableWidth={availableWidth - COLLAPSED_PILL_WIDTH} />
        )}
        <NotificationPill
          notifications={notifications.slice(0, 1)}
          countText={String(totalCount)}
        />
      </View>
    )
  }

  function renderStackedRows(cardCount: number): ReactNode {
    const count = totalCount - cardCount
    const countKey =
      cardCount > 0 ? "widgets.notifications.moreCount" : "widgets.notifications.newCount"
    const icons = selectIconNotifications(
      notifications.slice(cardCount),
      MAX_NOTIFICATION_ICON_COUNT
    )
    return (
      <>
        {session && (
          <View style={styles.row}>
            <MusicCard session={session} availableWidth={availableWidth} />
          </View>
        )}
        {notifications.slice(0, cardCount).map((notification) => (
          <View key={notification.key} style={styles.row}>
            <NotificationCard notification={notification} />
          </View>
        ))}
        {count > 0 && (
          <View style={[styles.row, styles.pillRow]}>
            <NotificationPill notifications={icons} countText={t(countKey, { count })} />
          </View>
        )}
      </>
    )
  }

  if (arrangement.kind === "hidden") return null
  const size = { width: Math.min(availableWidth, MAX_CARD_WIDTH), maxHeight: availableHeight }
  return (
    <WallpaperRegion name="cards" testID="lock-cards" style={size}>
      {arrangement.kind === "collapsed"
        ? renderCollapsedRow()
        : renderStackedRows(arrangement.notificationCardCount)}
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
