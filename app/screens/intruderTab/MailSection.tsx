import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, showToast } from "@/components/base"
import { LinkRow, Section, SwitchRow } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { RecipientSheet } from "./RecipientSheet"

export const MailSection = observer(function MailSection() {
  const { t } = useTranslation()
  const { intruderSettings, mailAccountStore } = useRootStore().intruder
  const settings = intruderSettings.value
  const navigation = useStackNavigation()
  const [recipientRequest, setRecipientRequest] = useState<{ onSaved?: () => void } | null>(null)
  const { account, isUnreadable } = mailAccountStore

  function openAccount(): void {
    navigation.navigate("MailAccount")
  }

  /** Asks for the recipient first if there is none. */
  function runWithRecipient(action: () => void): void {
    if (settings.email === "") setRecipientRequest({ onSaved: action })
    else action()
  }

  function enableEmail(): void {
    intruderSettings.updateValue({ emailEnabled: true })
    if (!account) openAccount()
  }

  const [sendTest, isSending] = useAsyncAction(async () => {
    const result = await mailAccountStore.sendTestMessage(settings.email)
    if (result === "sent") showToast("success", t("mail.testSent"))
    else showToast("error", t(`mail.failure.${result}`))
  })

  return (
    <>
      <Section title={t("mail.section")}>
        <SwitchRow
          icon="envelopeSimple"
          label={t("mail.enable")}
          value={settings.emailEnabled}
          onChange={(isOn) =>
            isOn
              ? runWithRecipient(enableEmail)
              : intruderSettings.updateValue({ emailEnabled: false })
          }
        />
        <LinkRow
          icon="tray"
          label={t("mail.recipient")}
          description={settings.email || undefined}
          descriptionLineCount={1}
          value={settings.email ? undefined : t("common.notSet")}
          onPress={() => setRecipientRequest({})}
        />
        <LinkRow
          icon="at"
          label={t("mailAccount.title")}
          value={t(account ? `mailAccount.provider.${account.provider}` : "common.notSet")}
          onPress={openAccount}
        />
        <LinkRow
          icon="paperPlaneTilt"
          label={t("mail.sendTest")}
          value={isSending ? t("mail.testPending") : undefined}
          isBusy={isSending}
          onPress={() => runWithRecipient(account ? sendTest : openAccount)}
        />
      </Section>
      {settings.emailEnabled && !account && (
        <Banner
          tone="warning"
          title={t("mail.accountMissingTitle")}
          message={t(isUnreadable ? "mail.accountUnreadableMessage" : "mail.accountMissingMessage")}
          actions={[{ label: t("mail.addAccount"), onPress: openAccount }]}
        />
      )}
      {recipientRequest && (
        <RecipientSheet {...recipientRequest} onClose={() => setRecipientRequest(null)} />
      )}
    </>
  )
})
