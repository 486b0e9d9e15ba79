import { type LayoutChangeEvent, StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import type { HeaderSize } from "@core/widgets/headerSize"
import { maxFontScales, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { ErrorBoundary, Text } from "../base"
import { CLOCK_REGION, WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { StatusLine } from "../widgets/StatusLine"
import { LockClock } from "./LockClock"
import { Padlock } from "./Padlock"

type LockHeaderProps = {
  size: HeaderSize
  message: string
  hasNotificationCount: boolean
  isUnlocked: boolean
  onLayout: (event: LayoutChangeEvent) => void
}

/** The padlock, the clock, the status line and the owner's message. */
export function LockHeader({
  size,
  message,
  hasNotificationCount,
  isUnlocked,
  onLayout,
}: LockHeaderProps): ReactNode {
  const { isTall } = useContentSize()
  const hasDate = size !== "timeOnly" && size !== "minimal"
  const hasStatusLine = hasDate && size !== "compact"
  return (
    <WallpaperRegion
      name={CLOCK_REGION}
      content="text"
      testID="lock-header"
      onLayout={onLayout}
      style={[styles.header, isTall && styles.tallHeader]}
    >
      {isTall && (
        <View style={styles.padlock}>
          <Padlock isOpen={isUnlocked} />
        </View>
      )}
      <LockClock size={hasStatusLine ? size : "small"} hasDate={hasDate} />
      {hasStatusLine && (
        <ErrorBoundary fallback={null}>
          <StatusLine hasNotificationCount={hasNotificationCount} />
        </ErrorBoundary>
      )}
      {message !== "" && (
        <Text
          variant="secondary"
          weight="medium"
          isCentered
          numberOfLines={size === "minimal" ? 2 : undefined}
          maxFontSizeMultiplier={maxFontScales.small}
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </WallpaperRegion>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: "center", maxWidth: "100%", pointerEvents: "none" },
  tallHeader: { paddingVertical: spacing.xs },
  padlock: { marginBottom: spacing.xs },
  message: { maxWidth: "100%", marginTop: spacing.xxs, paddingHorizontal: spacing.xs },
})
