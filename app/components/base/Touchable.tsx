import { type ReactNode, use, useId, useRef } from "react"
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native"

import { createThemedStyles } from "@/theme"

import { acceptPress } from "./doubleTap"
import { InertContext } from "./InertContext"

export type TouchableProps = Omit<PressableProps, "style" | "children" | "onPressIn"> & {
  children?: ReactNode
  style?: StyleProp<ViewStyle>
  /** "highlight" suits a row that spans its card, and "scale" a control that stands alone. */
  feedback?: "highlight" | "scale"
}

export function Touchable({
  style,
  feedback = "scale",
  role = "button",
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles()
  // A control whose aria-label or checked state changes has become another control. One whose
  // visible text changes has to repeat it in aria-label.
  const controlId = `${useId()} ${pressableProps["aria-label"]} ${pressableProps["aria-checked"]}`
  const pressStartMs = useRef<number>(undefined)

  function handlePress(event: GestureResponderEvent): void {
    const { pageX, pageY } = event.nativeEvent
    if (acceptPress(controlId, pageX, pageY, pressStartMs.current)) onPress?.(event)
  }

  if (use(InertContext)) return <View style={style}>{pressableProps.children}</View>
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPressIn={() => (pressStartMs.current = performance.now())}
      onPress={handlePress}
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
