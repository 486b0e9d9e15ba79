import { type ReactNode, useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { getMailFix, type MailFix } from "@core/mail/mailFailure"
import { Button } from "@/components/base"
import { RecipientSheet } from "@/components/intruder/RecipientSheet"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { describeMailFailure } from "@/utils/describeMailFailure"

import { type Status, StatusRow } from "./StatusRow"
import { useTestMessage } from "./useTestMessage"

export const MailStatusRow = observer(function MailStatusRow() {
  const { t } = useTranslation()
  const { intruderSettings, mailAccountStore, mailQueueStore } = useRootStore().intruder
  const navigation = useStackNavigation()
  const { sendTest, isSending } = useTestMessage()
  const [isRecipientOpen, setIsRecipientOpen] = useState(false)
  const { emailEnabled, lastSendResult } = intruderSettings.value
  const { account, accountStatus } = mailAccountStore
  const { unsentItems, networkProblem } = mailQueueStore
  const unsentCount = unsentItems.length
  const isSendingAlerts = unsentItems.some(({ alert }) => mailQueueStore.isSending(alert))
  const unsentMessage = isSendingAlerts
    ? t("intruderStatus.email.sendingAlert")
    : t("intruderStatus.email.unsentCount", { count: unsentCount })

  const fixHandlers: Record<MailFix, () => void> = {
    editAccount: () => navigation.navigate("MailAccount"),
    editRecipient: () => setIsRecipientOpen(true),
    sendTest,
  }

  function renderFix(fix: MailFix, label: string = t(`mail.fix.${fix}`)): ReactNode {
    const isBusy = fix === "sendTest" && isSending
    return <Button label={label} isBusy={isBusy} onPress={fixHandlers[fix]} />
  }

  function renderSendButton(): ReactNode {
    return (
      <Button
        variant="outlined"
        label={t(isSendingAlerts ? "mail.status.sending" : "mail.sendNow")}
        isBusy={isSendingAlerts}
        onPress={mailQueueStore.sendUnsentAlerts}
      />
    )
  }

  function appendUnsentCount(sentence: string): string {
    if (unsentCount === 0) return sentence
    return `${sentence}\n${unsentMessage}`
  }

  function getOffStatus(): Status {
    const badge = { label: t("intruderStatus.email.off") }
    if (account) return { badge }
    const label = t("intruderStatus.email.setUp")
    return {
      badge,
      message: t("intruderStatus.email.setUpMessage"),
      action: <Button variant="outlined" label={label} onPress={fixHandlers.editAccount} />,
    }
  }

  function getFailureStatus(reason: string, fix: MailFix): Status {
    return {
      badge: { tone: "error", label: t("intruderStatus.notWorking") },
      message: appendUnsentCount(reason),
      action: renderFix(fix),
    }
  }

  function getWorkingStatus(): Status {
    const badge = {
      tone: "primary",
      icon: "check",
      label: t("intruderStatus.email.working"),
    } as const
    if (unsentCount === 0) return { badge }
    if (!networkProblem) return { badge, message: unsentMessage, action: renderSendButton() }
    return {
      badge: { tone: "warning", label: t("intruderStatus.email.waiting") },
      message: appendUnsentCount(t(`mail.failure.${networkProblem}`)),
      action: networkProblem !== "offline" && renderSendButton(),
    }
  }

  function getStatus(): Status {
    if (accountStatus === "loading") return {}
    if (!emailEnabled) return getOffStatus()
    if (accountStatus === "unreadable") {
      return getFailureStatus(t("intruderStatus.email.accountUnreadable"), "editAccount")
    }
    if (!account) return getFailureStatus(t("mail.failure.noAccount"), "editAccount")
    if (lastSendResult === "sent") return getWorkingStatus()
    if (lastSendResult !== null) {
      const reason = describeMailFailure(lastSendResult, account.provider)
      return getFailureStatus(reason, getMailFix(lastSendResult))
    }
    return {
      badge: { tone: "warning", label: t("intruderStatus.email.notTested") },
      message: appendUnsentCount(t("intruderStatus.email.notTestedMessage")),
      action: renderFix("sendTest", t("intruderStatus.email.test")),
    }
  }

  return (
    <>
      <StatusRow icon="envelopeSimple" label={t("intruderStatus.email.label")} {...getStatus()} />
      {isRecipientOpen && <RecipientSheet onClose={() => setIsRecipientOpen(false)} />}
    </>
  )
})
