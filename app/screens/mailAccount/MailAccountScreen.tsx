import { type ReactNode, useState } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { changeProvider } from "@core/mail/accountForm"
import type { MailProblem } from "@core/mail/mailFailure"
import {
  Banner,
  Button,
  DeleteButton,
  Header,
  runWithErrorToast,
  Screen,
  showToast,
} from "@/components/base"
import { Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { spacing } from "@/theme"
import { describeMailFailure } from "@/utils/describeMailFailure"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { AddressStep } from "./AddressStep"
import { PasswordStep } from "./PasswordStep"
import { ProviderStep } from "./ProviderStep"
import { useAccountForm } from "./useAccountForm"
import { useFormScroll } from "./useFormScroll"

export const MailAccountScreen = observer(function MailAccountScreen({
  navigation,
}: ScreenProps<"MailAccount">) {
  const { t } = useTranslation()
  const { intruderSettings, mailAccountStore } = useRootStore().intruder
  const { account, recipient } = mailAccountStore
  const { scrollRef, contentRef, scrollToTop, revealInput } = useFormScroll()
  const form = useAccountForm(account, recipient, revealInput)
  const { discardSheet, allowExit } = useDiscardGuard(form.hasChanges)
  const [testProblem, setTestProblem] = useState<MailProblem | null>(null)
  const { provider } = form.values
  // The form opens with another provider when the stored one cannot serve the address.
  const isSaved = account?.provider === provider && !form.hasChanges

  function exitScreen(): void {
    allowExit()
    // The owner can leave while the test is being sent.
    if (navigation.isFocused()) navigation.goBack()
  }

  /** Resolves with whether the account was stored. */
  async function saveAccount(): Promise<boolean> {
    const submittedAccount = form.submitForm()
    if (!submittedAccount) return false
    return runWithErrorToast(
      "Saving the sending account",
      t("mailAccount.saveFailed"),
      async () => {
        await mailAccountStore.saveAccount(submittedAccount)
        form.markSaved()
      }
    )
  }

  const [saveAndSendTest, isBusy] = useAsyncAction(async () => {
    const submittedEditCount = form.getEditCount()
    if (!isSaved && !(await saveAccount())) return
    Keyboard.dismiss()
    setTestProblem(null)
    const problem = await mailAccountStore.sendTestMessage()
    if (problem) {
      setTestProblem(problem)
      scrollToTop()
    } else {
      showToast("success", t("mail.testSent", { address: mailAccountStore.recipient }))
      // Leaving would discard the edits made during the test.
      if (form.getEditCount() === submittedEditCount) exitScreen()
    }
  })

  /** A failure concerns the stored account, so it is hidden once the form names another provider. */
  function renderFailure(): ReactNode {
    if (isBusy || account?.provider !== provider) return null
    if (testProblem !== null) {
      const title = t("mailAccount.savedWithoutTest")
      return (
        <Banner tone="error" title={title} message={describeMailFailure(testProblem, provider)} />
      )
    }
    const { lastSendResult } = intruderSettings.value
    if (lastSendResult === null || lastSendResult === "sent") return null
    const message = describeMailFailure(lastSendResult, provider)
    return <Banner tone="error" title={t("intruderStatus.email.failing")} message={message} />
  }

  const presetTitle = t("mailAccount.presetTitle", {
    provider: t(`mailAccount.provider.${provider}`),
  })
  const header = (
    <Header title={provider === "other" ? t("mailAccount.title") : presetTitle}>
      {account && (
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

  const submitLabel = t(isSaved ? "mail.sendTest" : "mailAccount.saveAndTest")
  const footer = (
    <Button
      label={isBusy ? t("mail.status.sending") : submitLabel}
      isBusy={isBusy}
      onPress={saveAndSendTest}
    />
  )

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {renderFailure()}
        <Section note={t("mailAccount.passwordNote")}>
          <AddressStep form={form} recipient={intruderSettings.value.email} />
          <ProviderStep form={form} />
          <PasswordStep form={form} isSaved={isSaved} onSubmit={saveAndSendTest} />
        </Section>
        {form.isPresetDetected && (
          <Button
            variant="plain"
            label={t("mailAccount.useCustomServer")}
            onPress={() => form.updateValues((current) => changeProvider(current, "other"))}
          />
        )}
      </View>
      {discardSheet}
    </Screen>
  )
})

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
