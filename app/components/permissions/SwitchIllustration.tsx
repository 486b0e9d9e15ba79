import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { createThemedStyles, maxFontScales, radius, spacing, wallpaperColors } from "@/theme"

import { Icon, SwitchIndicator, Text } from "../base"
import { Flourish } from "../gesture/Flourish"

const LOGO_SIZE = 28
const TEXT_PROPS = { variant: "secondary", maxFontSizeMultiplier: maxFontScales.small } as const

/** Draws the page of Android's Settings: the app to choose, and the switch to turn on. */
export function SwitchIllustration({
  permission,
}: {
  permission: "overlay" | "accessibility"
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const listName = t(`permissions.${permission}.settings.list`)
  const switchName = t(`permissions.${permission}.settings.switch`)
  return (
    <View
      accessible
      role="img"
      aria-label={t("permissions.illustration", { listName, switchName })}
      style={styles.backdrop}
    >
      <Text
        {...TEXT_PROPS}
        aria-hidden
        variant="caption"
        weight="semiBold"
        color="primary"
        isCentered
      >
        {t("permissions.illustrationCaption")}
      </Text>
      <View aria-hidden style={styles.phone}>
        <Text {...TEXT_PROPS} variant="caption" color="textSecondary" style={styles.listName}>
          {listName}
        </Text>
        <View style={styles.row}>
          <View style={styles.logo}>
            <Flourish size={20} color={wallpaperColors.primary} lineWidth={1.6} />
          </View>
          <Text {...TEXT_PROPS} weight="semiBold" style={styles.label}>
            {t("common.appName")}
          </Text>
          <Icon name="caretRight" size={16} color="textSecondary" />
        </View>
        <View style={[styles.row, styles.switchRow]}>
          <Text {...TEXT_PROPS} weight="medium" style={styles.label}>
            {switchName}
          </Text>
          <SwitchIndicator isOn />
        </View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.primaryTint,
  },
  phone: {
    width: "100%",
    maxWidth: 300,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    borderWidth: 3,
    borderBottomWidth: 0,
    borderColor: colors.track,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  listName: { marginHorizontal: spacing.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.sm,
  },
  label: { flex: 1 },
  logo: {
    alignItems: "center",
    justifyContent: "center",
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radius.round,
    backgroundColor: wallpaperColors.background,
  },
  switchRow: {
    marginHorizontal: -spacing.lg,
    paddingVertical: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: "0 3px 10px rgba(0, 0, 0, 0.16)",
  },
}))
