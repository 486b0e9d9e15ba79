import { type ReactNode, useEffect } from "react"
import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/attempts/intruderEvent"
import { Banner, DeleteButton, Header, Screen, Text } from "@/components/base"
import { EmailStatusBadge } from "@/components/intruder/EmailStatusBadge"
import { IntruderPhoto, PHOTO_ASPECT_RATIO } from "@/components/intruder/IntruderPhoto"
import { Row, Section } from "@/components/settings"
import { useRootStore } from "@/models/helpers/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { radius, sizes, spacing } from "@/theme"
import { formatDay, formatTime } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { AlertStatusBanner } from "./AlertStatusBanner"

export const IntruderEventScreen = observer(function IntruderEventScreen({
  navigation,
  route,
}: ScreenProps<"IntruderEvent">) {
  const { t } = useTranslation()
  const { appearanceStore, intruderLogStore } = useRootStore()
  const { height } = useContentSize()
  const now = useCurrentTime("minute")
  const { eventId } = route.params
  const event = intruderLogStore.findEvent(eventId)

  useEffect(
    () => intruderLogStore.updateEvent(eventId, () => ({ seen: true })),
    [intruderLogStore, eventId]
  )

  async function deleteEvent(deletedEvent: IntruderEvent): Promise<void> {
    await intruderLogStore.deleteEvents([deletedEvent])
    if (navigation.isFocused()) navigation.goBack()
  }

  function renderPhoto(path: string): ReactNode {
    const maxWidth = (height - sizes.row - spacing.md) * PHOTO_ASPECT_RATIO
    return (
      <IntruderPhoto
        key={path}
        path={path}
        resizeMode="contain"
        style={[styles.photo, { maxWidth }]}
      />
    )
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

  const [firstPhoto, ...laterPhotos] = event.photoPaths.map(renderPhoto)
  const photoFailure = (event.photoFailure !== null || !firstPhoto) && (
    <Banner
      tone="warning"
      icon="cameraSlash"
      title={t(firstPhoto ? "intruderLog.photoMissing" : "intruder.noPhoto")}
      message={t(`intruder.photoFailure.${event.photoFailure ?? "cameraError"}`)}
    />
  )

  return (
    <Screen leading={firstPhoto ?? photoFailure} header={header}>
      <AlertStatusBanner event={event} />
      <Section>
        <Row icon="clock" label={t("intruderLog.time")}>
          <Text color="textSecondary">
            {formatTime(event.occurredAt, appearanceStore.clock.h24)}
          </Text>
        </Row>
        <Row icon="key" label={t("intruderLog.method")}>
          <Text color="textSecondary">{t(`intruder.method.${event.method}`)}</Text>
        </Row>
        <Row icon="xCircle" label={t("intruderLog.attempts")}>
          <Text color="textSecondary">{event.attempts}</Text>
        </Row>
        <Row icon="envelopeSimple" label={t("intruderLog.email")}>
          <EmailStatusBadge alerts={event.alerts} />
        </Row>
      </Section>
      {laterPhotos}
      {firstPhoto && photoFailure}
    </Screen>
  )
})

const styles = StyleSheet.create({
  photo: {
    alignSelf: "center",
    width: "100%",
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radius.hero,
  },
})
