import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

export function BlackOverlay({ opacity }: { opacity: number }): ReactNode {
  return <View style={[styles.overlay, { backgroundColor: `rgba(0, 0, 0, ${opacity})` }]} />
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
})
