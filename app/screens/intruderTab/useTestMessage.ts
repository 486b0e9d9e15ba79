import { useTranslation } from "react-i18next"

import { showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useAsyncAction } from "@/utils/useAsyncAction"

export type TestMessage = { sendTest: () => Promise<void>; isSending: boolean }

/** Sends a test message, and reports its result in a toast. */
export function useTestMessage(): TestMessage {
  const { t } = useTranslation()
  const { mailAccountStore } = useRootStore().intruder

  const [sendTest, isSending] = useAsyncAction(async () => {
    const problem = await mailAccountStore.sendTestMessage()
    if (problem) showToast("error", t(`mail.failure.${problem}`))
    else showToast("success", t("mail.testSent"))
  })

  return { sendTest, isSending }
}
