import NativeClock from "@specs/NativeClock"

import type { Clock } from "./Clock"

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  getInstant: () => ({
    epochMs: Date.now(),
    bootCount: NativeClock.getBootCount(),
    elapsedMs: NativeClock.getElapsedMs(),
  }),
  waitFor: (durationMs) => NativeClock.waitFor(durationMs),
}
