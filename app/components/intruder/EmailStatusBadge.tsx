import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { type EmailStatus, getEmailStatus, type MailAlert } from "@core/mail/mailAlert"

import { Badge, type BadgeProps } from "../base"

const STATUS_STYLES: Record<EmailStatus, Omit<BadgeProps, "label">> = {
  sent: { tone: "primary", icon: "check" },
  queued: { tone: "warning", icon: "clock" },
  failed: { tone: "error", icon: "warning" },
  notSent: {},
}

export function EmailStatusBadge({ alerts }: { alerts: MailAlert[] }): ReactNode {
  const { t } = useTranslation()
  const status = getEmailStatus(alerts)
  return <Badge label={t(`mail.status.${status}`)} {...STATUS_STYLES[status]} />
}
