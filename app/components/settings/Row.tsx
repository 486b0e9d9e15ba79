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
    /** Follows the label, or moves under it when they need more than a line or the text is large. */
    value?: string
    /** A badge or a wide control. It follows the label, or moves under it when the text is large. */
    accessory?: ReactNode
    color?: ColorName
    leading?: ReactNode
    /** Stays at the end of the row. */
    children?: ReactNode
    onPress?: () => void
  }

export function Row({
  label,
  description,
  descriptionLineCount,
  icon,
  value,
  accessory,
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
      <View style={[styles.body, isTextLarge ? styles.stackedBody : styles.inlineBody]}>
        <View style={styles.texts}>
          <Text color={color}>{label}</Text>
          {description !== undefined && (
            <Text variant="secondary" color="textSecondary" numberOfLines={descriptionLineCount}>
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="secondary" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {isTextLarge && accessory}
      </View>
      {!isTextLarge && accessory}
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
  body: { flex: 1, paddingVertical: spacing.sm },
  inlineBody: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  stackedBody: { alignItems: "flex-start", gap: spacing.xxs },
  texts: { flexGrow: 1, maxWidth: "100%" },
  value: { maxWidth: "100%" },
})
