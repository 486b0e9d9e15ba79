import { format } from "date-fns/format"
import type { ReactNode } from "react"

import type { ClockStyle } from "@/config/appearance"
import { clockFonts } from "@/theme"

import { Text } from "../base"

const LINE_HEIGHT = 1.08
const STACKED_LINE_HEIGHT = 0.85
const SECONDS_SCALE = 0.4
/** The width of the seconds over the font size. Equal padding keeps stacked digits centred. */
const SECONDS_WIDTH_RATIO = 0.62

type ClockFaceProps = {
  time: Date
  clockStyle: ClockStyle
  fontSize: number
  color: string
  is24Hour: boolean
  /** Puts the minutes under the hour. */
  isStacked: boolean
  hasSeconds?: boolean
}

/** The time alone, in one of the clock styles. */
export function ClockFace({
  time,
  clockStyle,
  fontSize,
  color,
  is24Hour,
  isStacked,
  hasSeconds,
}: ClockFaceProps): ReactNode {
  const { digits, seconds } = clockFonts[clockStyle]
  const lineHeight = Math.round(fontSize * (isStacked ? STACKED_LINE_HEIGHT : LINE_HEIGHT))
  const digitsStyle = {
    color,
    fontFamily: digits,
    fontSize,
    lineHeight,
    letterSpacing: fontSize * -0.03,
  }
  const secondsStyle = {
    ...digitsStyle,
    fontFamily: seconds,
    fontSize: fontSize * SECONDS_SCALE,
    letterSpacing: 0,
  }
  const paddingLeft = isStacked && hasSeconds ? fontSize * SECONDS_WIDTH_RATIO : 0
  const hour = format(time, is24Hour ? "HH" : "h")
  const minute = format(time, "mm")

  return (
    <Text
      testID="clock-face"
      isTabular
      allowFontScaling={false}
      style={[digitsStyle, { paddingLeft }]}
    >
      {isStacked ? `${hour.padStart(2, "0")}\n${minute}` : `${hour}:${minute}`}
      {hasSeconds && (
        <Text isTabular allowFontScaling={false} style={secondsStyle}>
          {format(time, ":ss")}
        </Text>
      )}
    </Text>
  )
}
