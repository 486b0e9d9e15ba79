import { useTranslation } from "react-i18next"

import { runWithErrorToast, showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useAsyncAction } from "@/utils/useAsyncAction"

/** Returns a function that switches the lock on or off, or says why it cannot. */
export function useLockToggle(): () => Promise<void> {
  const { t } = useTranslation()
  const { lockStore } = useRootStore().lock

  const [toggleLock] = useAsyncAction(async () => {
    const missingRequirement = lockStore.missingRequirements.at(0)
    if (!lockStore.isEnabled && missingRequirement) {
      const isResolved = (): boolean => !lockStore.missingRequirements.includes(missingRequirement)
      showToast("error", t(`home.refusal.${missingRequirement}`), isResolved)
      return
    }
    await runWithErrorToast("Switching the lock", t("home.switchFailed"), () =>
      lockStore.setEnabled(!lockStore.isEnabled)
    )
  })

  return toggleLock
}
