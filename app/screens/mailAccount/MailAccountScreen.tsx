import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { findAddressError } from "@core/mail/address"
import {
  Banner,
  Button,
  DeleteButton,
  Header,
  Screen,
  showToast,
  Text,
  TextField,
  VERBATIM_INPUT,
} from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { PasswordField } from "./PasswordField"
import { ProviderSelector } from "./ProviderSelector"
import { ServerFields } from "./ServerFields"
import { useAccountForm } from "./useAccountForm"

export const MailAccountScreen = observer(function MailAccountScreen({
  navigation,
}: ScreenProps<"MailAccount">) {
  const { t } = useTranslation()
  const { mailAccountStore } = useRootStore().intruder
  const form = useAccountForm(mailAccountStore.account)
  const { values, errors, updateValues } = form
  const { discardSheet, allowExit } = useDiscardGuard(form.hasChanges)
  // Until the address is complete, "other" only means that the provider is not yet known.
  const isCustomServer =
    values.provider === "other" &&
    (values.host !== "" || (!findAddressError(values.address) && !errors.address))

  function exitScreen(): void {
    allowExit()
    navigation.goBack()
  }

  const [saveAccount, isSaving] = useAsyncAction(async () => {
    const account = form.submitForm()
    if (!account) return
    try {
      await mailAccountStore.saveAccount(account)
      showToast("success", t("mailAccount.saved"))
      exitScreen()
    } catch {
      showToast("error", t("mailAccount.saveFailed"))
    }
  })

  const header = (
    <Header title={t("mailAccount.title")}>
      {mailAccountStore.account && (
        <DeleteButton
          label={t("mailAccount.delete")}
          confirmTitle={t("mailAccount.deleteTitle")}
          confirmMessage={t("mailAccount.deleteMessage")}
          failureMessage={t("mailAccount.deleteFailed")}
          onDelete={() => mailAccountStore.removeAccount().then(exitScreen)}
        />
      )}
    </Header>
  )

  return (
    <Screen
      header={header}
      footer={
        <>
          {form.hasValidationErrors && (
            <Text variant="secondary" weight="medium" color="error" isCentered>
              {t("mailAccount.invalid")}
            </Text>
          )}
          <Button label={t("common.save")} isBusy={isSaving} onPress={saveAccount} />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        {t("mailAccount.introduction")}
      </Text>
      <TextField
        {...VERBATIM_INPUT}
        label={t("mail.address")}
        inputMode="email"
        autoComplete="email"
        value={values.address}
        error={errors.address && t(`mail.addressError.${errors.address}`)}
        onChangeText={form.updateAddress}
      />
      {(isCustomServer || values.provider !== "other") && (
        <>
          <ProviderSelector
            provider={values.provider}
            onSelect={(provider) => updateValues({ provider })}
          />
          <Banner tone="primary" message={t(`mailAccount.help.${values.provider}`)} />
        </>
      )}
      <PasswordField form={form} hasSavedPassword={mailAccountStore.account !== null} />
      {isCustomServer && <ServerFields form={form} />}
      {discardSheet}
    </Screen>
  )
})
