import { type TurboModule, TurboModuleRegistry } from "react-native"

export type NativeSmtpAccount = {
  /** The From address. */
  address: string
  username: string
  password: string
  host: string
  port: number
  /** "tls" or "starttls". */
  security: string
}

export type NativeMailMessage = {
  to: string
  subject: string
  body: string
  /** Absolute path of a JPEG, without a URI scheme. */
  attachmentPath: string | null
}

export interface Spec extends TurboModule {
  /** Rejects with an error whose `code` is a MailFailureKind (core/mail/mailFailure.ts). */
  send(account: NativeSmtpAccount, message: NativeMailMessage): Promise<void>
  /** Runs the headless task "MailQueue" after `delayMs`. Replaces the previous schedule. */
  scheduleQueueRun(delayMs: number): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphMail")
