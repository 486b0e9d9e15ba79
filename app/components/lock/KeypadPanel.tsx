import { type ReactNode, use } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import type { AnimatedStyle } from "react-native-reanimated"

import { Keypad, type PinEntry } from "../keypad/Keypad"
import { PinDots } from "../keypad/PinDots"
import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { LockPrompt } from "./LockPrompt"

const REGION_NAME = "keypad"
/** Holds a prompt of two lines, which takes its second line from the space around the dots. */
const PROMPT_AREA_HEIGHT = 56

type KeypadPanelProps = {
  prompt: string
  entry: PinEntry
  /** The ten digits in reading order. */
  digits?: string[]
  shakeStyle?: AnimatedStyle<ViewStyle>
}

export function KeypadPanel({ prompt, entry, digits, shakeStyle }: KeypadPanelProps): ReactNode {
  const { isFillRequired } = use(LegibilityContext).getLegibility(REGION_NAME)
  return (
    <>
      <View style={styles.promptArea}>
        <LockPrompt text={prompt} shakeStyle={shakeStyle} />
        <WallpaperRegion name="dots" content="text" style={styles.dots}>
          <PinDots digitCount={entry.digitCount} />
        </WallpaperRegion>
      </View>
      <WallpaperRegion name={REGION_NAME} content="keys" style={styles.panel}>
        <Keypad entry={entry} digits={digits} areIconKeysFilled={isFillRequired} />
      </WallpaperRegion>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: "center" },
  promptArea: { height: PROMPT_AREA_HEIGHT },
  // A fixed width keeps the scrim from changing with each digit.
  dots: { flexShrink: 1, alignSelf: "center", width: 240 },
})
