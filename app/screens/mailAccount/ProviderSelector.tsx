import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { MAIL_PROVIDERS, type MailProvider } from "@core/mail/providers"
import { Sheet } from "@/components/base"
import { LinkRow, RadioRow, Section } from "@/components/settings"

type ProviderSelectorProps = { provider: MailProvider; onSelect: (provider: MailProvider) => void }

export function ProviderSelector({ provider, onSelect }: ProviderSelectorProps): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t("mailAccount.providerLabel")

  function selectProvider(option: MailProvider): void {
    setIsOpen(false)
    onSelect(option)
  }

  return (
    <>
      <Section>
        <LinkRow
          label={label}
          value={t(`mailAccount.provider.${provider}`)}
          onPress={() => setIsOpen(true)}
        />
      </Section>
      {isOpen && (
        <Sheet title={label} isPadded={false} onClose={() => setIsOpen(false)}>
          {MAIL_PROVIDERS.map((option) => (
            <RadioRow
              key={option}
              label={t(`mailAccount.provider.${option}`)}
              isSelected={option === provider}
              onPress={() => selectProvider(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  )
}
