import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton, TextField } from "@/components/base"

import { SetupStep } from "./SetupStep"
import type { AccountForm } from "./useAccountForm"

type PasswordStepProps = { form: AccountForm; isSaved: boolean; onSubmit: () => void }

export function PasswordStep({ form, isSaved, onSubmit }: PasswordStepProps): ReactNode {
  const { t } = useTranslation()
  const { values, errors, guide } = form
  const [isVisible, setIsVisible] = useState(false)
  const isUsingSavedPassword = isSaved && values.password === ""

  return (
    <SetupStep number={3} title={t(`mailAccount.guide.${guide}.passwordTitle`)}>
      {guide === "other" && (
        <TextField
          {...form.getInputProps("username")}
          label={t("mailAccount.username")}
          hint={t("mailAccount.usernameHint")}
          error={errors.username && t(`mailAccount.error.${errors.username}`)}
        />
      )}
      <TextField
        {...form.getInputProps("password")}
        label={t(`mailAccount.guide.${guide}.passwordLabel`)}
        placeholder={isUsingSavedPassword ? t("mailAccount.passwordSaved") : undefined}
        hint={isUsingSavedPassword ? t("mailAccount.passwordHint") : undefined}
        secureTextEntry={!isVisible}
        enterKeyHint="send"
        error={errors.password && t(`mailAccount.error.${errors.password}`)}
        onSubmitEditing={() => onSubmit()}
        accessory={
          <IconButton
            icon={isVisible ? "eyeSlash" : "eye"}
            label={t(isVisible ? "mailAccount.hidePassword" : "mailAccount.showPassword")}
            color="textSecondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
    </SetupStep>
  )
}
