import type { LockOptions } from "@core/unlock/lockOptions"
import { useRootStore } from "@/models/useRootStore"
import type { AsyncAction } from "@/utils/useAsyncAction"

import { useSaveAction } from "./useSaveAction"

export function useSaveLockOptions(
  onSaved?: () => void
): [saveLockOptions: AsyncAction<[changes: Partial<LockOptions>]>, isSaving: boolean] {
  const { lockOptionsStore } = useRootStore().lock
  return useSaveAction({ save: lockOptionsStore.saveOptions, onSaved })
}
