import { useTranslation } from "react-i18next"

import { hideErrorToast, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"

type TestMessage = { sendTest: () => Promise<void>; isSending: boolean }

/** Sends one test message at a time, and reports its result in a toast. Call it in an observer. */
export function useTestMessage(): TestMessage {
  const { t } = useTranslation()
  const { mailAccountStore } = useRootStore().intruder

  async function sendTest(): Promise<void> {
    if (mailAccountStore.pendingTestCount > 0) return
    hideErrorToast()
    const address = mailAccountStore.recipient
    const problem = await mailAccountStore.sendTestMessage()
    const isResolved = (): boolean => mailAccountStore.testProblem === null
    if (problem) showToast("error", t(`mail.failure.${problem}`), isResolved)
    else showToast("success", t("mail.testSent", { address }))
  }

  return { sendTest, isSending: mailAccountStore.pendingTestCount > 0 }
}
