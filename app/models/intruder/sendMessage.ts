import { MailError, type MailFailureKind } from "@core/mail/mailFailure"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"

import type { Environment } from "../environment"
import type { MailMessage } from "./mailMessages"

/** Longer than the native sender's deadline, so it ends only a call that never settles. */
export const SEND_TIMEOUT_MS = 90_000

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
