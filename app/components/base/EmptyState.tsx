import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Illustration, type IllustrationContent } from "./Illustration"
import { Text } from "./Text"

const ILLUSTRATION_SIZE = 132
const MAX_TEXT_WIDTH = 272

type EmptyStateProps = {
  illustration: IllustrationContent
  title: string
  message?: string
  action?: ReactNode
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { isLandscape } = useContentSize()
  const maxWidth = useIsTextLarge() ? "100%" : MAX_TEXT_WIDTH
  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <Illustration size={ILLUSTRATION_SIZE} {...illustration} />
      <View style={[styles.texts, isLandscape && styles.landscapeTexts, { maxWidth }]}>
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
  texts: { alignItems: "center", gap: spacing.xs },
  landscapeTexts: { flexShrink: 1, alignItems: "flex-start" },
  action: { minWidth: 200, maxWidth: "100%", marginTop: spacing.xs },
})
