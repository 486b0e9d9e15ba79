import { format } from "date-fns/format"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { i18n } from "@/i18n"
import { describeAttempts, describeHeadline } from "@/utils/describeEvent"

export type MailMessage = { subject: string; body: string; attachmentPath: string | null }

export function composeTestMessage(): MailMessage {
  return {
    subject: i18n.t("mail.message.testSubject"),
    body: i18n.t("mail.message.testBody"),
    attachmentPath: null,
  }
}

export function composeAlertMessage(
  event: IntruderEvent,
  attachmentPath: string | null
): MailMessage {
  const subject = describeHeadline(event.attemptCounts)
  const body = i18n.t("mail.message.alertBody", {
    summary: subject,
    time: format(event.occurredAt, "EEEE, d MMMM yyyy, HH:mm (OOOO)"),
    method: describeAttempts(event.attemptCounts),
    photo: i18n.t(attachmentPath ? "mail.message.photoAttached" : "mail.message.noPhoto"),
  })
  return { subject, body, attachmentPath }
}
