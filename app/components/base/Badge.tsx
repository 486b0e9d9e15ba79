import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { maxFontScales, radius, spacing, type Tone, useColors } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Text } from "./Text"

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName; isFilled?: boolean }

export function Badge({ label, tone, icon, isFilled }: BadgeProps): ReactNode {
  const colors = useColors()
  const toneColor = tone ?? "textSecondary"
  const tintColor = tone ? (`${tone}Tint` as const) : "controlBackground"
  const color = isFilled ? "card" : toneColor
  const backgroundColor = colors[isFilled ? toneColor : tintColor]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} weight="bold" />}
      <Text
        variant="caption"
        weight="semiBold"
        isTabular
        color={color}
        maxFontSizeMultiplier={maxFontScales.medium}
      >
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
