import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextInput } from "./TextInput"

type SearchFieldProps = {
  label: string
  value: string
  onChangeText: (value: string) => void
  /** Called with the text on submit, and with "" by the clear button. */
  onSearch: (query: string) => void
}

export function SearchField({ label, value, onChangeText, onSearch }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Icon name="magnifyingGlass" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSearch(value)}
      />
      {value !== "" && (
        <IconButton
          icon="x"
          label={t("common.clear")}
          color="textSecondary"
          onPress={() => onSearch("")}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}))
