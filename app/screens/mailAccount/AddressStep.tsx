import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { changeProvider, listProviderOptions } from "@core/mail/accountForm"
import { getDomain } from "@core/mail/address"
import { findZohoServer, ZOHO_SERVERS } from "@core/mail/zoho"
import { TextField } from "@/components/base"

import { SelectField } from "./SelectField"
import { SetupStep } from "./SetupStep"
import type { AccountForm } from "./useAccountForm"

type AddressStepProps = {
  form: AccountForm
  /** Empty when alerts go to the sending address. */
  recipient: string
}

export function AddressStep({ form, recipient }: AddressStepProps): ReactNode {
  const { t } = useTranslation()
  const { values, errors, guide, isPresetDetected, updateValues } = form

  return (
    <SetupStep number={1} title={t("mailAccount.addressTitle")}>
      <TextField
        {...form.getInputProps("address")}
        label={t("mailAccount.addressLabel")}
        hint={
          recipient
            ? t("mailAccount.recipientHint", { recipient })
            : t("mailAccount.sameAddressHint")
        }
        inputMode="email"
        autoComplete="email"
        error={errors.address && t(`mail.addressError.${errors.address}`)}
        onChangeText={form.setAddress}
      />
      {guide !== "unknown" && !isPresetDetected && (
        <SelectField
          label={t("mailAccount.providerLabel")}
          value={values.provider}
          options={listProviderOptions(values.address)}
          getOptionLabel={(provider) => t(`mailAccount.provider.${provider}`)}
          onSelect={(provider) => updateValues((current) => changeProvider(current, provider))}
        />
      )}
      {guide === "zoho" && !isPresetDetected && (
        <SelectField
          label={t("mailAccount.zohoServerLabel")}
          value={findZohoServer(getDomain(values.address), values.host)}
          options={ZOHO_SERVERS}
          getOptionLabel={({ region, isPaid }) =>
            t(isPaid ? "mailAccount.zohoPaid" : "mailAccount.zohoFree", {
              region: t(`mailAccount.zohoRegion.${region}`),
            })
          }
          getOptionDescription={({ host }) => host}
          onSelect={({ host }) => updateValues((current) => ({ ...current, host }))}
        />
      )}
    </SetupStep>
  )
}
