import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { EventRow } from "@/components/intruder/EventRow"
import { LinkRow, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { formatDayAndTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

export const LatestSection = observer(function LatestSection() {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { latestEvent, eventCount, isLoaded } = useRootStore().intruder.intruderLogStore
  const navigation = useStackNavigation()
  const now = useCurrentTime("minute")

  return (
    <Section title={t("intruderStatus.latest")}>
      {latestEvent && (
        <EventRow
          event={latestEvent}
          title={formatDayAndTime(latestEvent.occurredAt, now, is24Hour)}
          onPress={() => navigation.navigate("IntruderEvent", { eventId: latestEvent.id })}
        />
      )}
      <LinkRow
        icon="listBullets"
        label={t("intruderStatus.allRecords")}
        value={isLoaded ? t("intruderStatus.recordCount", { count: eventCount }) : undefined}
        isBusy={!isLoaded}
        onPress={() => navigation.navigate("IntruderLog")}
      />
    </Section>
  )
})
