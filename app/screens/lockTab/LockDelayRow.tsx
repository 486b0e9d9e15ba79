import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { LOCK_DELAYS_MS, type LockDelayMs } from "@core/unlock/lockOptions"
import { ChoiceRow } from "@/components/settings"
import { useSaveLockOptions } from "@/components/storage/useSaveLockOptions"

export function LockDelayRow({ lockDelayMs }: { lockDelayMs: LockDelayMs }): ReactNode {
  const { t } = useTranslation()
  const [saveLockOptions, isSaving] = useSaveLockOptions()
  return (
    <ChoiceRow
      icon="timer"
      label={t("lockOptions.delay.label")}
      note={t("lockOptions.delay.note")}
      options={LOCK_DELAYS_MS}
      value={lockDelayMs}
      isBusy={isSaving}
      getOptionLabel={(delayMs) => t(`lockOptions.delay.options.${delayMs}ms`)}
      onSelect={(delayMs) => saveLockOptions({ lockDelayMs: delayMs })}
    />
  )
}
