import { View } from "react-native"
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import { isSameDay } from "date-fns/isSameDay"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { Text } from "@/components/base"
import { EmailStatusBadge } from "@/components/intruder/EmailStatusBadge"
import { EventRow } from "@/components/intruder/EventRow"
import { Divider, SectionTitle } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, spacing } from "@/theme"
import { formatDay, formatTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

type EventListProps = { onOpenEvent: (eventId: string) => void }

/** Each row finds the day boundaries from its neighbors, so a long log needs no grouping pass. */
export const EventList = observer(function EventList({ onOpenEvent }: EventListProps) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { intruderLogStore } = useRootStore().intruder
  const styles = useStyles()
  const now = useCurrentTime("minute")
  const { events } = intruderLogStore

  function renderEvent({ item: event, index }: ListRenderItemInfo<IntruderEvent>): ReactElement {
    const isFirstOfDay = !isOnSameDay(event, events[index - 1])
    const isLastOfDay = !isOnSameDay(event, events[index + 1])
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionTitle title={formatDay(event.occurredAt, now)} />}
        <View
          style={[styles.card, isFirstOfDay && styles.firstCard, isLastOfDay && styles.lastCard]}
        >
          {!isFirstOfDay && <Divider />}
          <EventRow
            event={event}
            title={formatTime(event.occurredAt, is24Hour)}
            badge={<EmailStatusBadge alerts={event.alerts} isLabelled />}
            onPress={() => onOpenEvent(event.id)}
          />
        </View>
      </View>
    )
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={renderEvent}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Text variant="secondary" color="textSecondary" isCentered style={styles.footnote}>
            {t("intruderLog.footnote")}
          </Text>
        }
      />
    </View>
  )
})

function isOnSameDay(event: IntruderEvent, neighbor: IntruderEvent | undefined): boolean {
  return neighbor !== undefined && isSameDay(event.occurredAt, neighbor.occurredAt)
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  item: { gap: spacing.xs },
  card: { overflow: "hidden", backgroundColor: colors.card },
  firstCard: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCard: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  footnote: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}))
