import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon, Text, useAnnouncement } from "@/components/base"
import { maxFontScales, radius, spacing, wallpaperColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

/** Ends onboarding, at the top of the status card. */
export function ProtectedHero(): ReactNode {
  const { t } = useTranslation()
  const { isLandscape, isTall } = useContentSize()
  const title = t("protection.protectedTitle")
  useAnnouncement(title)

  return (
    <View style={[styles.hero, isLandscape && styles.landscapeHero]}>
      <View style={[styles.halo, isTall && styles.largeHalo]}>
        <View style={styles.disc}>
          <Icon name="shieldCheck" size={isTall ? 64 : 32} color="background" weight="fill" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          isCentered={!isLandscape}
          maxFontSizeMultiplier={maxFontScales.small}
        >
          {title}
        </Text>
        <Text isCentered={!isLandscape}>{t("onboarding.completeMessage")}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  landscapeHero: { flexDirection: "row", paddingTop: spacing.md },
  halo: {
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: wallpaperColors.controlBackground,
  },
  largeHalo: { marginTop: spacing.sm, padding: spacing.md },
  disc: {
    padding: spacing.md,
    borderRadius: radius.round,
    backgroundColor: wallpaperColors.primary,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
})
