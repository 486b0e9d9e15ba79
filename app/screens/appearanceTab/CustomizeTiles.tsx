import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon, Text, Touchable } from "@/components/base"
import { LinkRow, Section } from "@/components/settings"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

const LINKS = [
  { screen: "WallpaperPicker", icon: "image", labelKey: "wallpaper.title" },
  { screen: "ClockSettings", icon: "clock", labelKey: "clock.title" },
  { screen: "TrailSettings", icon: "scribbleLoop", labelKey: "appearance.trail" },
] as const

/** Three tiles side by side, or three rows when the text is too large for that. */
export function CustomizeTiles(): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const styles = useStyles()

  if (useIsTextLarge()) {
    return (
      <Section>
        {LINKS.map(({ screen, icon, labelKey }) => (
          <LinkRow
            key={screen}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Section>
    )
  }

  return (
    <View style={styles.tiles}>
      {LINKS.map(({ screen, icon, labelKey }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.tile}>
          <Icon name={icon} size={24} color="primary" weight="duotone" />
          <Text variant="secondary" weight="medium" isCentered>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: "row", gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}))
