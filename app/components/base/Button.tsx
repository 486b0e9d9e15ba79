import type { ReactNode } from "react"

import { type ColorName, createThemedStyles, radius, sizes, spacing } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Spinner } from "./Spinner"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

const LABEL_COLORS = {
  filled: "onFill",
  outlined: "primary",
  plain: "primary",
  destructive: "onFill",
  inverted: "background",
} satisfies Record<string, ColorName>

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  icon?: IconName
  isDisabled?: boolean
  isBusy?: boolean
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles()
  const color = LABEL_COLORS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} weight="bold" />}
      <Text weight="semiBold" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.primaryFill },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  plain: {},
  destructive: { backgroundColor: colors.errorFill },
  inverted: { backgroundColor: colors.text },
}))
