import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles } from "@/theme"

export type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>
  /** "highlight" suits a row that spans its card, and "scale" a control that stands alone. */
  feedback?: "highlight" | "scale"
}

export function Touchable({
  style,
  feedback = "scale",
  role = "button",
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles()
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  scale: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}))
