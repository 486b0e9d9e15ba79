import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { changePort, changeSecurity } from "@core/mail/accountForm"
import { SMTP_SECURITIES } from "@core/mail/providers"
import { SegmentedControl, Text, TextField } from "@/components/base"
import { spacing } from "@/theme"

import type { AccountForm } from "./useAccountForm"

export function ServerFields({ form }: { form: AccountForm }): ReactNode {
  const { t } = useTranslation()
  const { values, errors, updateValues } = form

  return (
    <>
      <TextField
        {...form.getInputProps("host")}
        label={t("mailAccount.host")}
        inputMode="url"
        error={errors.host && t(`mailAccount.error.${errors.host}`)}
      />
      <View style={styles.field}>
        <Text variant="secondary" weight="medium">
          {t("mailAccount.securityLabel")}
        </Text>
        <SegmentedControl
          label={t("mailAccount.securityLabel")}
          options={SMTP_SECURITIES}
          value={values.security}
          getOptionLabel={(security) => t(`mailAccount.security.${security}`)}
          onSelect={(security) => updateValues((current) => changeSecurity(current, security))}
        />
      </View>
      <TextField
        {...form.getInputProps("port")}
        label={t("mailAccount.port")}
        inputMode="numeric"
        error={errors.port && t(`mailAccount.error.${errors.port}`)}
        onChangeText={(port) => updateValues((current) => changePort(current, port))}
      />
    </>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
})
