import { useTranslation } from "react-i18next"

import { showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"

/** Returns a function that switches the lock on or off, or says why it cannot. */
export function useLockToggle(): () => Promise<void> {
  const { t } = useTranslation()
  const { lockStore } = useRootStore().lock

  const [toggleLock] = useAsyncAction(async () => {
    const missingRequirement = lockStore.missingRequirements.at(0)
    if (!lockStore.isEnabled && missingRequirement) {
      showToast("error", t(`home.refusal.${missingRequirement}`))
      return
    }
    try {
      await lockStore.setEnabled(!lockStore.isEnabled)
    } catch (error) {
      logError("Switching the lock", error)
      showToast("error", t("home.switchFailed"))
    }
  })

  return toggleLock
}
