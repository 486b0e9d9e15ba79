import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { PERMISSION_ICONS } from "@/components/permissions/permissionIcons"
import { useLockToggle } from "@/components/protection/useLockToggle"
import { LinkRow, Section } from "@/components/settings"
import type { LockRequirement } from "@/models/lock/LockStore"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

/** What is left to do while the lock is off. */
export const SetupChecklist = observer(function SetupChecklist() {
  const { t } = useTranslation()
  const { lockStore, lockSettings } = useRootStore().lock
  const navigation = useStackNavigation()
  const setUpUnlockMode = useUnlockModeSetup()
  const toggleLock = useLockToggle()
  const isTimePinMode = lockSettings.value.unlockMode === "timePin"

  function renderRequirement(requirement: LockRequirement): ReactNode {
    switch (requirement) {
      case "recoveryPin":
        return (
          <LinkRow
            key={requirement}
            icon="key"
            label={t("home.setup.recoveryPin")}
            onPress={() => navigation.navigate("RecoveryPin")}
          />
        )
      case "unlockMethod":
        return (
          <LinkRow
            key={requirement}
            icon={isTimePinMode ? "clock" : "scribbleLoop"}
            label={t(isTimePinMode ? "home.setup.timePin" : "home.setup.gesture")}
            onPress={() => setUpUnlockMode(lockSettings.value.unlockMode)}
          />
        )
      default:
        return (
          <LinkRow
            key={requirement}
            icon={PERMISSION_ICONS[requirement]}
            label={t(`home.setup.${requirement}`)}
            onPress={() => navigation.navigate("Permission", { permission: requirement })}
          />
        )
    }
  }

  return (
    <Section title={t("home.setupTitle")}>
      {lockStore.missingRequirements.map(renderRequirement)}
      <LinkRow icon="power" label={t("home.setup.enable")} onPress={toggleLock} />
    </Section>
  )
})
