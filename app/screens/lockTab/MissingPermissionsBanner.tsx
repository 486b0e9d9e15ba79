import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import type { Permission } from "@/services/permissions/PermissionService"

/** One banner that leads to the step of each missing permission. */
export const MissingPermissionsBanner = observer(function MissingPermissionsBanner() {
  const { t } = useTranslation()
  const { intruderSettings } = useRootStore().intruder
  const { permissionStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const permissions = permissionStore.missingPermissions.filter(
    (permission) => permission !== "camera" || intruderSettings.value.enabled
  )

  function openStep(permission: Permission): void {
    navigation.navigate("Permission", { permission })
  }

  if (permissions.length === 0) return null
  if (permissions.length === 1) {
    return (
      <PermissionBanner permission={permissions[0]} onTurnOn={() => openStep(permissions[0])} />
    )
  }
  return (
    <Banner
      tone="warning"
      title={t("home.missingPermissionsTitle", { count: permissions.length })}
      message={t("home.missingPermissionsMessage")}
      actions={permissions.map((permission) => ({
        label: t(`permissions.${permission}.name`),
        onPress: () => openStep(permission),
      }))}
    />
  )
})
