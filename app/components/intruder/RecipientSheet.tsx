import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { findAddressError } from "@core/mail/address"
import { useRootStore } from "@/models/useRootStore"

import { TextFieldSheet, VERBATIM_INPUT } from "../base"

export function RecipientSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { intruderSettings, mailAccountStore } = useRootStore().intruder

  function findError(address: string): string | null {
    const error = findAddressError(address)
    return error === null || error === "empty" ? null : t(`mail.addressError.${error}`)
  }

  return (
    <TextFieldSheet
      title={t("mail.recipientTitle")}
      initialValue={intruderSettings.value.email}
      field={{
        ...VERBATIM_INPUT,
        label: t("mail.address"),
        placeholder: mailAccountStore.account?.address,
        hint: t("mail.recipientHint"),
        inputMode: "email",
        autoComplete: "email",
      }}
      findError={findError}
      onSave={mailAccountStore.changeRecipient}
      onClose={onClose}
    />
  )
}
