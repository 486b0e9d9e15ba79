import { ScrollView, View } from "react-native"
import type { ReactNode, Ref } from "react"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createThemedStyles, sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Text } from "./Text"

type ScreenProps = {
  children: ReactNode
  header?: ReactNode
  /** The large title of a Home tab. The tab bar below the screen takes the bottom inset. */
  tabTitle?: string
  /** Comes before `children` in portrait. In landscape it stays beside them, with `footer`. */
  leading?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** False for content that scrolls itself or takes drawing input. */
  isScrollable?: boolean
  scrollRef?: Ref<ScrollView>
}

export function Screen({
  children,
  header,
  tabTitle,
  leading,
  footer,
  isScrollable = true,
  scrollRef,
}: ScreenProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isSplit = useContentSize().isLandscape && Boolean(leading)
  const insetPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: tabTitle === undefined ? insets.bottom : 0,
    paddingLeft: insets.left,
  }

  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null
  const body = isScrollable ? (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {tabTitle !== undefined && (
        <Text role="heading" variant="title" style={styles.tabTitle}>
          {tabTitle}
        </Text>
      )}
      {!isSplit && leading}
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.content, styles.fill]}>{children}</View>
  )

  return (
    <View style={[styles.screen, insetPadding]}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <View style={styles.panes}>
          {isSplit && (
            <View style={styles.leadingPane}>
              <ScrollView contentContainerStyle={styles.content}>{leading}</ScrollView>
              {footerView}
            </View>
          )}
          <View style={styles.fill}>
            {body}
            {!isSplit && footerView}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  panes: { flex: 1, flexDirection: "row" },
  leadingPane: { flex: 1, marginRight: -spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  tabTitle: { marginTop: spacing.md, marginBottom: -spacing.xs, marginHorizontal: spacing.xxs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}))
