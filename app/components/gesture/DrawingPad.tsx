import { type ReactNode, useId } from "react"
import { View } from "react-native"
import { observer } from "mobx-react-lite"
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg"

import { createThemedStyles, maxFontScales, radius, spacing, type Tone, useColors } from "@/theme"

import { Icon, Text, useAnnouncement } from "../base"
import type { DrawingBuffer } from "./DrawingBuffer"
import { type CanvasInput, GestureCanvas } from "./GestureCanvas"

const DOT_SPACING = 22
const TRAIL_WIDTH = 6

export type PadError = { title: string; message?: string }

type DrawingPadProps = {
  canvasInput: CanvasInput
  testID: string
  /** Shown while the pad is empty. */
  placeholder: string
  /** Replaces `placeholder`. */
  error?: PadError | null
  tone?: Tone
}

/** The dotted canvas of the settings screens. It always shows its trail. */
export function DrawingPad({
  canvasInput,
  placeholder,
  error,
  testID,
  tone = "primary",
}: DrawingPadProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const patternId = useId()
  useAnnouncement(error?.title)
  return (
    <View style={styles.pad}>
      <Svg width="100%" height="100%" style={styles.dots}>
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.track} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Placeholder buffer={canvasInput.buffer} text={placeholder} error={error} />
      <GestureCanvas
        {...canvasInput}
        testID={testID}
        trailColor={colors[tone]}
        trailWidth={TRAIL_WIDTH}
      />
    </View>
  )
}

type PlaceholderProps = { buffer: DrawingBuffer; text: string; error?: PadError | null }

const Placeholder = observer(function Placeholder({ buffer, text, error }: PlaceholderProps) {
  const styles = useStyles()
  if (!buffer.isEmpty.get()) return null
  const color = error ? "error" : "textSecondary"
  const message = error ? error.message : text
  // The pad cannot scroll, so its text has to fit.
  const textProps = { isCentered: true, maxFontSizeMultiplier: maxFontScales.small }
  return (
    <View style={styles.placeholder}>
      <Icon name={error ? "warningCircle" : "handTap"} size={32} color={color} weight="duotone" />
      {error && (
        <Text {...textProps} variant="header" color="error">
          {error.title}
        </Text>
      )}
      {message !== undefined && (
        <Text {...textProps} variant="secondary" color="textSecondary">
          {message}
        </Text>
      )}
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  pad: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  dots: { position: "absolute" },
  placeholder: {
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: 248,
    padding: spacing.xs,
    backgroundColor: colors.card,
  },
}))
