import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/base"
import { SwitchRow } from "@/components/settings"
import { useSaveLockOptions } from "@/components/storage/useSaveLockOptions"

export function PhoneAppRow({ isAllowed }: { isAllowed: boolean }): ReactNode {
  const { t } = useTranslation()
  const [saveLockOptions] = useSaveLockOptions()
  const [isWarningOpen, setIsWarningOpen] = useState(false)

  function handleChange(shouldAllow: boolean): void {
    if (shouldAllow) setIsWarningOpen(true)
    else void saveLockOptions({ isPhoneAppAllowed: false })
  }

  return (
    <>
      <SwitchRow
        icon="phone"
        label={t("lockOptions.phoneApp.label")}
        description={t(
          isAllowed ? "lockOptions.phoneApp.enabledHint" : "lockOptions.phoneApp.disabledHint"
        )}
        value={isAllowed}
        onChange={handleChange}
      />
      {isWarningOpen && (
        <ConfirmSheet
          title={t("lockOptions.phoneApp.confirmTitle")}
          message={t("lockOptions.phoneApp.warning")}
          confirmLabel={t("lockOptions.phoneApp.confirm")}
          onConfirm={() => saveLockOptions({ isPhoneAppAllowed: true })}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  )
}
