import { useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"

import { logError } from "@/utils/logger"
import { type AsyncAction, useAsyncAction } from "@/utils/useAsyncAction"

import { hideErrorToast, showToast } from "../base"

type SaveOptions<Arguments extends unknown[]> = {
  /** Resolves once the change is stored. */
  save: AsyncAction<Arguments>
  /** Omit it where the control itself shows the result. */
  successMessage?: string
  /** It is not called if the owner has left the screen during the save. */
  onSaved?: () => void
  /** Replaces the error toast. */
  onFailed?: () => void
}

/** Returns an action that reports success only after its write, and whether it is pending. */
export function useSaveAction<Arguments extends unknown[]>({
  save,
  successMessage,
  onSaved,
  onFailed,
}: SaveOptions<Arguments>): [runSave: AsyncAction<Arguments>, isSaving: boolean] {
  const { t } = useTranslation()
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
    }
  }, [])

  return useAsyncAction(async (...saveArguments: Arguments) => {
    hideErrorToast()
    try {
      await save(...saveArguments)
    } catch (error) {
      logError("Saving a change", error)
      if (onFailed) onFailed()
      else showToast("error", t("storage.writeFailedToast"))
      return
    }
    if (successMessage !== undefined) showToast("success", successMessage)
    if (isMounted.current) onSaved?.()
  })
}
