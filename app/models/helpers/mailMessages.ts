import { format } from "date-fns/format"

import type { IntruderEvent } from "@core/attempts/intruderEvent"
import { MailError, type MailFailureKind } from "@core/mail/mailFailure"
import { i18n } from "@/i18n"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"

import type { Environment } from "./environment"

type MailMessage = { subject: string; body: string; attachmentPath: string | null }

/** Longer than the native sender's deadline, so it ends only a call that never settles. */
export const SEND_TIMEOUT_MS = 90_000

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
  const subject = i18n.t("intruder.notice", { count: event.attempts })
  const body = i18n.t("mail.message.alertBody", {
    summary: subject,
    time: format(event.occurredAt, "EEEE, d MMMM yyyy, HH:mm (OOOO)"),
    method: i18n.t(`intruder.method.${event.method}`),
    photo: i18n.t(attachmentPath ? "mail.message.photoAttached" : "mail.message.noPhoto"),
  })
  return { subject, body, attachmentPath }
}

/** Resolves with null when the message was sent, and otherwise with the kind of failure. */
export async function sendMessage(
  { clock, mailer }: Environment,
  to: string,
  { subject, body, attachmentPath }: MailMessage
): Promise<MailFailureKind | null> {
  try {
    await applyTimeout(mailer.send(to, subject, body, attachmentPath), SEND_TIMEOUT_MS, clock)
    return null
  } catch (error) {
    if (error instanceof TimeoutError) return "timeout"
    return error instanceof MailError ? error.kind : "unknown"
  }
}
