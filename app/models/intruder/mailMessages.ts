import type { IntruderEvent } from "@core/intruder/intruderEvent"
import type { MailAlert } from "@core/mail/mailAlert"
import { FIND_PHONE_URL } from "@/config/findPhone"
import { i18n } from "@/i18n"
import { describeAttempts, describeHeadline, describeLocation } from "@/utils/describeEvent"
import { formatDate } from "@/utils/formatDate"

export type MailMessage = { subject: string; body: string; attachmentPath: string | null }

type AlertContent = {
  event: IntruderEvent
  alert: MailAlert
  attachmentPath: string | null
  model: string
}

export function composeTestMessage(model: string): MailMessage {
  return {
    subject: i18n.t("mail.message.testSubject"),
    body: i18n.t("mail.message.testBody", { model }),
    attachmentPath: null,
  }
}

export function composeAlertMessage(content: AlertContent): MailMessage {
  const { event, alert, attachmentPath } = content
  const subject = describeHeadline(alert.attemptCounts)
  const paragraphs = [
    i18n.t("mail.message.headline", { headline: subject }),
    describeCapture(content),
    describePhoto(content),
    event.location && describeLocation(event.location),
    i18n.t("mail.message.findPhone", { url: FIND_PHONE_URL }),
    i18n.t("mail.message.signature"),
  ]
  return { subject, body: paragraphs.filter(Boolean).join("\n\n"), attachmentPath }
}

function describeCapture({ alert, model }: AlertContent): string {
  const { capturedAt, attemptCounts, batteryPercent } = alert
  const lines = [
    i18n.t("mail.message.time", { time: formatDate(capturedAt, "fullWithZone") }),
    i18n.t("mail.message.attempts", { attempts: describeAttempts(attemptCounts) }),
    i18n.t("mail.message.model", { model }),
    batteryPercent !== null && i18n.t("mail.message.battery", { percent: batteryPercent }),
  ]
  return lines.filter(Boolean).join("\n")
}

function describePhoto({ event, alert, attachmentPath }: AlertContent): string {
  if (attachmentPath) return i18n.t("mail.message.photoAttached")
  if (alert.photoPath) return i18n.t("mail.message.photoRemoved")
  const reason = i18n.t(`intruder.photoFailure.${event.photoFailure ?? "unfinished"}`)
  return i18n.t("mail.message.noPhoto", { reason })
}
