import { ScrollView, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import type { Notice } from "@core/intruder/notice"
import { Button, ButtonRow, Text, useAnnouncement } from "@/components/base"
import { IntruderPhoto } from "@/components/intruder/IntruderPhoto"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, maxFontScales, radius, spacing } from "@/theme"
import { describeHeadline } from "@/utils/describeEvent"
import { formatDayAndTime } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { ThatWasMeButton } from "./ThatWasMeButton"

export const IntruderNoticeCard = observer(function IntruderNoticeCard({
  notice,
}: {
  notice: Notice
}) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { captureStore, intruderLogStore, noticeStore } = useRootStore().intruder
  const { unlockStore } = useRootStore().lock
  const styles = useStyles()
  const { isLandscape, isTall } = useContentSize()
  const now = useCurrentTime("minute")
  // The event is read from the log, because its photo can arrive while the notice is on screen.
  const event = intruderLogStore.findEvent(notice.latestEventId)
  const title = describeHeadline(notice.attemptCounts)
  useAnnouncement(title)

  function openNotice(): void {
    noticeStore.setOpenedNotice(notice)
    unlockStore.sendEvent({ type: "noticeOpened" })
  }

  function dismissNotice(): void {
    unlockStore.sendEvent({ type: "noticeDismissed" })
  }

  function describeTime({ occurredAt }: IntruderEvent): string {
    const time = formatDayAndTime(occurredAt, now, is24Hour)
    const count = notice.eventCount
    return count > 1 ? t("intruder.noticeRecords", { count, time }) : time
  }

  return (
    <View style={[styles.card, !isLandscape && styles.portraitCard]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IntruderPhoto
            path={event?.photos.at(0)?.path}
            isPending={captureStore.isPhotoPending(notice.latestEventId)}
            style={isTall ? styles.photo : styles.smallPhoto}
          />
          <View style={styles.texts}>
            <Text weight="semiBold" maxFontSizeMultiplier={maxFontScales.small}>
              {title}
            </Text>
            {event && (
              <Text
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={maxFontScales.small}
              >
                {describeTime(event)}
              </Text>
            )}
          </View>
        </View>
        {event && notice.ownerDeadline && (
          <ThatWasMeButton
            event={event}
            deadline={notice.ownerDeadline}
            onDeleted={dismissNotice}
          />
        )}
      </ScrollView>
      <ButtonRow>
        <Button variant="outlined" label={t("common.dismiss")} onPress={dismissNotice} />
        <Button label={t("intruder.view")} onPress={openNotice} />
      </ButtonRow>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  portraitCard: { marginTop: "auto" },
  content: { gap: spacing.sm },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  photo: { width: 72, height: 88 },
  smallPhoto: { width: 56, height: 68 },
  texts: { flex: 1, gap: spacing.xxs },
}))
