import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Icon, SwitchIndicator, Text, Touchable } from "@/components/base"
import { useLockToggle } from "@/components/protection/useLockToggle"
import { DimmedWallpaper } from "@/components/wallpaper/DimmedWallpaper"
import type { Verdict } from "@/models/lock/ProtectionStore"
import { useRootStore } from "@/models/useRootStore"
import { ColorsContext, radius, spacing, wallpaperColors } from "@/theme"

import { ProtectedHero } from "./ProtectedHero"

const VERDICT_STYLES = {
  protected: { icon: "shieldCheck", wallpaper: "forest" },
  checking: { icon: "lockSimple", wallpaper: "forest" },
  needsAttention: { icon: "shieldWarning", wallpaper: "ember" },
  off: { icon: "shieldSlash", wallpaper: "mist" },
} as const satisfies Record<Verdict, object>

/** The state of the lock, above its master switch. */
export const StatusCard = observer(function StatusCard() {
  const { t } = useTranslation()
  const { onboardingStore } = useRootStore()
  const { lockStore, protectionStore } = useRootStore().lock
  const toggleLock = useLockToggle()
  const { isEnabled } = lockStore
  const { verdict } = protectionStore
  const { icon, wallpaper } = VERDICT_STYLES[verdict]
  // The switch only looks disabled, so that a tap can say what is missing.
  const isUnavailable = !isEnabled && lockStore.missingRequirements.length > 0

  return (
    <ColorsContext value={wallpaperColors}>
      <View style={styles.card}>
        <DimmedWallpaper name={wallpaper} />
        <View style={styles.outline} />
        {verdict === "protected" && onboardingStore.hasJustPassedTrial ? (
          <ProtectedHero />
        ) : (
          <View style={styles.row}>
            <Icon name={icon} size={28} weight="fill" />
            <Text role="heading" variant="headline" style={styles.text}>
              {t(`home.verdict.${verdict}`)}
            </Text>
          </View>
        )}
        <Touchable
          role="switch"
          aria-checked={isEnabled}
          feedback="highlight"
          onPress={() => toggleLock()}
          style={styles.row}
        >
          <Text weight="medium" style={styles.text}>
            {t("home.lockEnabled")}
          </Text>
          <View style={isUnavailable && styles.unavailable}>
            <SwitchIndicator isOn={isEnabled} />
          </View>
        </Touchable>
      </View>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    overflow: "hidden",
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
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.md },
  text: { flex: 1 },
  unavailable: { opacity: 0.55 },
})
