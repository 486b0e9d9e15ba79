import { StyleSheet, View } from "react-native"
import { format } from "date-fns/format"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, spacing } from "@/theme"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { Text } from "../base"

const DATE_PATTERNS = { long: "EEEE, d MMMM", short: "EEE d MMM" }

/** The font size of the time. */
const FONT_SIZES = { large: 92, medium: 64, small: 48 }

export type ClockSize = keyof typeof FONT_SIZES

type LockClockProps = { size: ClockSize; isMessageHidden?: boolean }

export const LockClock = observer(function LockClock({ size, isMessageHidden }: LockClockProps) {
  const { clock, message } = useRootStore().appearance.appearanceSettings.value
  const now = useCurrentTime(clock.showSeconds ? "second" : "minute")
  // The seconds have to fit beside the time on a 320 dp screen.
  const fontSize = FONT_SIZES[size] * (clock.showSeconds ? 0.88 : 1)
  const timeStyle = { fontSize, lineHeight: fontSize * 1.12, letterSpacing: fontSize * -0.03 }
  const secondsStyle = { fontSize: fontSize * 0.4, letterSpacing: 0 }

  return (
    <View accessible style={styles.clock}>
      <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.small}>
        {format(now, DATE_PATTERNS[clock.dateStyle])}
      </Text>
      <Text weight="semiBold" isTabular allowFontScaling={false} style={timeStyle}>
        {format(now, clock.h24 ? "HH:mm" : "h:mm")}
        {clock.showSeconds && (
          <Text
            weight="semiBold"
            isTabular
            allowFontScaling={false}
            style={[timeStyle, secondsStyle]}
          >
            {format(now, ":ss")}
          </Text>
        )}
      </Text>
      {message !== "" && !isMessageHidden && (
        <Text
          variant="secondary"
          weight="medium"
          isCentered
          maxFontSizeMultiplier={maxFontScales.small}
        >
          {message}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  clock: { alignItems: "center", paddingHorizontal: spacing.md },
})
