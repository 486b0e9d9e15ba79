import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { AdBannerProps } from "@/services/ads/AdBanner"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

import { Icon, Text, Touchable } from "../base"

const CREATIVES = [
  { name: "timePin", icon: "clockCountdown", screen: "TimePin" },
  { name: "wallpaper", icon: "image", screen: "WallpaperPicker" },
  { name: "gestures", icon: "scribbleLoop", screen: "GestureManager" },
] as const

/** Promotes Paraph's own features. The creatives ship with the app, so nothing is requested. */
export function BundledAdBanner({ slotIndex, onOpenScreen }: AdBannerProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { name, icon, screen } = CREATIVES[slotIndex % CREATIVES.length]
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.small }
  return (
    <Touchable feedback="highlight" onPress={() => onOpenScreen(screen)} style={styles.banner}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text {...singleLine} variant="secondary" weight="medium">
          {t(`ads.${name}.headline`)}
        </Text>
        <Text {...singleLine} variant="caption" color="textSecondary">
          {t(`ads.${name}.action`)}
        </Text>
      </View>
      <Text {...singleLine} variant="caption" color="textSecondary" style={styles.label}>
        {t("ads.label")}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: sizes.row,
    paddingHorizontal: spacing.md,
  },
  icon: { padding: spacing.xs, borderRadius: radius.button, backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
  label: {
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: spacing.xxs,
  },
}))
