import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Screen, showToast } from "@/components/base"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { LinkRow, Section } from "@/components/settings"
import { StorageBanners } from "@/components/storage/StorageBanners"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useServices } from "@/services/useServices"

import { MasterSwitch } from "./MasterSwitch"
import { SetupChecklist } from "./SetupChecklist"
import { UnlockMethodSection } from "./UnlockMethodSection"

export const LockTabScreen = observer(function LockTabScreen() {
  const { t } = useTranslation()
  const { intruderSettings } = useRootStore().intruder
  const { lockStore, permissionStore } = useRootStore().lock
  const { lock } = useServices()
  const navigation = useStackNavigation()
  const missingPermission = permissionStore.missingPermissions.find(
    (permission) => permission !== "camera" || intruderSettings.value.enabled
  )

  function handleLockNow(): void {
    if (lockStore.isEnabled) lock.requestLock()
    else showToast("error", t("home.enableFirst"))
  }

  return (
    <Screen tabTitle={t("home.tabs.LockTab")}>
      <StorageBanners />
      {missingPermission && (
        <PermissionBanner
          permission={missingPermission}
          onTurnOn={() => navigation.navigate("Permission", { permission: missingPermission })}
        />
      )}
      <MasterSwitch />
      <SetupChecklist />
      <UnlockMethodSection />
      <Section>
        <LinkRow icon="deviceMobile" label={t("home.lockNow")} onPress={handleLockNow} />
        <LinkRow
          icon="shieldCheck"
          label={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Section>
    </Screen>
  )
})
