import { useEffect } from "react"
import { reaction } from "mobx"
import { useTranslation } from "react-i18next"

import { hideErrorToast, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

/** Returns a function that switches the lock on or off, or says why it cannot. */
export function useLockToggle(): () => Promise<void> {
  const { t } = useTranslation()
  const { lockStore } = useRootStore().lock

  useEffect(() => reaction(() => lockStore.missingRequirements.at(0), hideErrorToast), [lockStore])

  const [toggleLock] = useAsyncAction(async () => {
    const missingRequirement = lockStore.missingRequirements.at(0)
    if (!lockStore.isEnabled && missingRequirement) {
      showToast("error", t(`home.refusal.${missingRequirement}`))
      return
    }
    try {
      await lockStore.setEnabled(!lockStore.isEnabled)
      hideErrorToast()
    } catch (error) {
      logError("Switching the lock", error)
      showToast("error", t("home.switchFailed"))
    }
  })

  return toggleLock
}
