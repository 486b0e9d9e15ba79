import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import { isSpecialPermission, type Permission } from "@/services/permissions/PermissionService"
import { spacing } from "@/theme"
import { logError } from "@/utils/logger"
import { useAsyncAction } from "@/utils/useAsyncAction"
import { useContentSize } from "@/utils/useContentSize"

import { Banner, Button, Illustration, Screen, showToast, Text } from "../base"
import { DisclosureSheet, hasDisclosure } from "./DisclosureSheet"
import { PERMISSION_ICONS } from "./permissionIcons"
import { PermissionList } from "./PermissionList"
import { RestrictedSettingsHelp } from "./RestrictedSettingsHelp"
import { useOpenSettingsPage } from "./useOpenSettingsPage"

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
  const openSettingsPage = useOpenSettingsPage()
  const { hasNarrowPanes, isLandscape, isTall } = useContentSize()
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false)
  const isGranted = permissionStore.isGranted(permission)
  const promptStatus = permissionStore.promptStatuses[permission]
  const isBlocked = promptStatus === "blocked"
  const isUnanswered = promptStatus === "unanswered"

  // Android cancels a prompt that is requested while another is open.
  const [requestPermission] = useAsyncAction(async () => {
    if (isSpecialPermission(permission)) return openSettingsPage(permission)
    return permissionStore.requestPermission(permission).catch(reportRequestFailure)
  })

  function reportRequestFailure(error: unknown): void {
    logError(`Requesting the permission ${permission}`, error)
    showToast("error", t("permissions.requestFailed"))
  }

  function openAppInfo(): void {
    void openSettingsPage("appInfo")
  }

  function handleAllow(): void {
    if (isBlocked) openAppInfo()
    else if (hasDisclosure(permission)) setIsDisclosureOpen(true)
    else void requestPermission()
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

  const explanation = (
    <>
      <Text color="textSecondary">{t(`permissions.${permission}.reason`)}</Text>
      {isSpecialPermission(permission) && !isGranted && (
        <RestrictedSettingsHelp onOpenAppInfo={openAppInfo} />
      )}
    </>
  )

  const introduction = (
    <View style={styles.introduction}>
      {!isLandscape && !isBlocked && !isUnanswered && (
        <Illustration icon={PERMISSION_ICONS[permission]} size={isTall ? 144 : 96} />
      )}
      <Text role="heading" variant="headline" style={!isLandscape && styles.spacedHeadline}>
        {t(`permissions.${permission}.headline`)}
      </Text>
      {!hasNarrowPanes && explanation}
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
      {isUnanswered && (
        <Banner
          tone="warning"
          title={t("permissions.unansweredTitle")}
          message={t("permissions.unansweredMessage")}
          actions={[{ label: t("permissions.openAppInfo"), onPress: openAppInfo }]}
        />
      )}
      {hasNarrowPanes && explanation}
      <PermissionList currentPermission={permission} laterPermissions={laterPermissions} />

      {isDisclosureOpen && hasDisclosure(permission) && (
        <DisclosureSheet
          permission={permission}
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
