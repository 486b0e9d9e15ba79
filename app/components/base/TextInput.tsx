import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, fonts, sizes, spacing, typography, useColors } from "@/theme"

export type TextInputProps = Omit<NativeProps, "style">

/** The borderless input inside TextField and SearchField. */
export function TextInput(props: TextInputProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  return (
    <NativeTextInput
      {...props}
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
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}))
