import { Vibration } from "react-native"
import { trigger } from "react-native-haptic-feedback"

import type { Haptics } from "./Haptics"

const FAILURE_VIBRATION_MS = 60

/** These follow Android's touch feedback setting and silent mode. */
const FEEDBACK_TYPES = { key: "virtualKey", longPress: "longPress", success: "confirm" } as const

export const deviceHaptics: Haptics = {
  playHaptic(haptic) {
    // A failure vibrates in silent mode too, where it has no sound.
    if (haptic === "failure") Vibration.vibrate(FAILURE_VIBRATION_MS)
    else trigger(FEEDBACK_TYPES[haptic])
  },
}
