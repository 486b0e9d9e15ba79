import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { type ColorName, sizes, spacing } from "@/theme"

import { Icon, type IconName, Text, Touchable, type TouchableProps } from "../base"

export type RowLabelProps = {
  label: string
  description?: string
  descriptionLineCount?: number
  icon?: IconName
}

type RowProps = RowLabelProps &
  Pick<TouchableProps, "role" | "aria-checked" | "aria-busy"> & {
    color?: ColorName
    leading?: ReactNode
    /** Follows the label. */
    children?: ReactNode
    onPress?: () => void
  }

export function Row({
  label,
  description,
  descriptionLineCount,
  icon,
  color,
  leading,
  children,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      {...accessibilityProps}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
})
