import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"

import type { LockScreenMethod } from "@core/unlock/attempt"
import type { HeaderSize } from "@core/widgets/headerSize"
import { useRootStore } from "@/models/useRootStore"
import { areCardsEnabled } from "@/models/widgets/widgetSettings"
import { useContentSize } from "@/utils/useContentSize"
import { useLayoutSize } from "@/utils/useLayoutSize"

import { LockSummary } from "./LockSummary"
import { useKeypadPanelHeight } from "./useKeypadPanelHeight"

/** The width and height that stay free for drawing, or for a countdown or a notice. */
export const MIN_PANEL_SIZE = 240

export type LockContent = LockScreenMethod | "lockout" | "notice"

type LockBodyProps = {
  content: LockContent
  /** Takes its height from the cards and the clock first, and then from `panel`. */
  warning?: ReactNode
  /** Goes under the clock and the cards. Landscape has it beside them instead. */
  panel?: ReactNode
}

/** Everything above the footer. The clock and the cards get the height that the rest can spare. */
export const LockBody = observer(function LockBody({ content, warning, panel }: LockBodyProps) {
  const { clock, clockStyle, message } = useRootStore().appearance.appearanceSettings.value
  const { lockStore } = useRootStore().lock
  const widgetSettings = useRootStore().widgets.widgetSettings.value
  const { width, isLandscape, isTall } = useContentSize()
  const [size, handleLayout] = useLayoutSize()
  const [warningSize, handleWarningLayout] = useLayoutSize()

  const hasKeypad = content === "timePin" || content === "recovery"
  const isAboveKeypad = hasKeypad && !isLandscape
  // A keypad makes room for the message and the cards only when no canvas shows them.
  const hasDetails = !hasKeypad || !lockStore.activeMethods.includes("gesture")
  const hasCards = hasDetails && content !== "notice" && areCardsEnabled(widgetSettings)
  const visibleMessage = hasDetails ? message : ""
  const keypadPanelHeight = useKeypadPanelHeight({ hasCards, hasMessage: visibleMessage !== "" })
  const minPanelHeight = getMinPanelHeight()
  const warningHeight = warningSize?.height ?? 0

  function getMinPanelHeight(): number {
    if (isLandscape) return 0
    return hasKeypad ? keypadPanelHeight : MIN_PANEL_SIZE
  }

  function getMaxHeaderSize(): HeaderSize {
    if (isAboveKeypad) return "small"
    return isTall ? "large" : "medium"
  }

  return (
    <View testID="lock-body" onLayout={handleLayout} style={styles.body}>
      {clock.position === "center" && !isAboveKeypad && <View style={styles.flexibleSpace} />}
      <LockSummary
        // The key discards the header's measured heights when something that sets them changes.
        key={JSON.stringify([
          width,
          clock,
          clockStyle,
          message,
          widgetSettings.isStatusLineEnabled,
        ])}
        availableWidth={size?.width ?? 0}
        availableHeight={size ? size.height - minPanelHeight - warningHeight : Infinity}
        maxHeaderSize={getMaxHeaderSize()}
        message={visibleMessage}
        hasCards={hasCards}
        isUnlocked={content === "notice"}
      />
      <View onLayout={handleWarningLayout} style={styles.warning}>
        {warning}
      </View>
      <View
        style={
          isAboveKeypad
            ? [styles.fixedSpace, { height: keypadPanelHeight }]
            : [styles.flexibleSpace, { minHeight: Math.max(minPanelHeight - warningHeight, 0) }]
        }
      >
        {panel}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: "box-none" },
  warning: { pointerEvents: "none" },
  flexibleSpace: { flex: 1, pointerEvents: "box-none" },
  fixedSpace: { flexShrink: 1, marginTop: "auto" },
})
