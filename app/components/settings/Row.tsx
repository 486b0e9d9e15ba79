import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { type ColorName, spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Icon, type IconName, Text, Touchable, type TouchableProps } from "../base"
import { ROW_STYLE } from "./rowStyle"

export type RowLabelProps = {
  label: string
  description?: string
  descriptionLineCount?: number
  /** Omitted when the text is large, so that a long word still fits on a line. */
  icon?: IconName
}

type RowProps = RowLabelProps &
  Pick<TouchableProps, "role" | "aria-checked" | "aria-busy"> & {
    /** Follows the label, or moves under it when the text is large. */
    value?: string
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
  value,
  color,
  leading,
  children,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isTextLarge = useIsTextLarge()
  const subtitle = description ?? (isTextLarge ? value : undefined)
  const content = (
    <>
      {leading}
      {icon && !isTextLarge && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && !isTextLarge && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  )

  if (!onPress) return <View style={ROW_STYLE}>{content}</View>
  return (
    <Touchable
      {...accessibilityProps}
      feedback="highlight"
      onPress={() => onPress()}
      style={ROW_STYLE}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  value: { maxWidth: "38%", marginLeft: -spacing.xs },
  texts: { flex: 1, paddingVertical: spacing.sm },
})
