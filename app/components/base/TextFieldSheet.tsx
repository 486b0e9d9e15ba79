import { type ReactNode, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { FormSheet } from "./FormSheet"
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
  const hasSaved = useRef(false)
  const error = findError(value)

  function handleSubmit(): void {
    setHasSubmitted(true)
    if (error !== null || hasSaved.current) return
    hasSaved.current = true
    onClose()
    onSave(value)
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t("common.save")}
      discardMessage={t("common.discardTextMessage")}
      hasChanges={value !== initialValue}
      onSubmit={handleSubmit}
      onClose={onClose}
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
    </FormSheet>
  )
}
