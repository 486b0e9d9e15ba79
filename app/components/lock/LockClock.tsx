import { use } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, spacing, useColors } from "@/theme"
import { findReadableClockColor } from "@/theme/clockColors"
import { formatDate } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { Text } from "../base"
import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { CLOCK_REGION } from "../wallpaper/WallpaperRegion"
import { ClockFace } from "./ClockFace"

const DATE_PATTERN_NAMES = { long: "longWithWeekday", short: "compactWithWeekday" } as const

const FONT_SIZES = { large: 92, medium: 64, small: 48 }
/** The small clock has no room to stack. */
const STACKED_FONT_SIZES = { large: 128, medium: 76, small: null }

/** The seconds have to fit beside the time on a 320 dp screen. */
const SCALE_WITH_SECONDS = 0.86

export type ClockSize = keyof typeof FONT_SIZES

type LockClockProps = { size: ClockSize; hasDate: boolean }

/** The date and the time. It belongs in the WallpaperRegion named CLOCK_REGION. */
export const LockClock = observer(function LockClock({ size, hasDate }: LockClockProps) {
  const { clock, clockColor, clockStyle } = useRootStore().appearance.appearanceSettings.value
  const { is24Hour } = useRootStore().localeStore
  const { autoClockColor, getLegibility } = use(LegibilityContext)
  const colors = useColors()
  const now = useCurrentTime(clock.showSeconds ? "second" : "minute")
  const color = findReadableClockColor(clockColor ?? autoClockColor, getLegibility(CLOCK_REGION))
  const stackedFontSize = clockStyle === "stacked" ? STACKED_FONT_SIZES[size] : null
  const isStacked = stackedFontSize !== null

  return (
    <View accessible style={[styles.clock, isStacked && styles.stackedClock]}>
      {hasDate && (
        <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.small}>
          {formatDate(now, DATE_PATTERN_NAMES[clock.dateStyle])}
        </Text>
      )}
      <ClockFace
        time={now}
        clockStyle={clockStyle}
        fontSize={
          (stackedFontSize ?? FONT_SIZES[size]) * (clock.showSeconds ? SCALE_WITH_SECONDS : 1)
        }
        color={color ?? colors.text}
        is24Hour={is24Hour}
        isStacked={isStacked}
        hasSeconds={clock.showSeconds}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  clock: { alignItems: "center" },
  stackedClock: { gap: spacing.xxs, marginBottom: spacing.xs },
})
