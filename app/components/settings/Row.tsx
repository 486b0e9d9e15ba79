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
  /** Omitted when the text is large, to leave the width to the label. */
  icon?: IconName
}

type RowProps = RowLabelProps &
  Pick<TouchableProps, "role" | "aria-checked" | "aria-busy"> & {
    /** Follows the label, or moves under it when the text is large. */
    value?: string
    /** Is placed like `value`. */
    badge?: ReactNode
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
  badge,
  color,
  leading,
  children,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isTextLarge = useIsTextLarge()
  const content = (
    <>
      {leading}
      {icon && !isTextLarge && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
        {value !== undefined && isTextLarge && (
          <Text variant="secondary" color="textSecondary">
            {value}
          </Text>
        )}
        {badge !== undefined && isTextLarge && <View style={styles.badge}>{badge}</View>}
      </View>
      {value !== undefined && !isTextLarge && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {!isTextLarge && badge}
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
  badge: { alignSelf: "flex-start", marginTop: spacing.xxs },
  texts: { flex: 1, paddingVertical: spacing.sm },
})
