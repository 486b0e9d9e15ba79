import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { findSetupPageUrl } from "@core/mail/accountForm"
import { Button, openExternalUrl } from "@/components/base"

import { ServerFields } from "./ServerFields"
import { SetupStep } from "./SetupStep"
import type { AccountForm } from "./useAccountForm"

export function ProviderStep({ form }: { form: AccountForm }): ReactNode {
  const { t } = useTranslation()
  const { guide, values } = form

  function renderControls(): ReactNode {
    if (guide === "other") return <ServerFields form={form} />
    const url = findSetupPageUrl(values)
    if (guide === "unknown" || url === null) return null
    return (
      <Button
        variant="outlined"
        label={t(`mailAccount.guide.${guide}.link`)}
        onPress={() => openExternalUrl(url)}
      />
    )
  }

  return (
    <SetupStep
      number={2}
      title={t(`mailAccount.guide.${guide}.title`)}
      description={t(`mailAccount.guide.${guide}.description`)}
    >
      {renderControls()}
    </SetupStep>
  )
}
