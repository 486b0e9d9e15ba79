import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { useLockToggle } from "@/components/protection/useLockToggle"
import { useRootStore } from "@/models/useRootStore"

/** Offers to enable the lock, or names the first requirement that prevents it. */
export const LockOffBanner = observer(function LockOffBanner() {
  const { t } = useTranslation()
  const missingRequirement = useRootStore().lock.lockStore.missingRequirements.at(0)
  const toggleLock = useLockToggle()

  return (
    <Banner
      tone="warning"
      icon="shieldSlash"
      title={t("protection.offTitle")}
      message={t(
        missingRequirement ? `home.refusal.${missingRequirement}` : "protection.offMessage"
      )}
      actions={missingRequirement ? [] : [{ label: t("protection.turnOn"), onPress: toggleLock }]}
    />
  )
})
