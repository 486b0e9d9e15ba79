import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { DEFAULT_PORTS, SMTP_SECURITIES, type SmtpSecurity } from "@core/mail/providers"
import { SegmentedControl, Text, TextField, VERBATIM_INPUT } from "@/components/base"
import { spacing } from "@/theme"

import type { AccountForm } from "./useAccountForm"

export function ServerFields({ form }: { form: AccountForm }): ReactNode {
  const { t } = useTranslation()
  const { values, errors, updateValues } = form

  function selectSecurity(security: SmtpSecurity): void {
    const hasDefaultPort = values.port === String(DEFAULT_PORTS[values.security])
    updateValues({ security, port: hasDefaultPort ? String(DEFAULT_PORTS[security]) : values.port })
  }

  return (
    <>
      <TextField
        {...VERBATIM_INPUT}
        label={t("mailAccount.host")}
        inputMode="url"
        value={values.host}
        error={errors.host && t(`mailAccount.error.${errors.host}`)}
        onChangeText={(host) => updateValues({ host })}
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
          onSelect={selectSecurity}
        />
      </View>
      <TextField
        label={t("mailAccount.port")}
        inputMode="numeric"
        value={values.port}
        error={errors.port && t(`mailAccount.error.${errors.port}`)}
        onChangeText={(port) => updateValues({ port })}
      />
      <TextField
        {...VERBATIM_INPUT}
        label={t("mailAccount.username")}
        hint={t("mailAccount.usernameHint")}
        value={values.username}
        onChangeText={(username) => updateValues({ username })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
})
