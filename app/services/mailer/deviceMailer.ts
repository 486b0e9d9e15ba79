import { MAIL_FAILURE_KINDS, MailError } from "@core/mail/mailFailure"
import { logError } from "@/utils/logger"
import NativeMail from "@specs/NativeMail"

import type { Clock } from "../clock/Clock"
import type { SecretStore } from "../secretStore/SecretStore"
import type { Mailer } from "./Mailer"
import { readAccount } from "./storedAccount"

export function createDeviceMailer(secretStore: SecretStore, clock: Clock): Mailer {
  return {
    async send(to, subject, body, attachmentPath) {
      const account = await readAccount(secretStore, clock).catch((error: unknown) =>
        logError("Reading the sending account", error)
      )
      if (!account) throw new MailError("noAccount")
      await NativeMail.send(account, { to, subject, body, attachmentPath }).catch(throwMailError)
    },
  }
}

function throwMailError(nativeError: { code?: string }): never {
  // The native message holds only class names and status codes.
  logError("Sending mail", nativeError)
  throw new MailError(MAIL_FAILURE_KINDS.find((kind) => kind === nativeError.code) ?? "unknown")
}
