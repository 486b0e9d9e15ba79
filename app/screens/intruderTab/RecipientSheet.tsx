import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { findAddressError, normalizeAddress } from "@core/mail/address"
import { TextFieldSheet, VERBATIM_INPUT } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"

type RecipientSheetProps = { onSaved?: () => void; onClose: () => void }

export function RecipientSheet({ onSaved, onClose }: RecipientSheetProps): ReactNode {
  const { t } = useTranslation()
  const { intruderSettings } = useRootStore().intruder

  function findError(address: string): string | null {
    const error = findAddressError(address)
    return error && t(`mail.addressError.${error}`)
  }

  function saveAddress(address: string): void {
    intruderSettings.updateValue({ email: normalizeAddress(address) })
    onSaved?.()
  }

  return (
    <TextFieldSheet
      title={t("mail.recipientTitle")}
      initialValue={intruderSettings.value.email}
      field={{
        ...VERBATIM_INPUT,
        label: t("mail.address"),
        inputMode: "email",
        autoComplete: "email",
      }}
      findError={findError}
      onSave={saveAddress}
      onClose={onClose}
    />
  )
}
