import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { radius, sizes, spacing, type Tone, useColors } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useAnnouncement } from "./useAnnouncement"

const TONE_ICONS: Record<Tone, IconName> = {
  primary: "info",
  warning: "warning",
  error: "warningCircle",
}

type BannerProps = {
  tone: Tone
  message: string
  title?: string
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Banner({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const colors = useColors()
  const isTextLarge = useIsTextLarge()
  useAnnouncement(tone === "error" ? (title ?? message) : null)

  const actionButton = action && (
    <Touchable onPress={action.onPress} style={styles.action}>
      <Text variant="secondary" weight="semiBold" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  )

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} weight="fill" />
      <View accessible style={styles.texts}>
        {title !== undefined && (
          <Text variant="secondary" weight="semiBold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        {isTextLarge && actionButton}
      </View>
      {!isTextLarge && actionButton}{" "}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
})
