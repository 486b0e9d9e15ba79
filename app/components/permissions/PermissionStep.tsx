import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import { isLockPermission, type Permission } from "@/services/permissions/PermissionService"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Banner, Button, Illustration, Screen, showToast, Text } from "../base"
import { AccessibilityDisclosureSheet } from "./AccessibilityDisclosureSheet"
import { PERMISSION_ICONS } from "./permissionIcons"
import { PermissionList } from "./PermissionList"
import { RestrictedSettingsHelp } from "./RestrictedSettingsHelp"

type PermissionStepProps = {
  permission: Permission
  /** The permissions that the following steps ask for. */
  laterPermissions: Permission[]
  header: ReactNode
  /** Called by both Continue and Not now. */
  onContinue: () => void
}

export const PermissionStep = observer(function PermissionStep({
  permission,
  laterPermissions,
  header,
  onContinue,
}: PermissionStepProps) {
  const { t } = useTranslation()
  const { permissionStore } = useRootStore().lock
  const { permissions } = useServices()
  const { isLandscape, isTall } = useContentSize()
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false)
  const isGranted = permissionStore.isGranted(permission)
  const isBlocked = permissionStore.blockedPermissions.includes(permission)
  const canBeRestricted = isLockPermission(permission)

  function reportOpenFailure(): void {
    showToast("error", t("permissions.openFailed"))
  }

  function requestPermission(): void {
    permissionStore.requestPermission(permission).catch(reportOpenFailure)
  }

  function openAppInfo(): void {
    permissions.openAppInfo().catch(reportOpenFailure)
  }

  function handleAllow(): void {
    if (isBlocked) openAppInfo()
    else if (permission === "accessibility") setIsDisclosureOpen(true)
    else requestPermission()
  }

  function renderFooter(): ReactNode {
    if (isGranted) return <Button label={t("common.continue")} onPress={onContinue} />
    const allowLabel = t(isBlocked ? "permissions.openAppInfo" : `permissions.${permission}.action`)
    return (
      <View>
        <Button label={allowLabel} onPress={handleAllow} />
        <Button variant="plain" label={t("common.notNow")} onPress={onContinue} />
      </View>
    )
  }

  const introduction = (
    <View style={styles.introduction}>
      {!isLandscape && !isBlocked && (
        <Illustration icon={PERMISSION_ICONS[permission]} size={isTall ? 144 : 96} />
      )}
      <Text role="heading" variant="headline" style={!isLandscape && styles.spacedHeadline}>
        {t(`permissions.${permission}.headline`)}
      </Text>
      <Text color="textSecondary">{t(`permissions.${permission}.reason`)}</Text>
      {canBeRestricted && !isGranted && <RestrictedSettingsHelp onOpenAppInfo={openAppInfo} />}
    </View>
  )

  return (
    <Screen leading={introduction} header={header} footer={renderFooter()}>
      {isBlocked && (
        <Banner
          tone="warning"
          title={t("permissions.blockedTitle")}
          message={t("permissions.blockedMessage", { name: t(`permissions.${permission}.name`) })}
        />
      )}
      <PermissionList currentPermission={permission} laterPermissions={laterPermissions} />

      {isDisclosureOpen && (
        <AccessibilityDisclosureSheet
          onAgree={requestPermission}
          onClose={() => setIsDisclosureOpen(false)}
        />
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.xs },
  spacedHeadline: { marginTop: spacing.sm },
})
