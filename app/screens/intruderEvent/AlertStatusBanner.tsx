import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { computeSendDelayMs, findWorstAlert, type MailAlert } from "@core/mail/mailAlert"
import { getMailFix } from "@core/mail/mailFailure"
import { Banner, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useServices } from "@/services/useServices"
import { formatTime } from "@/utils/formatDate"
import { useAsyncAction } from "@/utils/useAsyncAction"

/** Says why the event's e-mail has not been sent, and what happens next. */
export const AlertStatusBanner = observer(function AlertStatusBanner({
  event,
}: {
  event: IntruderEvent
}) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { appearanceSettings } = useRootStore().appearance
  const { intruderSettings, mailQueueStore } = useRootStore().intruder
  const navigation = useStackNavigation()
  const { emailEnabled } = intruderSettings.value
  const alert = findWorstAlert(event.alerts)

  const [sendNow] = useAsyncAction(async () => {
    intruderSettings.updateValue({ emailEnabled: true })
    await mailQueueStore.sendEventAlerts(event.id)
    if (mailQueueStore.isOffline) showToast("error", t("mail.failure.offline"))
  })

  function describeWait(queuedAlert: MailAlert): string {
    if (!emailEnabled) return t("mail.waitingForSwitch")
    const now = clock.getInstant()
    const delayMs = computeSendDelayMs(queuedAlert, now)
    if (delayMs === 0 && mailQueueStore.isOffline) return t("mail.waitingForNetwork")
    return t("mail.nextAttempt", {
      reason: describeFailure(queuedAlert),
      time: formatTime(now.epochMs + delayMs, appearanceSettings.value.clock.h24),
    })
  }

  function describeFailure({ lastFailure }: MailAlert): string {
    return t(`mail.failure.${lastFailure ?? "unknown"}`)
  }

  if (!alert || alert.status === "sent") return null

  const fixAction = {
    label: t("mail.fix.editAccount"),
    onPress: () => navigation.navigate("MailAccount"),
  }
  const sendAction = {
    label: t(emailEnabled ? "mail.sendNow" : "mail.enableAndSend"),
    onPress: sendNow,
  }
  const isAccountFault = alert.lastFailure && getMailFix(alert.lastFailure) === "editAccount"
  const actions = isAccountFault ? [fixAction, sendAction] : [sendAction]

  if (alert.status === "failed") {
    const message = describeFailure(alert)
    return <Banner tone="error" title={t("mail.failedTitle")} message={message} actions={actions} />
  }
  // The record's badge says "Sending…".
  if (event.alerts.some(mailQueueStore.isSending)) return null
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t("mail.queuedTitle")}
      message={describeWait(alert)}
      actions={actions}
    />
  )
})
