import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Icon, showToast, SwitchIndicator, Text, Touchable } from "@/components/base"
import { Wallpaper } from "@/components/wallpaper/Wallpaper"
import type { LockRequirement } from "@/models/lock/LockStore"
import { useRootStore } from "@/models/useRootStore"
import { ColorsContext, radius, spacing, wallpaperColors } from "@/theme"
import { useAsyncAction } from "@/utils/useAsyncAction"

const STATUS_BY_REQUIREMENT = {
  recoveryPin: "incomplete",
  unlockMethod: "incomplete",
  overlay: "permissionMissing",
  accessibility: "permissionMissing",
} as const satisfies Record<LockRequirement, string>

export const MasterSwitch = observer(function MasterSwitch() {
  const { t } = useTranslation()
  const { lockStore } = useRootStore().lock
  const { isEnabled } = lockStore
  const missingRequirement = isEnabled ? undefined : lockStore.missingRequirements.at(0)
  const offStatus = missingRequirement ? STATUS_BY_REQUIREMENT[missingRequirement] : "off"

  // The switch only looks disabled, so that a tap can say what is missing.
  const [toggleLock] = useAsyncAction(async () => {
    if (missingRequirement) showToast("error", t(`home.refusal.${missingRequirement}`))
    else
      await lockStore.setEnabled(!isEnabled).catch(() => showToast("error", t("home.switchFailed")))
  })

  return (
    <ColorsContext value={wallpaperColors}>
      <Touchable
        role="switch"
        aria-checked={isEnabled}
        onPress={() => toggleLock()}
        style={styles.card}
      >
        <Wallpaper source={{ kind: "bundled", name: isEnabled ? "forest" : "mist" }} hasPanel />
        <View style={styles.outline} />
        <View style={styles.icon}>
          <Icon name={isEnabled ? "shieldCheck" : "shieldSlash"} weight="fill" />
        </View>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="header">{t("home.lockEnabled")}</Text>
            <Text variant="secondary">{t(`home.status.${isEnabled ? "on" : offStatus}`)}</Text>
          </View>
          <View style={missingRequirement && styles.unavailable}>
            <SwitchIndicator isOn={isEnabled} />
          </View>
        </View>
      </Touchable>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    overflow: "hidden",
    padding: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: wallpaperColors.background,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: wallpaperColors.controlBackground,
    borderRadius: radius.hero,
  },
  icon: {
    alignSelf: "flex-start",
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: wallpaperColors.controlBackground,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  texts: { flex: 1 },
  unavailable: { opacity: 0.55 },
})
