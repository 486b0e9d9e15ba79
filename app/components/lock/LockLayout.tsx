import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Icon } from "../base"
import { type ClockSize, LockClock } from "./LockClock"

/** The height of the padlock and the small clock above a keypad. */
export const COMPACT_HEADER_HEIGHT = 120

type LockLayoutProps = {
  /** A keypad, countdown or notice: under the clock in portrait, and beside it in landscape. */
  panel?: ReactNode
  /** Sits at the bottom of the space for `panel`, which is otherwise free for drawing. */
  prompt?: ReactNode
  footer?: ReactNode
  hasKeypad?: boolean
  isMessageHidden?: boolean
  isUnlocked?: boolean
}

/** Places the clock and the controls. Touches outside a control reach the canvas underneath. */
export const LockLayout = observer(function LockLayout({
  panel,
  prompt,
  footer,
  hasKeypad,
  isMessageHidden,
  isUnlocked,
}: LockLayoutProps) {
  const { appearanceSettings } = useRootStore().appearance
  const { top, right, bottom, left } = useSafeAreaInsets()
  const { isLandscape, isTall } = useContentSize()
  const isClockCentered =
    appearanceSettings.value.clock.position === "center" && (isLandscape || !panel)
  const isHeaderCompact = hasKeypad && !isLandscape

  function getClockSize(): ClockSize {
    if (isHeaderCompact) return "small"
    return isTall || (isLandscape && appearanceSettings.value.message === "") ? "large" : "medium"
  }

  return (
    <View
      style={[styles.layout, { top, right, bottom, left }, isLandscape && styles.landscapeLayout]}
    >
      <View style={styles.column}>
        <View style={[styles.header, isClockCentered && styles.centeredHeader]}>
          {isTall && (
            <Icon name={isUnlocked ? "lockSimpleOpen" : "lockSimple"} size={20} weight="fill" />
          )}
          <LockClock size={getClockSize()} isMessageHidden={isMessageHidden} />
        </View>
        {!isClockCentered && <View style={styles.panel}>{!isLandscape && panel}</View>}
        {!isLandscape && prompt}
        {footer}
      </View>
      {isLandscape && (
        <View style={styles.column}>
          <View style={styles.panel}>{panel}</View>
          {prompt}
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  layout: { position: "absolute", pointerEvents: "box-none" },
  landscapeLayout: { flexDirection: "row" },
  column: { flex: 1, pointerEvents: "box-none" },
  header: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm, pointerEvents: "none" },
  centeredHeader: { flex: 1, justifyContent: "center" },
  panel: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
})
