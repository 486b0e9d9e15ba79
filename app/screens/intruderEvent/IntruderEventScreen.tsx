import { useEffect } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { Banner, DeleteButton, Header, Screen } from "@/components/base"
import { EmailStatusBadge } from "@/components/intruder/EmailStatusBadge"
import { Row, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { formatDay, formatTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { AlertStatusBanner } from "./AlertStatusBanner"
import { PhotoViewer } from "./PhotoViewer"

export const IntruderEventScreen = observer(function IntruderEventScreen({
  navigation,
  route,
}: ScreenProps<"IntruderEvent">) {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { intruderLogStore } = useRootStore().intruder
  const now = useCurrentTime("minute")
  const { eventId } = route.params
  const event = intruderLogStore.findEvent(eventId)

  useEffect(() => {
    const openedEvent = intruderLogStore.findEvent(eventId)
    if (openedEvent && !openedEvent.seen) intruderLogStore.markEventsSeen([openedEvent])
  }, [intruderLogStore, eventId])

  async function deleteEvent(deletedEvent: IntruderEvent): Promise<void> {
    await intruderLogStore.deleteEvents([deletedEvent])
    if (navigation.isFocused()) navigation.goBack()
  }

  // A deleted event is absent while its screen animates out.
  if (!event) return null

  const header = (
    <Header title={formatDay(event.occurredAt, now)}>
      <DeleteButton
        label={t("intruderLog.deleteOne")}
        confirmTitle={t("intruderLog.deleteOneTitle")}
        confirmMessage={t("intruderLog.deleteOneMessage")}
        failureMessage={t("intruderLog.deleteFailed")}
        onDelete={() => deleteEvent(event)}
      />
    </Header>
  )

  const hasPhotos = event.photoPaths.length > 0
  const photoFailure = (event.photoFailure !== null || !hasPhotos) && (
    <Banner
      tone="warning"
      icon="cameraSlash"
      title={t(hasPhotos ? "intruderLog.photoMissing" : "intruder.noPhoto")}
      message={t(`intruder.photoFailure.${event.photoFailure ?? "unfinished"}`)}
    />
  )

  return (
    <Screen
      leading={hasPhotos ? <PhotoViewer key={eventId} paths={event.photoPaths} /> : photoFailure}
      header={header}
    >
      <AlertStatusBanner event={event} />
      <Section>
        <Row
          icon="clock"
          label={t("intruderLog.time")}
          value={formatTime(event.occurredAt, appearanceSettings.value.clock.h24)}
        />
        <Row
          icon="key"
          label={t("intruderLog.method")}
          value={t(`intruder.method.${event.method}`)}
        />
        <Row icon="xCircle" label={t("intruderLog.attempts")} value={String(event.attempts)} />
        <Row icon="envelopeSimple" label={t("intruderLog.email")}>
          <EmailStatusBadge alerts={event.alerts} />
        </Row>
      </Section>

      {hasPhotos && photoFailure}
    </Screen>
  )
})
