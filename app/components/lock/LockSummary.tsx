import { useState } from "react"
import { type LayoutChangeEvent, StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"

import { type HeaderHeights, type HeaderSize, selectHeaderSize } from "@core/widgets/headerSize"
import { useRootStore } from "@/models/useRootStore"

import { ErrorBoundary } from "../base"
import { MIN_CARD_ROW_HEIGHT, WidgetCards } from "../widgets/WidgetCards"
import { LockHeader } from "./LockHeader"

type LockSummaryProps = {
  availableWidth: number
  /** Infinity until the layout has been measured. */
  availableHeight: number
  maxHeaderSize: HeaderSize
  message: string
  hasCards: boolean
  isUnlocked: boolean
}

/** The header and the cards. To fit, the cards collapse first, and then the clock shrinks. */
export const LockSummary = observer(function LockSummary({
  availableWidth,
  availableHeight,
  maxHeaderSize,
  hasCards,
  ...headerProps
}: LockSummaryProps) {
  const { musicStore } = useRootStore().widgets
  const [headerHeights, setHeaderHeights] = useState<HeaderHeights>({})
  const size = selectHeaderSize(
    {
      maxSize: maxHeaderSize,
      availableHeight,
      minCardsHeight: hasCards ? MIN_CARD_ROW_HEIGHT : 0,
      hasMusic: hasCards && musicStore.session !== null,
    },
    headerHeights
  )
  const headerHeight = headerHeights[size]
  const isMeasured = headerHeight !== undefined && Number.isFinite(availableHeight)
  const areCardsHidden = isMeasured && availableHeight - headerHeight < MIN_CARD_ROW_HEIGHT

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeaderHeights((heights) => ({ ...heights, [size]: layout.height }))
  }

  return (
    <View style={styles.summary}>
      {/* The key causes a layout event at each size, even if two sizes are equally high. */}
      <LockHeader
        key={size}
        {...headerProps}
        size={size}
        hasNotificationCount={hasCards && areCardsHidden}
        onLayout={handleHeaderLayout}
      />
      {hasCards && isMeasured && (
        <ErrorBoundary fallback={null}>
          <WidgetCards
            availableWidth={availableWidth}
            availableHeight={availableHeight - headerHeight}
          />
        </ErrorBoundary>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  summary: { alignItems: "center", pointerEvents: "box-none" },
})
