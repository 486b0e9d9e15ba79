import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { findWorstAlert } from "@core/mail/mailAlert"
import { Banner } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { formatTime } from "@/utils/formatDate"

/** Says why the event's e-mail has not been sent, and what happens next. */
export const AlertStatusBanner = observer(function AlertStatusBanner({
  event,
}: {
  event: IntruderEvent
}) {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { intruderSettings, mailQueueStore } = useRootStore().intruder
  const navigation = useStackNavigation()
  const alert = findWorstAlert(event.alerts)
  if (!alert || alert.status === "sent") return null

  const reason = t(`mail.failure.${alert.lastFailure ?? "unknown"}`)
  if (alert.status === "failed") {
    return (
      <Banner
        tone="error"
        title={t("mail.failedTitle")}
        message={reason}
        actions={[
          { label: t("mail.editAccount"), onPress: () => navigation.navigate("MailAccount") },
          {
            label: t("mail.sendAgain"),
            onPress: () => mailQueueStore.requeueFailedAlerts(event.id),
          },
        ]}
      />
    )
  }

  const time = formatTime(alert.dueAt, appearanceSettings.value.clock.h24)
  const nextStep = alert.lastFailure
    ? t("mail.nextTry", { reason, time })
    : t("mail.waitingForNetwork")
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t("mail.queuedTitle")}
      message={intruderSettings.value.emailEnabled ? nextStep : t("mail.waitingForSwitch")}
    />
  )
})
