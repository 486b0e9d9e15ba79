/** Android allows 300 ms between the taps. A key also needs the duration of the first one. */
export const DOUBLE_TAP_TIMEOUT_MS = 400
const DOUBLE_TAP_RADIUS_DP = 32
/** A tap this soon after a key was aimed at another key. */
export const NEXT_KEY_TIMEOUT_MS = 700

/** All keys share an id, so that fast typing on neighbouring keys is never refused. */
export const KEYPAD_ID = "keypad"

/** `x` and `y` are relative to the screen. `timeMs` is a value of performance.now(). */
type Tap = { controlId: string; x: number; y: number; timeMs: number }

/** The latest tap that reached a control, in any window. */
let previousTap: (Tap & { isKeypadClosed?: boolean }) | null = null

/**
 * Records a press whose finger landed at `startMs`, and returns whether its control should act on
 * it. It refuses a tap that was aimed at a control which this one has replaced. Repeated taps on one
 * control all count, and so does a press from TalkBack or a keyboard, which has no position.
 */
export function acceptPress(controlId: string, x?: number, y?: number, startMs?: number): boolean {
  if (!x || !y) return true
  const timeMs = performance.now()
  if (previousTap && previousTap.controlId !== controlId) {
    const intervalMs = (startMs ?? timeMs) - previousTap.timeMs
    if (previousTap.isKeypadClosed && intervalMs < NEXT_KEY_TIMEOUT_MS) return false
    const distance = Math.hypot(x - previousTap.x, y - previousTap.y)
    if (intervalMs < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS_DP) {
      // A third tap is measured from this one.
      previousTap.timeMs = timeMs
      return false
    }
  }
  previousTap = { controlId, x, y, timeMs }
  return true
}

/** A PIN can unlock at its last digit, when the finger is already moving to the arrow key. */
export function reportKeypadClosed(): void {
  if (previousTap?.controlId === KEYPAD_ID) previousTap.isKeypadClosed = true
}
