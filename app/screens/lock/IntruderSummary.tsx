import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import type { Notice } from "@core/intruder/notice"
import { IntruderPhoto } from "@/components/intruder/IntruderPhoto"
import { useRootStore } from "@/models/useRootStore"
import { describeHeadline } from "@/utils/describeEvent"
import { formatDayAndTime } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { NoticeHeader } from "./NoticeHeader"
import { ThatWasMeButton } from "./ThatWasMeButton"

export const IntruderSummary = observer(function IntruderSummary({ notice }: { notice: Notice }) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const { captureStore, intruderLogStore } = useRootStore().intruder
  const { unlockStore } = useRootStore().lock
  const { isTall } = useContentSize()
  const now = useCurrentTime("minute")
  // The event is read from the log, because its photo can arrive while the notice is on screen.
  const event = intruderLogStore.findEvent(notice.latestEventId)

  function describeTime({ occurredAt }: IntruderEvent): string {
    const time = formatDayAndTime(occurredAt, now, is24Hour)
    const count = notice.eventCount
    return count > 1 ? t("intruder.noticeRecords", { count, time }) : time
  }

  const photo = (
    <IntruderPhoto
      path={event?.photos.at(0)?.path}
      isPending={captureStore.isPhotoPending(notice.latestEventId)}
      style={isTall ? styles.photo : styles.smallPhoto}
    />
  )

  return (
    <>
      <NoticeHeader
        picture={photo}
        title={describeHeadline(notice.attemptCounts)}
        detail={event && describeTime(event)}
      />
      {event && notice.ownerDeadline && (
        <ThatWasMeButton
          event={event}
          deadline={notice.ownerDeadline}
          onDeleted={() => unlockStore.sendEvent({ type: "intruderEventDeleted" })}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({
  photo: { width: 72, height: 88 },
  smallPhoto: { width: 56, height: 68 },
})
