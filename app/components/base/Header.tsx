import { StyleSheet, View } from "react-native"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { sizes, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

type HeaderProps = {
  title?: string
  /** Follows the title. */
  children?: ReactNode
}

export function Header({ title, children }: HeaderProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton icon="arrowLeft" label={t("common.back")} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text role="heading" variant="header" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    minHeight: sizes.row,
    paddingHorizontal: spacing.xxs,
  },
  title: { flex: 1, marginRight: spacing.sm, paddingVertical: spacing.xxs },
})
