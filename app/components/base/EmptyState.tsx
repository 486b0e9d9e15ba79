import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Illustration, type IllustrationContent } from "./Illustration"
import { Text } from "./Text"

const ILLUSTRATION_SIZE = 132

type EmptyStateProps = {
  illustration: IllustrationContent
  title: string
  message?: string
  action?: ReactNode
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { isLandscape } = useContentSize()
  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <Illustration size={ILLUSTRATION_SIZE} {...illustration} />
      <View style={[styles.texts, isLandscape && styles.landscapeTexts]}>
        <Text role="heading" variant="header" isCentered={!isLandscape}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color="textSecondary" isCentered={!isLandscape}>
            {message}
          </Text>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  landscapeContainer: { flexDirection: "row" },
  texts: { alignItems: "center", gap: spacing.xs, maxWidth: 272 },
  landscapeTexts: { alignItems: "flex-start" },
  action: { minWidth: 160, marginTop: spacing.xs },
})
