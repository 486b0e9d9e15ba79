import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { PERMISSION_ICONS } from "@/components/permissions/permissionIcons"
import { LinkRow, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { areCardsEnabled } from "@/models/widgets/widgetSettings"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import type { Permission } from "@/services/permissions/PermissionService"

/** One banner that leads to the step of each missing permission that an enabled feature needs. */
export const MissingPermissionsBanner = observer(function MissingPermissionsBanner() {
  const { t } = useTranslation()
  const { intruderSettings } = useRootStore().intruder
  const { permissionStore } = useRootStore().lock
  const { widgetSettings } = useRootStore().widgets
  const navigation = useStackNavigation()
  const isNeeded: Record<Permission, boolean> = {
    overlay: true,
    accessibility: true,
    camera: intruderSettings.value.enabled,
    notifications: true,
    location: intruderSettings.value.enabled && intruderSettings.value.locationEnabled,
    notificationAccess: areCardsEnabled(widgetSettings.value),
  }
  const permissions = permissionStore.missingPermissions.filter((name) => isNeeded[name])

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
    <>
      <Banner
        tone="warning"
        title={t("home.missingPermissionsTitle", { count: permissions.length })}
        message={t("home.missingPermissionsMessage")}
      />
      <Section>
        {permissions.map((permission) => (
          <LinkRow
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            label={t(`permissions.${permission}.name`)}
            onPress={() => openStep(permission)}
          />
        ))}
      </Section>
    </>
  )
})
