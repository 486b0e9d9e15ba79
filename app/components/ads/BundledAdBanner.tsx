import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"
import type { AdBannerProps } from "@/services/ads/AdBanner"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Icon, Text, Touchable } from "../base"
import { CREATIVES } from "./creatives"

/** Promotes features that the owner does not use yet. It makes no network request. */
export const BundledAdBanner = observer(function BundledAdBanner({
  slotIndex,
  onOpenScreen,
}: AdBannerProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const rootStore = useRootStore()
  const { hasNarrowPanes } = useContentSize()
  const creatives = CREATIVES.filter((creative) => creative.isRelevant(rootStore))
  if (creatives.length === 0) return null
  const { name, icon, route } = creatives[slotIndex % creatives.length]
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.small }
  return (
    <Touchable feedback="highlight" onPress={() => onOpenScreen(route)} style={styles.banner}>
      {!hasNarrowPanes && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <Text {...singleLine} variant="secondary" weight="medium">
          {t(`ads.${name}.headline`)}
        </Text>
        <View style={styles.details}>
          <Text {...singleLine} variant="caption" color="textSecondary" style={styles.label}>
            {t("ads.label")}
          </Text>
          <Text {...singleLine} variant="caption" color="textSecondary" style={styles.texts}>
            {t(`ads.${name}.action`)}
          </Text>
        </View>
      </View>
    </Touchable>
  )
})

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
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  label: {
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: spacing.xxs,
  },
}))
