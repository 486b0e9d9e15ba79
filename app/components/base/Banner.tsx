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

/** Past either length, the message needs the banner's full width and the action goes under it. */
const MAX_INLINE_MESSAGE_LENGTH = 24
const MAX_INLINE_ACTION_LENGTH = 10

type BannerProps = {
  tone: Tone
  message: string
  title?: string
  icon?: IconName
  actions?: { label: string; onPress: () => void }[]
}

export function Banner({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  actions = [],
}: BannerProps): ReactNode {
  const colors = useColors()
  const isInline =
    !useIsTextLarge() &&
    message.length <= MAX_INLINE_MESSAGE_LENGTH &&
    actions.length === 1 &&
    actions[0].label.length <= MAX_INLINE_ACTION_LENGTH
  useAnnouncement(tone === "error" ? (title ?? message) : null)

  const buttons = actions.map(({ label, onPress }) => (
    <Touchable key={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="secondary" weight="bold" color={tone}>
        {label}
      </Text>
    </Touchable>
  ))

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.content}>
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
        </View>
        {isInline && buttons}
      </View>
      {!isInline && buttons.length > 0 && <View style={styles.actions}>{buttons}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.card },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, paddingVertical: spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
    marginTop: -spacing.md,
  },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
})
