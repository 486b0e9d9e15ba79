import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from "react"
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from "react-native"
import { useKeyboardController } from "react-native-keyboard-controller"

import { createThemedStyles, fonts, sizes, spacing, typography, useColors } from "@/theme"
import { useTimeout } from "@/utils/useTimeout"

/** Android opens no keyboard for an input that is focused before its sheet's window is. */
const AUTO_FOCUS_DELAY_MS = 250

export type TextInputHandle = NativeTextInput
export type TextInputProps = Omit<NativeProps, "style"> & { ref?: Ref<TextInputHandle> }

/** The borderless input inside TextField and SearchField. */
export function TextInput({ autoFocus = false, ref, ...props }: TextInputProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const input = useRef<NativeTextInput>(null)
  const { setEnabled } = useKeyboardController()
  useImperativeHandle(ref, () => input.current as TextInputHandle, [])

  // The controller attaches to the Activity that is in front when it is enabled. At start-up that
  // can be the lock, whereas an input appears only after a press in the settings.
  useEffect(() => {
    setEnabled(true)
  }, [setEnabled])

  useTimeout(() => input.current?.focus(), AUTO_FOCUS_DELAY_MS, autoFocus)

  return (
    <NativeTextInput
      {...props}
      ref={input}
      cursorColor={colors.primary}
      placeholderTextColor={colors.textSecondary}
      style={styles.input}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}))
