import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Permission } from "@/services/permissions/PermissionService"

import { ConfirmSheet, Text } from "../base"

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
  return (
    <ConfirmSheet
      title={t(`permissions.${permission}.disclosure.title`)}
      message={t(`permissions.${permission}.disclosure.usage`)}
      confirmLabel={t("permissions.disclosure.agree")}
      cancelLabel={t("permissions.disclosure.decline")}
      confirmVariant="filled"
      onConfirm={onAgree}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`permissions.${permission}.disclosure.promise`)}</Text>
      <Text weight="medium">{t("permissions.disclosure.directions")}</Text>
    </ConfirmSheet>
  )
}
