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
  cancelLabel?: string
  confirmVariant?: "destructive" | "filled"
  onConfirm: () => void
  onClose: () => void
  /** Follows `message`. */
  children?: ReactNode
}

/** Asks before an action. Confirming also closes the sheet. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = "destructive",
  onConfirm,
  onClose,
  children,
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
          <Button variant="outlined" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
          <Button variant={confirmVariant} label={confirmLabel} onPress={handleConfirm} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  )
}
