import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes"
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds"
import { useTranslation } from "react-i18next"

import { computeLockoutWarning } from "@core/unlock/lockout"
import { useRootStore } from "@/models/useRootStore"

/** Returns the text that warns of the next lockout, or null. The caller must be an observer. */
export function useLockoutWarning(): string | null {
  const { t } = useTranslation()
  const warning = computeLockoutWarning(useRootStore().lock.unlockStore.failedCount)
  if (warning === null) return null
  if (warning.kind === "nextLockout") {
    return t("lock.nextLockoutWarning", { count: millisecondsToMinutes(warning.durationMs) })
  }
  return t("lock.firstLockoutWarning", {
    count: warning.remainingAttemptCount,
    seconds: millisecondsToSeconds(warning.durationMs),
  })
}
