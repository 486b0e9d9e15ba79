import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton, TextField, VERBATIM_INPUT } from "@/components/base"

import type { AccountForm } from "./useAccountForm"

type PasswordFieldProps = { form: AccountForm; hasSavedPassword: boolean }

export function PasswordField({ form, hasSavedPassword }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation()
  const { values, errors, updateValues } = form
  const [isVisible, setIsVisible] = useState(false)
  return (
    <TextField
      {...VERBATIM_INPUT}
      label={t("mailAccount.password")}
      placeholder={hasSavedPassword ? t("mailAccount.passwordSaved") : undefined}
      hint={hasSavedPassword ? t("mailAccount.passwordHint") : undefined}
      secureTextEntry={!isVisible}
      value={values.password}
      error={errors.password && t(`mailAccount.error.${errors.password}`)}
      onChangeText={(password) => updateValues({ password })}
      accessory={
        <IconButton
          icon={isVisible ? "eyeSlash" : "eye"}
          label={t(isVisible ? "mailAccount.hidePassword" : "mailAccount.showPassword")}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  )
}
