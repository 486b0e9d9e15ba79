import { type ReactNode, use } from "react"
import { StyleSheet, type ViewStyle } from "react-native"
import type { AnimatedStyle } from "react-native-reanimated"

import { Keypad, type PinEntry } from "../keypad/Keypad"
import { PinDots } from "../keypad/PinDots"
import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { LockPrompt } from "./LockPrompt"

const REGION_NAME = "keypad"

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
      <LockPrompt text={prompt} shakeStyle={shakeStyle} />
      <WallpaperRegion name={REGION_NAME} content="keys" style={styles.panel}>
        <WallpaperRegion name="dots" content="text" style={styles.dots}>
          <PinDots digitCount={entry.digitCount} />
        </WallpaperRegion>
        <Keypad entry={entry} digits={digits} areIconKeysFilled={isFillRequired} />
      </WallpaperRegion>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: "center" },
  dots: { flexShrink: 1 },
})
