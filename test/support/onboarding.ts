import { ADVANCE_DELAY_MS } from "@/screens/onboarding/useAdvanceOnGrant"
import type { PersistentState } from "@dev/device"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN_RECORD } from "@dev/samples/sampleOwner"

import { advanceTime, pressButtons, recordSamples } from "./input"
import { renderFirstRun } from "./renderApp"

/** Leaves Welcome, and waits while the first step shows that its permission is granted. */
export async function leaveWelcome() {
  await pressButtons("Get started")
  await advanceTime(ADVANCE_DELAY_MS)
}

/** Opens the first step after the permissions, which are all granted unless `state` differs. */
export async function openStepAfterPermissions(state?: Partial<PersistentState>) {
  const app = await renderFirstRun({ grants: ALL_GRANTS, ...state })
  await leaveWelcome()
  return app
}

export function openGestureStep(state?: Partial<PersistentState>) {
  return openStepAfterPermissions({ recoveryPin: SAMPLE_RECOVERY_PIN_RECORD, ...state })
}

/** Records "Z" on the way. */
export async function openEnableLockStep(state?: Partial<PersistentState>) {
  const app = await openGestureStep(state)
  await recordSamples("Z", "Z", "Z")
  return app
}
