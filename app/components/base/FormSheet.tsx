import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { ConfirmSheet } from "./ConfirmSheet"
import { Sheet } from "./Sheet"

type FormSheetProps = {
  title: string
  submitLabel: string
  discardMessage: string
  hasChanges: boolean
  onSubmit: () => void
  onClose: () => void
  /** They are unmounted during the confirmation, so the parent has to hold their values. */
  children: ReactNode
}

/** A sheet of inputs. Closing it with unsaved changes asks first. */
export function FormSheet({
  title,
  submitLabel,
  discardMessage,
  hasChanges,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function handleClose(): void {
    if (hasChanges) setIsConfirmingDiscard(true)
    else onClose()
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t("common.discardTitle")}
        message={discardMessage}
        confirmLabel={t("common.discard")}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    )
  }
  return (
    <Sheet
      title={title}
      onClose={handleClose}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  )
}
