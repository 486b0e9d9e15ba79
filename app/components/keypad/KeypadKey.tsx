import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { GestureDetector, useTapGesture } from "react-native-gesture-handler"

import { createThemedStyles, radius } from "@/theme"

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }]

type KeypadKeyProps = {
  label: string
  size: number
  isFilled?: boolean
  onPress: () => void
  children: ReactNode
}

/**
 * Responds on touch down. It is a gesture handler and not a Pressable, because React Native has one
 * touch responder at a time and would drop a key pressed before the previous one is released.
 */
export function KeypadKey({ label, size, isFilled, onPress, children }: KeypadKeyProps): ReactNode {
  const styles = useStyles()
  const [isPressed, setIsPressed] = useState(false)

  function handleTouchDown(): void {
    setIsPressed(true)
    onPress()
  }

  const tapGesture = useTapGesture({
    testID: `key-${label}`,
    disableReanimated: true,
    onBegin: handleTouchDown,
    onFinalize: () => setIsPressed(false),
  })

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onPress}
        style={styles.touchTarget}
      >
        <View style={[styles.key, { width: size, height: size }, isFilled && styles.filledKey]}>
          {isPressed && <View style={styles.highlight} />}
          {children}
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { width: "33.3%", height: "25%", alignItems: "center", justifyContent: "center" },
  key: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
  },
  filledKey: { backgroundColor: colors.controlBackground },
  highlight: { position: "absolute", inset: 0, backgroundColor: colors.pressed },
}))
