import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

function skipSteps(phone: Phone, stepCount: number, ...buttonNames: string[]) {
  return phone.tapButtons("Get started", ...Array(stepCount).fill("Not now"), ...buttonNames)
}

async function openBuilder(phone: Phone, ...buttonNames: string[]) {
  await phone.tapControl("Time PIN")
  await phone.tapControl("Custom", "radio")
  await phone.tapButtons(...buttonNames)
}

export const setupStates: ScreenState[] = [
  { name: "onboarding-welcome", isFirstRun: true, expectedText: "Get started" },
  {
    name: "onboarding-overlay",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 0),
    expectedText: "1 of 5",
  },
  {
    name: "onboarding-granted",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 0, "Allow display"),
    expectedText: "Continue",
  },
  {
    name: "onboarding-disclosure",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 1, "Turn on accessibility"),
    expectedText: "Agree",
  },
  {
    name: "onboarding-restricted-settings",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 1, "Is the setting"),
    expectedText: "Open app info",
  },
  {
    name: "onboarding-camera",
    isFirstRun: true,
    device: { grants: { ...ALL_GRANTS, camera: false, notifications: false } },
    navigate: (phone) => skipSteps(phone, 0, "Continue", "Continue"),
    expectedText: "Allow camera",
  },
  {
    name: "onboarding-blocked",
    isFirstRun: true,
    device: { promptResult: "denied" },
    async navigate(phone) {
      await skipSteps(phone, 3, "Allow notifications")
      await phone.page.evaluate(() => preview.updateDevice({ promptResult: "unanswered" }))
      await phone.tapControl("Allow notifications")
    },
    expectedText: "Android won’t ask again",
  },
  {
    name: "onboarding-unanswered",
    isFirstRun: true,
    device: { promptResult: "unanswered" },
    navigate: (phone) => skipSteps(phone, 2, "Allow camera"),
    expectedText: "Not allowed yet",
  },
  {
    name: "onboarding-pin",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, ..."123"),
    expectedText: "5 of 5",
  },
  {
    name: "onboarding-pin-error",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, "1", "Submit"),
    expectedText: "4–8 digits",
  },
  { name: "home-enabled", expectedText: "Protected" },
  {
    name: "home-empty",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 5),
    expectedText: "Left to set up",
  },
  {
    name: "home-refusal",
    isFirstRun: true,
    device: { grants: ALL_GRANTS },
    prepare: () => preview.rootStore.lock.lockSettings.updateValue({ isOnboardingComplete: true }),
    navigate: (phone) => phone.tapControl("Lock enabled", "switch"),
    expectedText: "Set a recovery PIN first.",
  },
  {
    name: "home-permission-missing",
    device: { grants: { ...ALL_GRANTS, accessibility: false }, isLockEnabled: false },
    expectedText: "Accessibility is off",
  },
  {
    name: "home-write-failed",
    device: { behaviors: { storage: "fail" } },
    prepare: () => preview.rootStore.lock.lockSettings.updateValue({ unlockMode: "gesture" }),
    expectedText: "Changes not saved",
  },
  {
    name: "home-unreadable-data",
    device: { isLockEnabled: false },
    async navigate({ page }) {
      await page.evaluate(async () => {
        await preview.services.storage.setItem("appearance", "{")
        await preview.saveDevice()
      })
      await page.reload()
    },
    expectedText: "Some data couldn’t be read",
  },
  {
    name: "permission",
    device: { grants: { ...ALL_GRANTS, accessibility: false } },
    navigate: (phone) => phone.tapControl("Turn on"),
    expectedText: "Keep the lock in place",
  },
  {
    name: "privacy",
    navigate: (phone) => phone.tapControl("Privacy"),
    expectedText: "Paraph collects no data and shares no data",
  },
  {
    name: "privacy-limits",
    navigate: (phone) => phone.tapControl("Privacy"),
    expectedText: "What an intruder can notice",
  },
  {
    name: "recovery-pin",
    navigate: (phone) => phone.tapControl("Recovery PIN"),
    expectedText: "Enter your current PIN",
  },
  {
    name: "recovery-pin-lockout",
    failedCount: 10,
    navigate: (phone) => phone.tapControl("Recovery PIN"),
    expectedText: "Too many attempts",
  },
  {
    name: "startup-error",
    prepare: () => preview.rootStore.startup.setStatus("failed"),
    expectedText: "Paraph couldn’t open",
  },
  {
    name: "time-pin",
    navigate: (phone) => phone.tapControl("Time PIN"),
    expectedText: /your PIN is/,
  },
  {
    name: "time-pin-options",
    navigate: (phone) => phone.tapControl("Time PIN"),
    expectedText: /previous minute/,
  },
  {
    name: "time-builder",
    navigate: (phone) => openBuilder(phone, "Add Filler", "Move up Filler"),
    expectedText: /your PIN is/,
  },
  {
    name: "time-builder-length-error",
    navigate: (phone) => openBuilder(phone, "Add Filler", "Save"),
    expectedText: "Use 6",
  },
  {
    name: "time-builder-full",
    navigate: (phone) => openBuilder(phone, ...Array(6).fill("Add Minute"), "Save"),
    expectedText: /has 16 digits/,
  },
  {
    name: "time-builder-empty",
    navigate: (phone) => openBuilder(phone, "Remove", "Remove"),
    expectedText: "Add a part to begin.",
  },
  {
    name: "onboarding-notifications",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 3),
    expectedText: "Allow notifications",
  },
  {
    name: "onboarding-pin-confirm",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, ..."1234", "Submit"),
    expectedText: "Enter it again",
  },
  {
    name: "onboarding-pin-mismatch",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, ..."1234", "Submit", "1", "Submit"),
    expectedText: /didn’t match/,
  },
  {
    name: "recovery-pin-wrong",
    navigate: (phone) => phone.tapButtons("Recovery PIN", "1", "Submit"),
    expectedText: "Wrong PIN. Try again.",
  },
]
