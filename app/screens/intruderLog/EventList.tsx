import { isSameDay } from "date-fns/isSameDay"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { EmailStatusBadge } from "@/components/intruder/EmailStatusBadge"
import { EventRow } from "@/components/intruder/EventRow"
import { SectionedList } from "@/components/settings/SectionedList"
import { useRootStore } from "@/models/useRootStore"
import { formatDay, formatTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

type EventListProps = { onOpenEvent: (eventId: string) => void }

export const EventList = observer(function EventList({ onOpenEvent }: EventListProps) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { intruderLogStore } = useRootStore().intruder
  const now = useCurrentTime("minute")
  const { events } = intruderLogStore

  function renderEvent(event: IntruderEvent): ReactNode {
    return (
      <EventRow
        event={event}
        title={formatTime(event.occurredAt, is24Hour)}
        badge={<EmailStatusBadge alerts={event.alerts} isLabelled />}
        onPress={() => onOpenEvent(event.id)}
      />
    )
  }

  return (
    <SectionedList
      items={events}
      getKey={(event) => event.id}
      isSameSection={(event, neighbor) => isSameDay(event.occurredAt, neighbor.occurredAt)}
      getSectionTitle={(event) => formatDay(event.occurredAt, now)}
      renderRow={renderEvent}
      footnote={t("intruderLog.footnote")}
    />
  )
})
