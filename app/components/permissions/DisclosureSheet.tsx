import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Permission } from "@/services/permissions/PermissionService"

import { Button, ButtonRow, Sheet, Text } from "../base"

type DisclosedPermission = "accessibility" | "notificationAccess"

export function hasDisclosure(permission: Permission): permission is DisclosedPermission {
  return permission === "accessibility" || permission === "notificationAccess"
}

type DisclosureSheetProps = {
  permission: DisclosedPermission
  onAgree: () => void
  onClose: () => void
}

/** Google Play requires this disclosure, and consent, before the Settings page opens. */
export function DisclosureSheet({ permission, onAgree, onClose }: DisclosureSheetProps): ReactNode {
  const { t } = useTranslation()

  function handleAgree(): void {
    onClose()
    onAgree()
  }

  return (
    <Sheet
      title={t(`permissions.${permission}.disclosure.title`)}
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
      <Text color="textSecondary">{t(`permissions.${permission}.disclosure.usage`)}</Text>
      <Text color="textSecondary">{t(`permissions.${permission}.disclosure.promise`)}</Text>
      <Text weight="medium">{t("permissions.disclosure.directions")}</Text>
    </Sheet>
  )
}
