import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import { isSpecialPermission, type Permission } from "@/services/permissions/PermissionService"
import { useAsyncAction } from "@/utils/useAsyncAction"
import { useContentSize } from "@/utils/useContentSize"

import {
  Banner,
  Button,
  Illustration,
  runWithErrorToast,
  Screen,
  Text,
  useAnnouncement,
} from "../base"
import { StepButtons } from "../steps/StepButtons"
import { StepIntroduction } from "../steps/StepIntroduction"
import { Disclosure, hasDisclosure } from "./Disclosure"
import { PERMISSION_ICONS } from "./permissionIcons"
import { PermissionList } from "./PermissionList"
import { RestrictedSettingsHelp } from "./RestrictedSettingsHelp"
import { SwitchIllustration } from "./SwitchIllustration"
import { useOpenSettingsPage } from "./useOpenSettingsPage"

type PermissionStepProps = {
  permission: Permission
  /** The permissions that the following steps ask for. */
  laterPermissions: Permission[]
  header: ReactNode
  /** The next step is about to open by itself, so there is no Continue. */
  isAdvancing?: boolean
  /** Called by both Continue and Not now. */
  onContinue: () => void
}

export const PermissionStep = observer(function PermissionStep({
  permission,
  laterPermissions,
  header,
  isAdvancing,
  onContinue,
}: PermissionStepProps) {
  const { t } = useTranslation()
  const { permissionStore } = useRootStore().lock
  const openSettingsPage = useOpenSettingsPage()
  const { hasNarrowPanes, isLandscape, isTall } = useContentSize()
  const needsConsent = hasDisclosure(permission)
  const isGranted = permissionStore.isGranted(permission)
  const promptStatus = permissionStore.promptStatuses[permission]
  const isBlocked = promptStatus === "blocked"
  const isUnanswered = promptStatus === "unanswered"
  useAnnouncement(isAdvancing ? t("permissions.advancing") : null)

  // Android cancels a prompt that is requested while another is open.
  const [requestPermission] = useAsyncAction(async () => {
    if (isSpecialPermission(permission)) return openSettingsPage(permission)
    await runWithErrorToast(
      `Requesting the permission ${permission}`,
      t("permissions.requestFailed"),
      () => permissionStore.requestPermission(permission)
    )
  })

  function openAppInfo(): void {
    void openSettingsPage("appInfo")
  }

  function getAllowLabel(): string {
    if (isBlocked) return t("permissions.openAppInfo")
    return t(needsConsent ? "permissions.agree" : `permissions.${permission}.action`)
  }

  function renderFooter(): ReactNode {
    if (isAdvancing) {
      return <Banner tone="primary" icon="checkCircle" message={t("permissions.advancing")} />
    }
    if (isGranted) return <Button label={t("common.continue")} onPress={onContinue} />
    return (
      <StepButtons>
        <Button label={getAllowLabel()} onPress={isBlocked ? openAppInfo : requestPermission} />
        <Button variant="plain" label={t("common.notNow")} onPress={onContinue} />
      </StepButtons>
    )
  }

  const restrictedHelp = isSpecialPermission(permission) && !isGranted && <RestrictedSettingsHelp />
  const explanation = !needsConsent && (
    <>
      <Text color="textSecondary">{t(`permissions.${permission}.reason`)}</Text>
      {restrictedHelp}
    </>
  )

  const switchIllustration = (permission === "overlay" || permission === "accessibility") && (
    <SwitchIllustration permission={permission} />
  )
  const iconIllustration = !isBlocked && !isUnanswered && (
    <Illustration icon={PERMISSION_ICONS[permission]} size={isTall ? 144 : 96} />
  )

  // No illustration precedes a disclosure, which has to be in view with its button.
  const introduction = (
    <StepIntroduction
      illustration={!needsConsent && (switchIllustration || iconIllustration)}
      headline={t(`permissions.${permission}.headline`)}
    >
      {!hasNarrowPanes && explanation}
    </StepIntroduction>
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
      {needsConsent && <Disclosure permission={permission} />}
      {(needsConsent || isLandscape) && switchIllustration}
      {needsConsent && restrictedHelp}
      {hasNarrowPanes && explanation}
      <PermissionList currentPermission={permission} laterPermissions={laterPermissions} />
    </Screen>
  )
})
