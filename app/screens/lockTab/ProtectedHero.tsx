import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Illustration, Text, useAnnouncement } from "@/components/base"
import { maxFontScales, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

/** Ends onboarding, at the top of the status card. */
export function ProtectedHero(): ReactNode {
  const { t } = useTranslation()
  const { isLandscape, isTall } = useContentSize()
  const title = t("protection.protectedTitle")
  useAnnouncement(title)

  return (
    <View style={[styles.hero, isLandscape && styles.landscapeHero]}>
      <Illustration icon="shieldCheck" size={isTall ? 144 : 88} />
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
  texts: { flexShrink: 1, gap: spacing.xxs },
})
