import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, ButtonRow, Sheet, Text } from "../base"

type AccessibilityDisclosureSheetProps = { onAgree: () => void; onClose: () => void }

/** Google Play requires this disclosure, and consent, before the accessibility settings open. */
export function AccessibilityDisclosureSheet({
  onAgree,
  onClose,
}: AccessibilityDisclosureSheetProps): ReactNode {
  const { t } = useTranslation()

  function handleAgree(): void {
    onClose()
    onAgree()
  }

  return (
    <Sheet
      title={t("permissions.disclosure.title")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t("permissions.disclosure.decline")}
            onPress={onClose}
          />
          <Button label={t("permissions.disclosure.agree")} onPress={handleAgree} />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{t("permissions.disclosure.usage")}</Text>
      <Text color="textSecondary">{t("permissions.disclosure.promise")}</Text>
      <Text weight="medium">{t("permissions.disclosure.directions")}</Text>
    </Sheet>
  )
}
