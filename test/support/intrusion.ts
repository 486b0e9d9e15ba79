import { advanceTime, drawShape, pressButtons, turnScreenOffAndOn } from "./input"
import type { TestApp } from "./stores"

const DISMISSAL_TIMEOUT_MS = 1_000

/** Locks the phone, draws three wrong gestures, unlocks, and presses a button of the notice. */
export async function failAndUnlock(app: TestApp, buttonName: string) {
  await turnScreenOffAndOn(app)
  for (const shape of ["O", "O", "O", "Z"] as const) await drawShape(shape)
  await pressButtons(buttonName)
  await advanceTime(DISMISSAL_TIMEOUT_MS)
}
