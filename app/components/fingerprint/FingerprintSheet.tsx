import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner, Button, ButtonRow, Sheet, Text } from "@/components/base"
import { useOpenSettingsPage } from "@/components/permissions/useOpenSettingsPage"

type FingerprintSheetProps = { isEnrolled: boolean; onConfirm: () => void; onClose: () => void }

/** Asks for a fingerprint to be enrolled, and then for consent to what else will unlock. */
export function FingerprintSheet({
  isEnrolled,
  onConfirm,
  onClose,
}: FingerprintSheetProps): ReactNode {
  const { t } = useTranslation()
  const openSettingsPage = useOpenSettingsPage()

  function handleConfirm(): void {
    onClose()
    onConfirm()
  }

  if (!isEnrolled) {
    return (
      <Sheet
        title={t("lockOptions.fingerprint.enrollTitle")}
        onClose={onClose}
        footer={
          <Button
            label={t("protection.openSettings")}
            onPress={() => openSettingsPage("security")}
          />
        }
      >
        <Text color="textSecondary">{t("lockOptions.fingerprint.enrollMessage")}</Text>
      </Sheet>
    )
  }
  return (
    <Sheet
      title={t("lockOptions.fingerprint.confirmTitle")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t("common.cancel")} onPress={onClose} />
          <Button label={t("lockOptions.fingerprint.confirm")} onPress={handleConfirm} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{t("lockOptions.fingerprint.benefit")}</Text>
      <Banner tone="warning" message={t("lockOptions.fingerprint.warning")} />
    </Sheet>
  )
}
