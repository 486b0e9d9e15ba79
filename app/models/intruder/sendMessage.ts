import { MailError, type MailFailureKind, type SendFailure } from "@core/mail/mailFailure"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import type { MailMessage } from "./mailMessages"

/** Longer than the native sender's deadline, so it ends only a call that never settles. */
export const SEND_TIMEOUT_MS = 90_000

/** Resolves with null when the server accepted the message. */
export async function sendMessage(
  { clock, mailer, network }: Environment,
  to: string,
  { subject, body, attachmentPath }: MailMessage
): Promise<SendFailure | null> {
  const wasVerifiedAtStart = await network.isInternetVerified()
  try {
    await applyTimeout(mailer.send(to, subject, body, attachmentPath), SEND_TIMEOUT_MS, clock)
    return null
  } catch (error) {
    // The mailer has logged the cause of a MailError.
    if (!(error instanceof MailError)) logError("Sending mail", error)
    const wasInternetVerified = wasVerifiedAtStart && (await network.isInternetVerified())
    return { kind: getFailureKind(error), wasInternetVerified }
  }
}

function getFailureKind(error: unknown): MailFailureKind {
  if (error instanceof MailError) return error.kind
  return error instanceof TimeoutError ? "timeout" : "unknown"
}
