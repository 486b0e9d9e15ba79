import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import { type Permission, SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"
import { useContentSize } from "@/utils/useContentSize"

import { Badge, type BadgeProps } from "../base"
import { Row, Section } from "../settings"
import { PERMISSION_ICONS } from "./permissionIcons"

type PermissionListProps = { currentPermission: Permission; laterPermissions: Permission[] }

/** The live status of the current permission, among the other set-up permissions if they fit. */
export const PermissionList = observer(function PermissionList({
  currentPermission,
  laterPermissions,
}: PermissionListProps) {
  const { t } = useTranslation()
  const { permissionStore } = useRootStore().lock
  const { hasNarrowPanes, isLandscape, isTall } = useContentSize()
  const isSetupPermission = SETUP_PERMISSIONS.some((name) => name === currentPermission)
  const listedPermissions =
    isSetupPermission && (isTall || isLandscape) ? SETUP_PERMISSIONS : [currentPermission]

  function getBadge(permission: Permission): BadgeProps {
    if (permissionStore.isGranted(permission)) {
      return { label: t("permissions.status.allowed"), tone: "primary", icon: "check" }
    }
    if (laterPermissions.includes(permission)) return { label: t("permissions.status.later") }
    return { label: t("permissions.status.notYet"), tone: "warning" }
  }

  return (
    <Section>
      {listedPermissions.map((permission) => (
        <Row
          key={permission}
          icon={hasNarrowPanes ? undefined : PERMISSION_ICONS[permission]}
          label={t(`permissions.${permission}.name`)}
          accessory={<Badge {...getBadge(permission)} />}
        />
      ))}
    </Section>
  )
})
