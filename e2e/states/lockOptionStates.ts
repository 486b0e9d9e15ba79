import type { FingerprintResult } from "@core/unlock/lockOptions"

import { lockPhone } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

function enableOptions() {
  return preview.rootStore.lock.lockOptionsStore.saveOptions({
    isFingerprintEnabled: true,
    isPhoneAppAllowed: true,
    lockDelayMs: 30_000,
  })
}

function createFailureState(fingerprintResult: FingerprintResult, name: string): ScreenState {
  return {
    name,
    device: { fingerprintResult },
    prepare: enableOptions,
    navigate: lockPhone("Unlock with fingerprint"),
    expectedText: /^Fingerprint (is|cancelled)/,
  }
}

export const lockOptionStates: ScreenState[] = [
  {
    name: "home-options-on",
    prepare: enableOptions,
    expectedText: /^Anyone can see your contacts/,
  },
  {
    name: "home-fingerprint-warning",
    navigate: (phone) => phone.tapControl("Fingerprint", "switch"),
    expectedText: "Unlock with a fingerprint?",
  },
  {
    name: "home-fingerprint-not-enrolled",
    device: { fingerprintAvailability: "notEnrolled" },
    navigate: (phone) => phone.tapControl("Fingerprint", "switch"),
    expectedText: "Add a fingerprint first",
  },
  {
    name: "home-fingerprint-no-sensor",
    device: { fingerprintAvailability: "noSensor" },
    expectedText: "This phone has no sensor",
  },
  {
    name: "home-lock-after",
    navigate: (phone) => phone.tapControl("Lock after"),
    expectedText: "1 minute",
  },
  {
    name: "home-phone-app-warning",
    navigate: (phone) => phone.tapControl("Full Phone app", "switch"),
    expectedText: /could see your contacts/,
  },
  {
    name: "lock-fingerprint",
    prepare: enableOptions,
    navigate: lockPhone(),
    expectedText: "Draw to unlock",
  },
  createFailureState("cancelled", "lock-fingerprint-cancelled"),
  createFailureState("lockedOut", "lock-fingerprint-locked-out"),
]
