export type Haptic = "key" | "longPress" | "success" | "failure"

export interface Haptics {
  playHaptic(haptic: Haptic): void
}
