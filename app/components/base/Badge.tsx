import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { radius, spacing, type Tone, useColors } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Text } from "./Text"

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName }

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors()
  const color = tone ?? "textSecondary"
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.controlBackground
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} weight="bold" />}
      <Text variant="caption" weight="semiBold" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
})
