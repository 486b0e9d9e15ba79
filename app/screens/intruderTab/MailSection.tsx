import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { RecipientSheet } from "@/components/intruder/RecipientSheet"
import { LinkRow, Section, SwitchRow } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { useTestMessage } from "./useTestMessage"

export const MailSection = observer(function MailSection() {
  const { t } = useTranslation()
  const { intruderSettings, mailAccountStore } = useRootStore().intruder
  const navigation = useStackNavigation()
  const { sendTest, isSending } = useTestMessage()
  const [isRecipientOpen, setIsRecipientOpen] = useState(false)
  const { account, recipient } = mailAccountStore

  function openAccount(): void {
    navigation.navigate("MailAccount")
  }

  function setEmailEnabled(emailEnabled: boolean): void {
    // Saving the first account turns e-mail on.
    if (emailEnabled && !account) openAccount()
    else intruderSettings.updateValue({ emailEnabled })
  }

  return (
    <>
      <Section title={t("mail.section")}>
        <SwitchRow
          icon="envelopeSimple"
          label={t("mail.enable")}
          value={intruderSettings.value.emailEnabled}
          onChange={setEmailEnabled}
        />
        <LinkRow
          icon="at"
          label={t("mailAccount.title")}
          value={t(account ? `mailAccount.provider.${account.provider}` : "common.notSet")}
          onPress={openAccount}
        />
        <LinkRow
          icon="tray"
          label={t("mail.recipient")}
          description={recipient || undefined}
          descriptionLineCount={1}
          value={recipient ? undefined : t("common.notSet")}
          onPress={() => setIsRecipientOpen(true)}
        />
        <LinkRow
          icon="paperPlaneTilt"
          label={t("mail.sendTest")}
          value={isSending ? t("mail.status.sending") : undefined}
          isBusy={isSending}
          onPress={account ? sendTest : openAccount}
        />
        <LinkRow
          icon="question"
          label={t("help.missingAlerts.link")}
          onPress={() => navigation.navigate("HelpTopic", { topic: "missingAlerts" })}
        />
      </Section>
      {isRecipientOpen && <RecipientSheet onClose={() => setIsRecipientOpen(false)} />}
    </>
  )
})
