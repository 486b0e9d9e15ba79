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

/** "noInternet" is a failure for which isCausedByNetwork holds. */
export type NetworkProblem = "offline" | "noInternet"

/** Why a message was not sent. */
export type MailProblem = MailFailureKind | NetworkProblem

export type SendFailure = {
  kind: MailFailureKind
  /** Whether Android reported internet access both before and after the attempt. */
  wasInternetVerified: boolean
}

/** What a network without internet access, or its captive portal, can cause. */
const CONNECTION_FAILURE_KINDS: MailFailureKind[] = [
  "connectionFailed",
  "timeout",
  "untrustedCertificate",
  "hostNameMismatch",
  "encryptionUnavailable",
  "unknown",
]

/** These end without any change to the settings. */
const TEMPORARY_FAILURE_KINDS: MailFailureKind[] = [
  "browserSignInRequired",
  "mailboxFull",
  "sendingLimitReached",
  "serverBusy",
  "timeout",
  "unknown",
]

/** Such a failure says nothing about the account. */
export function isCausedByNetwork({ kind, wasInternetVerified }: SendFailure): boolean {
  return !wasInternetVerified && CONNECTION_FAILURE_KINDS.includes(kind)
}

export type MailFix = "editAccount" | "editRecipient" | "sendTest"

export function getMailFix(kind: MailFailureKind): MailFix {
  if (kind === "recipientRefused") return "editRecipient"
  return TEMPORARY_FAILURE_KINDS.includes(kind) ? "sendTest" : "editAccount"
}

/** Carries only the kind: a server's reply can echo credentials, so it is never kept. */
export class MailError extends Error {
  readonly kind: MailFailureKind

  constructor(kind: MailFailureKind) {
    super(`Sending mail failed with kind "${kind}"`)
    this.name = "MailError"
    this.kind = kind
  }
}
