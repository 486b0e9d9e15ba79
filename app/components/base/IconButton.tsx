import { StyleSheet } from "react-native"
import type { ReactNode } from "react"

import { type ColorName, radius, sizes } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Touchable } from "./Touchable"

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback="highlight"
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
  },
})
