import type { ReactNode } from "react"

import { createThemedStyles, radius, sizes } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Icon, type IconName, Touchable, type TouchableProps } from "../base"

type ShortcutButtonProps = TouchableProps & {
  icon: IconName
  iconWeight?: "fill" | "regular"
  label: string
  /** Inverts the colours. */
  isActive?: boolean
}

/** A round button in a corner of the lock screen. */
export function ShortcutButton({
  icon,
  iconWeight = "fill",
  label,
  isActive,
  ...touchableProps
}: ShortcutButtonProps): ReactNode {
  const styles = useStyles()
  const size = useContentSize().isTall ? sizes.row : sizes.touchTarget
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, { width: size, height: size }, isActive && styles.activeButton]}
    >
      <Icon name={icon} size={24} weight={iconWeight} color={isActive ? "background" : "text"} />
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.round,
    backgroundColor: colors.controlBackground,
  },
  activeButton: { backgroundColor: colors.text },
}))
