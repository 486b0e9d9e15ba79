import { type ReactNode, useEffect, useState } from "react"
import { useIsFocused } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { Banner, DeleteButton, Header, Screen, showToast } from "@/components/base"
import { MissingRecord } from "@/components/intruder/MissingRecord"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { formatDate } from "@/utils/formatDate"
import { logRejection } from "@/utils/logger"

import { AlertStatusBanner } from "./AlertStatusBanner"
import { DetailsSection } from "./DetailsSection"
import { DrawingsSection } from "./DrawingsSection"
import { PhotoSection } from "./PhotoSection"
import { ShareButton } from "./ShareButton"

export const IntruderEventScreen = observer(function IntruderEventScreen({
  navigation,
  route,
}: ScreenProps<"IntruderEvent">) {
  const { t } = useTranslation()
  const { intruderLogStore } = useRootStore().intruder
  const [deletedEventId, setDeletedEventId] = useState<string>()
  const isFocused = useIsFocused()
  const { eventId } = route.params
  const event = intruderLogStore.findEvent(eventId)
  const isDeleted = !event && deletedEventId === eventId

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack()
  }, [isDeleted, isFocused, navigation])

  async function deleteEvent(deletedEvent: IntruderEvent): Promise<void> {
    setDeletedEventId(deletedEvent.id)
    await intruderLogStore.deleteEvents([deletedEvent])
    showToast("success", t("intruderRecord.deleted"))
  }

  if (!event) {
    return <MissingRecord isClosing={isDeleted} onOpenLog={() => navigation.popTo("IntruderLog")} />
  }
  // View on a notice can change eventId. The key closes any sheet that was about the last event.
  return <EventRecord key={eventId} event={event} onDelete={() => deleteEvent(event)} />
})

type EventRecordProps = { event: IntruderEvent; onDelete: () => Promise<void> }

const EventRecord = observer(function EventRecord({ event, onDelete }: EventRecordProps) {
  const { t } = useTranslation()
  const { captureStore, intruderLogStore, wrongDrawingStore } = useRootStore().intruder
  const { id } = event
  const drawings = wrongDrawingStore.getDrawings(id)

  useEffect(() => {
    intruderLogStore.markOpened(id)
    void logRejection("Loading wrong drawings", wrongDrawingStore.loadDrawings(id))
  }, [intruderLogStore, wrongDrawingStore, id])

  const header = (
    <Header title={formatDate(event.occurredAt, "shortWithWeekday")}>
      <ShareButton event={event} />
      <DeleteButton
        label={t("intruderRecord.delete")}
        confirmTitle={t("intruderRecord.deleteTitle")}
        confirmMessage={t("intruderRecord.deleteMessage")}
        failureMessage={t("intruderRecord.deleteFailed")}
        onDelete={onDelete}
      />
    </Header>
  )

  const hasPhotos = event.photos.length > 0

  function renderPhotoStatus(): ReactNode {
    if (captureStore.isPhotoPending(id)) {
      return <Banner tone="primary" icon="camera" message={t("intruder.photoPending")} />
    }
    if (hasPhotos && event.photoFailure === null) return null
    return (
      <Banner
        tone="warning"
        icon="cameraSlash"
        title={t(hasPhotos ? "intruderRecord.photoMissing" : "intruder.noPhoto")}
        message={t(`intruder.photoFailure.${event.photoFailure ?? "unfinished"}`)}
      />
    )
  }

  return (
    <Screen
      leading={hasPhotos ? <PhotoSection event={event} /> : renderPhotoStatus()}
      header={header}
    >
      {event.attemptCounts.pinChange !== undefined && (
        <Banner
          tone="error"
          icon="key"
          title={t("intruderRecord.pinChangeTitle")}
          message={t("intruderRecord.pinChangeMessage")}
        />
      )}
      <AlertStatusBanner event={event} />
      {drawings.length > 0 && <DrawingsSection drawings={drawings} />}
      <DetailsSection event={event} />
      {hasPhotos && renderPhotoStatus()}
    </Screen>
  )
})
