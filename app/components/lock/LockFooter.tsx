import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Shortcut } from "@core/unlock/lockStatus"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

import { Icon, type IconName, Text, Touchable } from "../base"

export const LOCK_FOOTER_HEIGHT = 80

const SHORTCUT_ICONS: Record<Shortcut, IconName> = { call: "phone", alarm: "alarm" }

export type FooterLink = { label: string; onPress: () => void }

type LockFooterProps = { link?: FooterLink; onOpenShortcut: (shortcut: Shortcut) => void }

export function LockFooter({ link, onOpenShortcut }: LockFooterProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()

  function renderShortcut(shortcut: Shortcut): ReactNode {
    return (
      <Touchable
        aria-label={t(`lock.shortcut.${shortcut}`)}
        onPress={() => onOpenShortcut(shortcut)}
        style={styles.shortcut}
      >
        <Icon name={SHORTCUT_ICONS[shortcut]} size={24} weight="fill" />
      </Touchable>
    )
  }

  return (
    <View style={styles.footer}>
      {renderShortcut("call")}
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Text
            variant="secondary"
            weight="medium"
            isCentered
            maxFontSizeMultiplier={maxFontScales.medium}
          >
            {link.label}
          </Text>
        </Touchable>
      )}
      {renderShortcut("alarm")}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: LOCK_FOOTER_HEIGHT,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  shortcut: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.row,
    height: sizes.row,
    borderRadius: radius.round,
    backgroundColor: colors.controlBackground,
  },
  link: {
    flexShrink: 1,
    justifyContent: "center",
    minWidth: 2 * sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}))
