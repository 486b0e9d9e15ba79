import { useEffect } from "react"
import { reaction } from "mobx"

import { i18n } from "@/i18n"
import type { StorageStatusStore } from "@/models/StorageStatusStore"

import { showToast } from "../base"

/** Reports each failed write, until a retry has stored every change. */
export function useWriteFailureToast(storageStatusStore: StorageStatusStore): void {
  useEffect(() => {
    const isResolved = (): boolean => !storageStatusStore.hasUnsavedChanges
    return reaction(
      () => storageStatusStore.writeFailureCount,
      () => showToast("error", i18n.t("storage.writeFailedToast"), isResolved)
    )
  }, [storageStatusStore])
}
