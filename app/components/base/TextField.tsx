import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Text } from "./Text"
import { TextInput, type TextInputProps } from "./TextInput"
import { useAnnouncement } from "./useAnnouncement"

/** For addresses, hosts, passwords and codes, which the keyboard must not rewrite. */
export const VERBATIM_INPUT = { autoCapitalize: "none", autoCorrect: false } as const

export type TextFieldProps = TextInputProps & {
  label: string
  hint?: string
  error?: string | null
  /** Sits at the end of the field. */
  accessory?: ReactNode
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const note = error ?? hint
  useAnnouncement(error)

  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {accessory}
      </View>
      {note !== undefined && (
        <Text variant="secondary" color={error ? "error" : "textSecondary"}>
          {note}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xxs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}))
