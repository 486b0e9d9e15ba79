import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { type EmailStatus, getEmailStatus, type MailAlert } from "@core/mail/mailAlert"
import { useRootStore } from "@/models/useRootStore"

import { Badge, type BadgeProps } from "../base"

const STATUS_STYLES: Record<EmailStatus | "sending", Omit<BadgeProps, "label">> = {
  sent: { tone: "primary", icon: "check" },
  sending: { icon: "paperPlaneTilt" },
  queued: { tone: "warning", icon: "clock" },
  failed: { tone: "error", icon: "warning" },
  notSent: {},
}

type EmailStatusBadgeProps = {
  alerts: MailAlert[]
  /** Names the e-mail, for use where no label does. An event without alerts then has no badge. */
  isLabelled?: boolean
}

export const EmailStatusBadge = observer(function EmailStatusBadge({
  alerts,
  isLabelled,
}: EmailStatusBadgeProps) {
  const { t } = useTranslation()
  const { mailQueueStore } = useRootStore().intruder
  const storedStatus = getEmailStatus(alerts)
  const isSending = storedStatus === "queued" && alerts.some(mailQueueStore.isSending)
  const status = isSending ? "sending" : storedStatus

  if (!isLabelled) return <Badge label={t(`mail.status.${status}`)} {...STATUS_STYLES[status]} />
  if (status === "notSent") return null
  return <Badge label={t(`mail.labelledStatus.${status}`)} {...STATUS_STYLES[status]} />
})
