import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { UnsplashCredit } from "@/models/appearance/appearanceSettings"
import { UNSPLASH_HOME_URL } from "@/services/wallpaperSearch/unsplashLinks"
import { spacing } from "@/theme"

import { ExternalLink } from "../base"

export function UnsplashCreditLinks({ credit }: { credit: UnsplashCredit }): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={styles.credit}>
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
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xxs,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
  },
  photographer: { maxWidth: "100%" },
})
