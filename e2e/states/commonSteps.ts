import type { Phone } from "../support/Phone"

/** A new installation whose owner skipped onboarding. */
export const NEW_OWNER = {
  isFirstRun: true,
  prepare: () => preview.rootStore.lock.lockSettings.updateValue({ isOnboardingComplete: true }),
}

export function lockPhone(...buttonNames: string[]) {
  return (phone: Phone) => phone.tapButtons("Lock now", ...buttonNames)
}

export function openIntruderTab(...buttonNames: string[]) {
  return (phone: Phone) => phone.openTab("Intruder", ...buttonNames)
}

export function openRecord(summary: string, ...buttonNames: string[]) {
  return async (phone: Phone) => {
    await phone.openTab("Intruder", "All records")
    await phone.tapText(summary)
    await phone.tapButtons(...buttonNames)
  }
}
