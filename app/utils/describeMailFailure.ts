import type { MailProblem } from "@core/mail/mailFailure"
import type { MailProvider } from "@core/mail/providers"
import { i18n } from "@/i18n"

/** Returns the reason, followed by what to check with `provider` where that is known. */
export function describeMailFailure(problem: MailProblem, provider: MailProvider): string {
  const reason = i18n.t(`mail.failure.${problem}`)
  if (problem === "wrongCredentials" || problem === "appPasswordRequired") {
    return [reason, i18n.t(`mailAccount.guide.${provider}.passwordAdvice`)].join(" ")
  }
  if (provider === "other" && (problem === "connectionFailed" || problem === "timeout")) {
    return [reason, i18n.t("mail.serverAdvice")].join(" ")
  }
  return reason
}
