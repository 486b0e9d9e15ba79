import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { UnsplashCredit } from "@/models/appearance/appearanceSettings"
import { UNSPLASH_HOME_URL } from "@/services/wallpaperSearch/unsplashLinks"
import { spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { ExternalLink } from "../base"

export function UnsplashCreditLinks({ credit }: { credit: UnsplashCredit }): ReactNode {
  const { t } = useTranslation()
  const isTextLarge = useIsTextLarge()
  return (
    <View style={[styles.credit, isTextLarge && styles.largeTextCredit]}>
      <View style={styles.photographer}>
        <ExternalLink label={t("unsplash.credit", { name: credit.name })} url={credit.profileUrl} />
      </View>
      <ExternalLink label={t("unsplash.creditSource")} url={UNSPLASH_HOME_URL} />
    </View>
  )
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: "row",
    columnGap: spacing.xxs,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
  },
  largeTextCredit: { flexWrap: "wrap", justifyContent: "center" },
  photographer: { flexShrink: 1 },
})
