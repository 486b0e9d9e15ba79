import { ScrollView, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Notice } from "@core/intruder/notice"
import { Button, ButtonRow } from "@/components/base"
import type { RequestedRoute } from "@/models/lock/UnlockStore"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { IntruderSummary } from "./IntruderSummary"
import { RerecordRow, RerecordSummary } from "./RerecordOffer"

/** The card after an authentication: intruder events, the offer to record a gesture again, or both. */
export const NoticeCard = observer(function NoticeCard() {
  const { t } = useTranslation()
  const { notice } = useRootStore().intruder.noticeStore
  const { gestureStore, unlockStore } = useRootStore().lock
  const { noticeItems, openNoticeRoute } = unlockStore

  function dismissNotice(): void {
    unlockStore.sendEvent({ type: "noticeDismissed" })
  }

  function acceptOffer(): void {
    openNoticeRoute(getRerecordRoute(gestureStore.gestures))
  }

  if (notice && noticeItems.includes("intruder")) {
    const buttons = (
      <ButtonRow>
        <Button variant="outlined" label={t("common.dismiss")} onPress={dismissNotice} />
        <Button
          label={t("intruder.view")}
          onPress={() => openNoticeRoute(getIntruderRoute(notice))}
        />
      </ButtonRow>
    )
    return (
      <Card buttons={buttons}>
        <IntruderSummary notice={notice} />
        {noticeItems.includes("rerecordOffer") && <RerecordRow onPress={acceptOffer} />}
      </Card>
    )
  }

  const buttons = (
    <ButtonRow>
      <Button variant="outlined" label={t("common.notNow")} onPress={dismissNotice} />
      <Button label={t("lock.rerecord.action")} onPress={acceptOffer} />
    </ButtonRow>
  )
  return (
    <Card buttons={buttons}>
      <RerecordSummary />
    </Card>
  )
})

function Card({ buttons, children }: { buttons: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { isLandscape } = useContentSize()
  return (
    <View style={[styles.card, isLandscape ? styles.landscapeCard : styles.portraitCard]}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {buttons}
    </View>
  )
}

function getIntruderRoute({ eventCount, latestEventId }: Notice): RequestedRoute {
  if (eventCount > 1) return { name: "IntruderLog" }
  return { name: "IntruderEvent", params: { eventId: latestEventId } }
}

function getRerecordRoute(gestures: { id: string }[]): RequestedRoute {
  if (gestures.length !== 1) return { name: "GestureManager" }
  return { name: "GestureRecorder", params: { gestureId: gestures[0].id } }
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  portraitCard: { gap: spacing.sm, marginTop: "auto", marginBottom: spacing.xs },
  landscapeCard: { gap: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.xs },
}))
