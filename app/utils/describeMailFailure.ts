import type { MailProblem } from "@core/mail/mailFailure"
import type { MailProvider } from "@core/mail/providers"
import { i18n } from "@/i18n"

/** Returns the reason, followed by what to check with `provider` where that is known. */
export function describeMailFailure(problem: MailProblem, provider: MailProvider): string {
  const reason = i18n.t(`mail.failure.${problem}`)
  const advice = findAdvice(problem, provider)
  return advice === null ? reason : i18n.t("mail.failureWithAdvice", { reason, advice })
}

function findAdvice(problem: MailProblem, provider: MailProvider): string | null {
  if (problem === "wrongCredentials" || problem === "appPasswordRequired") {
    return i18n.t(`mailAccount.guide.${provider}.passwordAdvice`)
  }
  if (provider === "other" && (problem === "connectionFailed" || problem === "timeout")) {
    return i18n.t("mail.serverAdvice")
  }
  return null
}
