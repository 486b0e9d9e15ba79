import { type ReactNode, useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { computeSendDelayMs, findWorstAlert, type MailAlert } from "@core/mail/mailAlert"
import { getMailFix } from "@core/mail/mailFailure"
import { Banner, hideErrorToast, showToast } from "@/components/base"
import { RecipientSheet } from "@/components/intruder/RecipientSheet"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useServices } from "@/services/useServices"
import { formatTime } from "@/utils/formatDate"
import { useAsyncAction } from "@/utils/useAsyncAction"

type BannerAction = { label: string; onPress: () => void }

/** Says why the event's e-mail has not been sent, and what happens next. */
export const AlertStatusBanner = observer(function AlertStatusBanner({
  event,
}: {
  event: IntruderEvent
}) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { is24Hour } = useRootStore().localeStore
  const { intruderSettings, mailQueueStore } = useRootStore().intruder
  const navigation = useStackNavigation()
  const [isRecipientOpen, setIsRecipientOpen] = useState(false)
  const { emailEnabled } = intruderSettings.value
  const alert = findWorstAlert(event.alerts)

  const [sendNow] = useAsyncAction(async () => {
    hideErrorToast()
    intruderSettings.updateValue({ emailEnabled: true })
    const problem = await mailQueueStore.sendEventAlerts(event.id)
    const isResolved = problem === "offline" ? isOnline : areAlertsSent
    if (problem) showToast("error", t(`mail.failure.${problem}`), isResolved)
  })

  function isOnline(): boolean {
    return mailQueueStore.networkProblem !== "offline"
  }

  function areAlertsSent(): boolean {
    return !mailQueueStore.unsentItems.some(({ eventId }) => eventId === event.id)
  }

  function describeWait(queuedAlert: MailAlert): string {
    if (!emailEnabled) return t("mail.waitingForSwitch")
    const now = clock.getInstant()
    const delayMs = computeSendDelayMs(queuedAlert, now)
    const { networkProblem } = mailQueueStore
    if (delayMs === 0 && networkProblem === "offline") return t("mail.waitingForNetwork")
    if (delayMs === 0 && networkProblem === "noInternet") return t("mail.waitingForInternet")
    return t("mail.nextAttempt", {
      reason: describeFailure(queuedAlert),
      time: formatTime(now.epochMs + delayMs, is24Hour),
    })
  }

  function describeFailure({ lastFailure }: MailAlert): string {
    return t(`mail.failure.${lastFailure ?? "unknown"}`)
  }

  function listActions({ lastFailure }: MailAlert): BannerAction[] {
    const sendAction = {
      label: t(emailEnabled ? "mail.sendNow" : "mail.enableAndSend"),
      onPress: sendNow,
    }
    const fix = lastFailure && getMailFix(lastFailure)
    if (fix === null || fix === "sendTest") return [sendAction]
    const fixHandlers = {
      editAccount: (): void => navigation.navigate("MailAccount"),
      editRecipient: (): void => setIsRecipientOpen(true),
    }
    return [{ label: t(`mail.fix.${fix}`), onPress: fixHandlers[fix] }, sendAction]
  }

  function renderBanner(): ReactNode {
    if (!alert || alert.status === "sent") return null
    const actions = listActions(alert)
    if (alert.status === "failed") {
      const message = describeFailure(alert)
      return (
        <Banner tone="error" title={t("mail.failedTitle")} message={message} actions={actions} />
      )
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
  }

  return (
    <>
      {renderBanner()}
      {isRecipientOpen && <RecipientSheet onClose={() => setIsRecipientOpen(false)} />}
    </>
  )
})
