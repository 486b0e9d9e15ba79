import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon, type IconName, Text, Touchable } from "@/components/base"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { formatList } from "@/utils/formatList"

const MAX_BADGE_COUNT = 99

type TabButtonProps = {
  icon: IconName
  label: string
  badgeCount: number
  /** Shown as "!" while `badgeCount` is 0, and always read by a screen reader. */
  warning?: string
  isSelected: boolean
  onPress: () => void
}

export function TabButton({
  icon,
  label,
  badgeCount,
  warning,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const color = isSelected ? "primary" : "textSecondary"
  const name = badgeCount > 0 ? t("home.tabWithBadge", { label, count: badgeCount }) : label
  const countText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={warning === undefined ? name : formatList([name, warning])}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={24} color={color} weight={isSelected ? "fill" : "regular"} />
      <Text
        variant="caption"
        weight={isSelected ? "semiBold" : "regular"}
        color={color}
        maxFontSizeMultiplier={maxFontScales.small}
      >
        {label}
      </Text>
      {(badgeCount > 0 || warning !== undefined) && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="semiBold"
            color="onFill"
            isCentered
            allowFontScaling={false}
          >
            {badgeCount > 0 ? countText : "!"}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, height: sizes.row },
  badge: {
    position: "absolute",
    top: 2,
    left: "50%",
    minWidth: spacing.md,
    marginLeft: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.errorFill,
  },
}))
