import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { listMethods, sumAttempts } from "@core/intruder/attemptCounts"
import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { createMapUrl, type EventLocation, formatCoordinates } from "@core/intruder/location"
import { ExternalLink, Text } from "@/components/base"
import { EmailStatusBadge } from "@/components/intruder/EmailStatusBadge"
import { Row, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { describeAttempts, formatDistance } from "@/utils/describeEvent"
import { formatDate, formatTime } from "@/utils/formatDate"

export const DetailsSection = observer(function DetailsSection({
  event,
}: {
  event: IntruderEvent
}) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { attemptCounts, location, occurredAt } = event
  return (
    <Section>
      <Row
        icon="clock"
        label={t("intruderRecord.time")}
        description={formatDate(occurredAt, "longWithYear")}
        value={formatTime(occurredAt, is24Hour)}
      />
      <Row
        icon="xCircle"
        label={t("intruderRecord.attempts")}
        description={describeAttempts(attemptCounts)}
      >
        {listMethods(attemptCounts).length > 1 && (
          <Text variant="secondary" color="textSecondary">
            {sumAttempts(attemptCounts)}
          </Text>
        )}
      </Row>
      {location && <LocationRow location={location} />}
      <Row
        icon="envelopeSimple"
        label={t("intruderRecord.email")}
        accessory={<EmailStatusBadge alerts={event.alerts} />}
      />
    </Section>
  )
})

function LocationRow({ location }: { location: EventLocation }): ReactNode {
  const { t } = useTranslation()
  const label = t("intruderRecord.location")
  if (location.kind === "missing") {
    const reason = t(`intruder.locationFailure.${location.reason}`)
    return <Row icon="mapPin" label={label} description={reason} />
  }
  const position = t("intruderRecord.position", {
    coordinates: formatCoordinates(location),
    distance: formatDistance(location.accuracyM),
  })
  const mapLink = <ExternalLink label={t("intruderRecord.openMap")} url={createMapUrl(location)} />
  return <Row icon="mapPin" label={label} description={position} accessory={mapLink} />
}
