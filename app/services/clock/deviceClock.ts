import NativeTimer from "@specs/NativeTimer"

import type { Clock } from "./Clock"

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  waitFor: (durationMs) => NativeTimer.waitFor(durationMs),
}
