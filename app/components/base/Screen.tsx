import { KeyboardAvoidingView, ScrollView, View } from "react-native"
import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createThemedStyles, sizes, spacing } from "@/theme"

import { Text } from "./Text"

type ScreenProps = {
  children: ReactNode
  header?: ReactNode
  /** The large title of a Home tab. The tab bar below the screen takes the bottom inset. */
  tabTitle?: string
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** False for content that scrolls itself or takes drawing input. */
  isScrollable?: boolean
}

export function Screen({
  children,
  header,
  tabTitle,
  footer,
  isScrollable = true,
}: ScreenProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const insetPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: tabTitle === undefined ? insets.bottom : 0,
    paddingLeft: insets.left,
  }

  return (
    <View style={[styles.screen, insetPadding]}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.column}>{header}</View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {tabTitle !== undefined && (
              <Text role="heading" variant="title" style={styles.tabTitle}>
                {tabTitle}
              </Text>
            )}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  tabTitle: { marginTop: spacing.md, marginBottom: -spacing.xs, marginHorizontal: spacing.xxs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}))
