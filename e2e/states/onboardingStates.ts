import { ALL_GRANTS, SAMPLE_RECOVERY_PIN_RECORD } from "@dev/samples/sampleOwner"
import { FACTORY_SYSTEM_STATUS } from "@dev/samples/systemStatus"

import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

function skipSteps(phone: Phone, stepCount: number, ...buttonNames: string[]) {
  return phone.tapButtons("Get started", ...Array(stepCount).fill("Not now"), ...buttonNames)
}

/** The permissions and the recovery PIN are done, so Get started leads to the gesture step. */
const BEFORE_GESTURE = {
  isFirstRun: true,
  device: { grants: ALL_GRANTS, recoveryPin: SAMPLE_RECOVERY_PIN_RECORD },
  prepare: () => preview.rootStore.lock.recoveryPinStore.loadRecord(),
}

async function recordGesture(phone: Phone, ...buttonNames: string[]) {
  await phone.tapControl("Get started")
  await phone.recordSamples("Z", "Z", "Z")
  await phone.tapButtons(...buttonNames)
}

async function finishLockTest(phone: Phone, { isPassed }: { isPassed: boolean }) {
  await phone.tapButtons("Get started", "Use Time PIN", "Turn the lock on")
  await phone.page.evaluate(() => preview.services.lock.requestLock())
  await phone.page.evaluate((changes) => preview.updateDevice(changes), {
    systemStatus: { ...FACTORY_SYSTEM_STATUS, lockTest: { isPassed, finishedAtMs: 0 } },
    isLocked: false,
    isLockVisible: false,
  })
}

function createMakerState(manufacturer: string, expectedText: string, ...buttonNames: string[]) {
  return {
    isFirstRun: true,
    device: { grants: ALL_GRANTS, systemStatus: { ...FACTORY_SYSTEM_STATUS, manufacturer } },
    navigate: (phone: Phone) => phone.tapButtons("Get started", ...buttonNames),
    expectedText,
  }
}

export const onboardingStates: ScreenState[] = [
  { name: "onboarding-welcome", isFirstRun: true, expectedText: "Get started" },
  {
    name: "onboarding-overlay",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 0),
    expectedText: "1 of 8",
  },
  {
    name: "onboarding-granted",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 0, "Allow display"),
    expectedText: "Allowed. On to the next step.",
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
    navigate: (phone) => skipSteps(phone, 0),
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
    expectedText: "5 of 8",
  },
  {
    name: "onboarding-pin-error",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, "1", "Submit"),
    expectedText: "4–8 digits",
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
    name: "onboarding-pin-match",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, ..."4829", "Submit", ..."4829"),
    expectedText: "The PINs match.",
  },
  {
    name: "onboarding-pin-mismatch",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 4, ..."1234", "Submit", "1", "Submit"),
    expectedText: /didn’t match/,
  },
  {
    name: "onboarding-accessibility",
    isFirstRun: true,
    navigate: (phone) => skipSteps(phone, 0, "Allow display"),
    expectedText: "2 of 8",
  },
  {
    name: "onboarding-granted-after-back",
    isFirstRun: true,
    device: { grants: { ...ALL_GRANTS, camera: false } },
    navigate: (phone) => skipSteps(phone, 1, "Back", "Back"),
    expectedText: "Continue",
  },
  { name: "onboarding-maker-xiaomi", ...createMakerState("Xiaomi", "Allow pop-up windows") },
  {
    name: "onboarding-maker-xiaomi-autostart",
    ...createMakerState("Xiaomi", "Allow Autostart", "Allow pop-up windows"),
  },
  {
    name: "onboarding-maker-confirm",
    ...createMakerState("samsung", "I’ve done this", "Keep Paraph awake"),
  },
  {
    name: "onboarding-pin-saved",
    isFirstRun: true,
    device: { grants: ALL_GRANTS },
    async navigate(phone) {
      await phone.tapControl("Get started")
      await phone.submitPin("4829")
      await phone.submitPin("4829")
      await phone.tapControl("Back")
      // The success toast expires.
      await phone.advanceClock(3_000)
    },
    expectedText: "Your recovery PIN is set",
  },
  {
    name: "onboarding-gesture",
    ...BEFORE_GESTURE,
    navigate: (phone) => phone.tapControl("Get started"),
    expectedText: "Use Time PIN",
  },
  {
    name: "onboarding-gesture-started",
    ...BEFORE_GESTURE,
    async navigate(phone) {
      await phone.tapControl("Get started")
      await phone.recordSamples("Z")
    },
    expectedText: "Not now",
  },
  {
    name: "onboarding-gesture-saved",
    ...BEFORE_GESTURE,
    navigate: (phone) => recordGesture(phone, "Back"),
    expectedText: "Your gesture is saved",
  },
  {
    name: "onboarding-enable",
    ...BEFORE_GESTURE,
    navigate: (phone) => recordGesture(phone),
    expectedText: "Ready to lock",
  },
  {
    name: "onboarding-enable-time-pin",
    ...BEFORE_GESTURE,
    navigate: (phone) => phone.tapButtons("Get started", "Use Time PIN"),
    expectedText: "The time is your PIN",
  },
  {
    name: "onboarding-enable-permission-missing",
    ...BEFORE_GESTURE,
    device: { ...BEFORE_GESTURE.device, grants: { ...ALL_GRANTS, overlay: false } },
    navigate: (phone) => skipSteps(phone, 1, "Use Time PIN"),
    expectedText: "Display over apps is off",
  },
  {
    name: "onboarding-trial",
    ...BEFORE_GESTURE,
    navigate: (phone) => recordGesture(phone, "Turn the lock on"),
    expectedText: "Now try it",
  },
  {
    name: "onboarding-trial-time-pin",
    ...BEFORE_GESTURE,
    navigate: (phone) => phone.tapButtons("Get started", "Use Time PIN", "Turn the lock on"),
    expectedText: "Now try it",
  },
  {
    name: "onboarding-trial-failed",
    ...BEFORE_GESTURE,
    navigate: (phone) => finishLockTest(phone, { isPassed: false }),
    expectedText: "The lock screen didn’t appear",
  },
  {
    name: "onboarding-protected",
    ...BEFORE_GESTURE,
    navigate: (phone) => finishLockTest(phone, { isPassed: true }),
    expectedText: "You’re protected",
  },
]
