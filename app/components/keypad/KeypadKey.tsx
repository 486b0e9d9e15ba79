import { type ReactNode, use, useEffect, useState } from "react"
import { View } from "react-native"
import { GestureDetector, useTapGesture } from "react-native-gesture-handler"

import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, spacing } from "@/theme"

import { acceptPress, KEYPAD_ID, reportKeypadClosed } from "../base/doubleTap"
import { InertContext } from "../base/InertContext"

const MAX_KEY_SIZE = 72
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }]

type KeypadKeyProps = {
  label: string
  isFilled?: boolean
  /** Gives the key the fill of a screen's main button. */
  isPrimary?: boolean
  onPress: () => void
  children: ReactNode
}

export function KeypadKey(props: KeypadKeyProps): ReactNode {
  const styles = useStyles()
  if (!use(InertContext)) return <InteractiveKey {...props} />
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.key, props.isFilled && styles.filledKey]}>{props.children}</View>
    </View>
  )
}

/**
 * Responds on touch down. It is a gesture handler and not a Pressable, because React Native has one
 * touch responder at a time and would drop a key pressed before the previous one is released.
 */
function InteractiveKey({
  label,
  isFilled,
  isPrimary,
  onPress,
  children,
}: KeypadKeyProps): ReactNode {
  const styles = useStyles()
  const { playHaptic } = useRootStore().widgets
  const [isPressed, setIsPressed] = useState(false)
  useEffect(() => reportKeypadClosed, [])

  function handleTouchDown({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number
    absoluteY: number
  }): void {
    if (!acceptPress(KEYPAD_ID, absoluteX, absoluteY)) return
    setIsPressed(true)
    playHaptic("key")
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
        <View style={[styles.key, isFilled && styles.filledKey, isPrimary && styles.primaryKey]}>
          {isPressed && <View style={styles.highlight} />}
          {children}
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xxs,
  },
  key: {
    flex: 1,
    aspectRatio: 1,
    maxHeight: MAX_KEY_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
  },
  filledKey: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.controlBackground,
  },
  primaryKey: { backgroundColor: colors.primaryFill },
  highlight: { position: "absolute", inset: 0, backgroundColor: colors.pressed },
}))
