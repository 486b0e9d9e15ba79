import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner, ConfirmSheet, Sheet, Text } from "@/components/base"
import { SettingsPageButton } from "@/components/permissions/SettingsPageButton"

type FingerprintSheetProps = { isEnrolled: boolean; onConfirm: () => void; onClose: () => void }

/** Asks for a fingerprint to be enrolled, and then for consent to what else will unlock. */
export function FingerprintSheet({
  isEnrolled,
  onConfirm,
  onClose,
}: FingerprintSheetProps): ReactNode {
  const { t } = useTranslation()

  if (!isEnrolled) {
    return (
      <Sheet
        title={t("lockOptions.fingerprint.enrollTitle")}
        onClose={onClose}
        footer={<SettingsPageButton label={t("protection.openSettings")} page="security" />}
      >
        <Text color="textSecondary">{t("lockOptions.fingerprint.enrollMessage")}</Text>
      </Sheet>
    )
  }
  return (
    <ConfirmSheet
      title={t("lockOptions.fingerprint.confirmTitle")}
      message={t("lockOptions.fingerprint.benefit")}
      confirmLabel={t("lockOptions.fingerprint.confirm")}
      confirmVariant="filled"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Banner tone="warning" message={t("lockOptions.fingerprint.warning")} />
    </ConfirmSheet>
  )
}
