import { type ReactNode, useSyncExternalStore } from "react"
import { AppState, StatusBar } from "react-native"

import { lightColors, useColors } from "@/theme"

/** Gives the status bar icons that are readable on the current colours. The last one mounted wins. */
export function ThemedStatusBar(): ReactNode {
  const isLight = useColors() === lightColors
  // StatusBar styles the Activity that is in front, so it renders again when that changes.
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  return <StatusBar barStyle={isLight ? "dark-content" : "light-content"} />
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange)
  return () => subscription.remove()
}
