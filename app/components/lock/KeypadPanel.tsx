import { StyleSheet, type ViewStyle } from "react-native"
import type { ReactNode } from "react"
import type { AnimatedStyle } from "react-native-reanimated"

import { Keypad, type PinEntry } from "../keypad/Keypad"
import { PinDots } from "../keypad/PinDots"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { LockPrompt } from "./LockPrompt"

type KeypadPanelProps = {
  prompt: string
  entry: PinEntry
  /** The ten digits in reading order. */
  digits?: string[]
  shakeStyle?: AnimatedStyle<ViewStyle>
}

export function KeypadPanel({ prompt, entry, digits, shakeStyle }: KeypadPanelProps): ReactNode {
  return (
    <>
      <LockPrompt text={prompt} shakeStyle={shakeStyle} />
      <WallpaperRegion name="panel" style={styles.panel}>
        <PinDots digitCount={entry.digitCount} />
        <Keypad entry={entry} digits={digits} />
      </WallpaperRegion>
    </>
  )
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: "center" },
})
