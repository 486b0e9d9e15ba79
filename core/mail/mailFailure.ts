/** The rejection codes of the native mail module. MailFailureKind.kt declares the same values. */
export const MAIL_FAILURE_KINDS = [
  "noAccount",
  "invalidAddress",
  "wrongCredentials",
  "appPasswordRequired",
  "browserSignInRequired",
  "passwordsUnsupported",
  "senderRefused",
  "recipientRefused",
  "mailboxFull",
  "messageRefused",
  "sendingLimitReached",
  "connectionRefused",
  "serverBusy",
  "untrustedCertificate",
  "hostNameMismatch",
  "encryptionUnavailable",
  "connectionFailed",
  "timeout",
  "unknown",
] as const

export type MailFailureKind = (typeof MAIL_FAILURE_KINDS)[number]

/** Carries only the kind: a server's reply can echo credentials, so it is never kept. */
export class MailError extends Error {
  readonly kind: MailFailureKind

  constructor(kind: MailFailureKind) {
    super(`Sending mail failed with kind "${kind}"`)
    this.name = "MailError"
    this.kind = kind
  }
}
