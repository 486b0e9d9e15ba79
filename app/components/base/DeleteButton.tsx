import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useAsyncAction } from "@/utils/useAsyncAction"

import { ConfirmSheet } from "./ConfirmSheet"
import { IconButton } from "./IconButton"
import { runWithErrorToast } from "./runWithErrorToast"

type DeleteButtonProps = {
  label: string
  confirmTitle: string
  confirmMessage: string
  /** Shown when `onDelete` rejects. */
  failureMessage: string
  onDelete: () => Promise<void>
}

/** A header action that asks before it deletes. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  failureMessage,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const [runDelete, isDeleting] = useAsyncAction(async () => {
    await runWithErrorToast("Deleting", failureMessage, onDelete)
  })

  return (
    <>
      <IconButton
        icon="trash"
        label={label}
        isDisabled={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={t("common.delete")}
          onConfirm={runDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
