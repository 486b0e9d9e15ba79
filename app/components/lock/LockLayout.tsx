import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing, typography } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { LockBody, type LockContent, MIN_PANEL_SIZE } from "./LockBody"
import { LeftShortcuts, RightShortcuts } from "./LockShortcuts"
import { MethodActions } from "./MethodActions"

const MIN_NOTICE_WIDTH = 340

type LockLayoutProps = {
  content: LockContent
  /** A LockPrompt, which goes under the panel. */
  prompt?: ReactNode
  /** Goes under the clock and the cards. */
  warning?: ReactNode
  /** Fills the panel, which is otherwise free for drawing. */
  children?: ReactNode
}

/**
 * Places the clock, the cards, the panel and the controls. The panel is under the clock in portrait
 * and beside it in landscape. Touches outside a card or a control pass through.
 */
export function LockLayout({ content, prompt, warning, children }: LockLayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { isLandscape, isTall } = useContentSize()
  const hasShortcuts = content !== "notice"
  const actions = hasShortcuts && content !== "lockout" && <MethodActions method={content} />
  const panel = (
    <View testID="lock-panel" style={styles.panel}>
      {children}
    </View>
  )
  // A second line grows upwards, so that a longer prompt moves nothing.
  const promptLine = prompt !== undefined && (
    <View style={[styles.promptLine, isLandscape && styles.landscapePromptLine]}>
      <View style={styles.prompt}>{prompt}</View>
    </View>
  )

  if (isLandscape) {
    return (
      <View style={[styles.layout, styles.landscapeLayout, insets]}>
        <View style={[styles.column, styles.narrowGap]}>
          <LockBody content={content} warning={warning} />
          <View style={styles.footer}>
            {hasShortcuts && <LeftShortcuts />}
            <View style={styles.column}>{actions}</View>
          </View>
        </View>
        <View
          style={[styles.column, content === "notice" ? styles.noticeColumn : styles.panelColumn]}
        >
          {panel}
          {promptLine}
        </View>
        <View style={styles.footer}>{hasShortcuts && <RightShortcuts />}</View>
      </View>
    )
  }

  return (
    <View style={[styles.layout, isTall && styles.tallLayout, insets]}>
      <LockBody content={content} warning={warning} panel={panel} />
      <View style={styles.footer}>
        {hasShortcuts && <LeftShortcuts />}
        <View style={[styles.column, isTall ? styles.wideGap : styles.narrowGap]}>
          {promptLine}
          {actions}
        </View>
        {hasShortcuts && <RightShortcuts />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layout: { position: "absolute", paddingHorizontal: spacing.xs, pointerEvents: "box-none" },
  tallLayout: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  landscapeLayout: { flexDirection: "row" },
  column: { flex: 1, pointerEvents: "box-none" },
  narrowGap: { gap: spacing.xxs },
  wideGap: { gap: spacing.sm },
  panelColumn: { minWidth: MIN_PANEL_SIZE },
  noticeColumn: { minWidth: MIN_NOTICE_WIDTH },
  panel: { flex: 1, justifyContent: "center", paddingTop: spacing.xs, pointerEvents: "box-none" },
  promptLine: { height: typography.body.lineHeight, pointerEvents: "none" },
  landscapePromptLine: { marginBottom: spacing.sm },
  prompt: { position: "absolute", right: 0, bottom: 0, left: 0 },
  footer: { flexDirection: "row", alignItems: "flex-end", pointerEvents: "box-none" },
})
