/** Android allows 300 ms between the taps. This also includes the duration of the second one. */
export const DOUBLE_TAP_TIMEOUT_MS = 400
const DOUBLE_TAP_RADIUS_DP = 32

/** `x` and `y` are relative to the screen. */
type Tap = { x: number; y: number; timeMs: number }

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y)
  return second.timeMs - first.timeMs < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS_DP
}

/** The latest tap that reached a control, in any window. */
let previousTap: (Tap & { controlId: string }) | null = null

/**
 * Records a press, and returns whether its control should act on it. It refuses the second tap of a
 * double tap that began on another control, which this one has replaced. Repeated taps on one
 * control all count, and so does a press from TalkBack or a keyboard, which has no position.
 */
export function acceptPress(controlId: string, x?: number, y?: number): boolean {
  if (!x || !y) return true
  const tap = { controlId, x, y, timeMs: performance.now() }
  if (previousTap && previousTap.controlId !== controlId && isDoubleTap(previousTap, tap))
    return false
  previousTap = tap
  return true
}
