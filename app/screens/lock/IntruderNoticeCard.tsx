import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, ButtonRow, Text, useAnnouncement } from "@/components/base"
import { IntruderPhoto } from "@/components/intruder/IntruderPhoto"
import type { IntruderNotice } from "@/models/intruder/NoticeStore"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, maxFontScales, radius, spacing } from "@/theme"
import { formatDayAndTime } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

export const IntruderNoticeCard = observer(function IntruderNoticeCard({
  notice,
}: {
  notice: IntruderNotice
}) {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { intruderLogStore, noticeStore } = useRootStore().intruder
  const { unlockStore } = useRootStore().lock
  const styles = useStyles()
  const { isLandscape, isTall } = useContentSize()
  const now = useCurrentTime("minute")
  // The event is read from the log, because its photo can arrive while the notice is on screen.
  const event = intruderLogStore.findEvent(notice.latestEventId)
  const title = t("intruder.notice", { count: notice.attemptCount })
  useAnnouncement(title)

  function openRecord(): void {
    noticeStore.setRequestedEventId(notice.latestEventId)
    unlockStore.sendEvent({ type: "noticeOpened" })
  }

  return (
    <View style={[styles.card, !isLandscape && styles.portraitCard]}>
      <View style={styles.summary}>
        <IntruderPhoto
          path={event?.photoPaths.at(-1)}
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
              {t("intruder.noticeDetail", {
                time: formatDayAndTime(event.occurredAt, now, appearanceSettings.value.clock.h24),
                method: t(`intruder.method.${event.method}`),
              })}
            </Text>
          )}
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t("common.dismiss")}
          onPress={() => unlockStore.sendEvent({ type: "noticeDismissed" })}
        />
        <Button label={t("intruder.view")} onPress={openRecord} />
      </ButtonRow>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    margin: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  portraitCard: { marginTop: "auto" },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  photo: { width: 72, height: 88 },
  smallPhoto: { width: 56, height: 68 },
  texts: { flex: 1, gap: spacing.xxs },
}))
