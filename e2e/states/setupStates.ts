import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import { NEW_OWNER } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

async function openBuilder(phone: Phone, ...buttonNames: string[]) {
  await phone.tapControl("Time PIN")
  await phone.tapControl("Custom", "radio")
  await phone.tapButtons(...buttonNames)
}

export const setupStates: ScreenState[] = [
  { name: "home-enabled", expectedText: "Protected" },
  {
    name: "home-empty",
    ...NEW_OWNER,
    expectedText: "Left to set up",
  },
  {
    name: "home-refusal",
    ...NEW_OWNER,
    device: { grants: ALL_GRANTS },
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
    name: "recovery-pin-wrong",
    navigate: (phone) => phone.tapButtons("Recovery PIN", "1", "Submit"),
    expectedText: "Wrong PIN. Try again.",
  },
]
