import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Permission } from "@/services/permissions/PermissionService"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Text } from "../base"

type DisclosedPermission = "accessibility" | "notificationAccess"

export function hasDisclosure(permission: Permission): permission is DisclosedPermission {
  return permission === "accessibility" || permission === "notificationAccess"
}

/** Google Play requires this text, and consent to it, before the Settings page opens. */
export function Disclosure({ permission }: { permission: DisclosedPermission }): ReactNode {
  const { t } = useTranslation()
  const variant = useContentSize().isTall ? "body" : "secondary"
  return (
    <View style={styles.disclosure}>
      <Text variant={variant}>{t(`permissions.${permission}.disclosure.usage`)}</Text>
      <Text variant={variant} weight="semiBold">
        {t(`permissions.${permission}.disclosure.promise`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  disclosure: { gap: spacing.xs },
})
