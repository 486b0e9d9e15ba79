import type { ReactNode } from "react"

import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

import { Icon, type IconName, Text, Touchable } from "../base"

type MethodButtonProps = { icon: IconName; label: string; onPress: () => void }

/** Switches between the canvas and the keypad. */
export function MethodButton({ icon, label, onPress }: MethodButtonProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} weight="bold" />
      <Text variant="secondary" weight="medium" maxFontSizeMultiplier={maxFontScales.small}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.xs,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.round,
    backgroundColor: colors.controlBackground,
  },
}))
