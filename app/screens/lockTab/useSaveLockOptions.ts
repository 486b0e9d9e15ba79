import { useTranslation } from "react-i18next"

import type { LockOptions } from "@core/unlock/lockOptions"
import { showToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"

/** Returns a function that stores `changes`, or reports that it could not. */
export function useSaveLockOptions(): (changes: Partial<LockOptions>) => void {
  const { t } = useTranslation()
  const { lockOptionsStore } = useRootStore().lock

  function reportFailure(error: unknown): void {
    logError("Saving the lock options", error)
    showToast("error", t("storage.writeFailedToast"))
  }

  return function saveLockOptions(changes) {
    lockOptionsStore.saveOptions(changes).catch(reportFailure)
  }
}
