import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { ConfirmSheet } from "./ConfirmSheet"
import { Sheet } from "./Sheet"
import { TextField, type TextFieldProps } from "./TextField"

type TextFieldSheetProps = {
  title: string
  initialValue: string
  field: TextFieldProps
  /** Returns the message for an invalid value, or null. */
  findError: (value: string) => string | null
  /** Called once, with a valid value. Saving also closes the sheet. */
  onSave: (value: string) => void
  onClose: () => void
}

/** Edits one text. Closing it with an unsaved change asks first. */
export function TextFieldSheet({
  title,
  initialValue,
  field,
  findError,
  onSave,
  onClose,
}: TextFieldSheetProps): ReactNode {
  const { t } = useTranslation()
  const [value, setValue] = useState(initialValue)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const hasSaved = useRef(false)
  const error = findError(value)

  function handleSubmit(): void {
    setHasSubmitted(true)
    if (error !== null || hasSaved.current) return
    hasSaved.current = true
    onClose()
    onSave(value)
  }

  function handleClose(): void {
    if (value === initialValue) onClose()
    else setIsConfirmingDiscard(true)
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t("common.discardTitle")}
        message={t("common.discardTextMessage")}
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
      footer={<Button label={t("common.save")} onPress={handleSubmit} />}
    >
      <TextField
        {...field}
        autoFocus
        enterKeyHint="done"
        value={value}
        error={hasSubmitted ? error : null}
        onChangeText={setValue}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  )
}
