import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { ButtonRow } from "./ButtonRow"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

type ConfirmSheetProps = {
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
  onClose: () => void
}

/** Asks before a destructive action. Confirming also closes the sheet. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()

  function handleConfirm(): void {
    onClose()
    onConfirm()
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t("common.cancel")} onPress={onClose} />
          <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  )
}
