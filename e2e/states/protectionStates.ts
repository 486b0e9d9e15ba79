import type { SystemStatus } from "@core/protection/checks"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { createProtectedStatus } from "@dev/samples/systemStatus"

import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

const LOCK_TEST_MS = Date.parse("2027-01-08T09:12:00Z")
const SYSTEM_STOP_MS = Date.parse("2027-01-07T03:40:00Z")

function createDevice(status: Partial<SystemStatus>) {
  return { systemStatus: { ...createProtectedStatus(LOCK_TEST_MS), ...status } }
}

function openCheck(...buttonNames: string[]) {
  return (phone: Phone) => phone.tapButtons("Protection check", ...buttonNames)
}

export const protectionStates: ScreenState[] = [
  {
    name: "home-needs-attention",
    device: createDevice({ manufacturer: "samsung" }),
    expectedText: "Needs attention",
  },
  { name: "home-off", device: { isLockEnabled: false }, expectedText: "Turn the lock on" },
  {
    name: "home-permissions-declined",
    device: { grants: { ...ALL_GRANTS, camera: false, notifications: false } },
    expectedText: "2 permissions are off",
  },
  { name: "protection-passed", navigate: openCheck(), expectedText: "You’re protected" },
  {
    name: "protection-mail-failing",
    prepare: () =>
      preview.rootStore.intruder.intruderSettings.updateValue({
        emailEnabled: true,
        lastSendResult: "wrongCredentials",
      }),
    navigate: openCheck(),
    expectedText: "Not working",
  },
  {
    name: "protection-maker",
    device: createDevice({ manufacturer: "Xiaomi" }),
    prepare: () => preview.rootStore.lock.protectionStore.saveConfirmation("popupWindows", true),
    navigate: openCheck(),
    expectedText: "Allow Autostart",
  },
  {
    name: "protection-maker-steps",
    device: createDevice({ manufacturer: "Xiaomi" }),
    navigate: openCheck("Allow pop-up windows"),
    expectedText: "I’ve done this",
  },
  {
    name: "protection-maker-not-saved",
    device: { ...createDevice({ manufacturer: "Xiaomi" }), behaviors: { storage: "fail" } },
    navigate: openCheck("Allow pop-up windows", "I’ve done this"),
    expectedText: "Not saved. Try again.",
  },
  {
    name: "protection-settings-unavailable",
    device: createDevice({ manufacturer: "Xiaomi" }),
    prepare() {
      preview.services.permissions.openSettingsPage = () => Promise.reject(new Error("no Activity"))
    },
    navigate: openCheck("Allow pop-up windows", "Open settings"),
    expectedText: /^Settings couldn’t be opened/,
  },
  {
    name: "protection-problems",
    device: createDevice({
      isServiceBound: false,
      lockTest: { isPassed: false, finishedAtMs: LOCK_TEST_MS },
      battery: "restricted",
      isDeviceSecure: false,
    }),
    navigate: openCheck(),
    expectedText: "Restart accessibility",
  },
  {
    name: "protection-service-steps",
    device: createDevice({ isServiceBound: false }),
    navigate: openCheck("Restart accessibility"),
    expectedText: "Open settings",
  },
  {
    name: "protection-notes",
    device: createDevice({ lastSystemStopMs: SYSTEM_STOP_MS }),
    navigate: openCheck(),
    expectedText: /^Some refuse to run/,
  },
  {
    name: "protection-lock-test",
    device: createDevice({ lockTest: null }),
    navigate: openCheck("Test the lock"),
    expectedText: /^Waiting for the screen/,
  },
  {
    name: "protection-lock-test-failed",
    device: createDevice({ lockTest: null }),
    async navigate(phone) {
      await openCheck("Test the lock")(phone)
      const device = createDevice({ lockTest: { isPassed: false, finishedAtMs: LOCK_TEST_MS } })
      await phone.page.evaluate((changes) => preview.updateDevice(changes), device)
    },
    expectedText: "The test failed",
  },
  {
    name: "protection-off",
    device: { isLockEnabled: false },
    navigate: openCheck(),
    expectedText: "The lock is off",
  },
  {
    name: "protection-unreadable",
    device: { behaviors: { protection: "fail" } },
    navigate: openCheck(),
    expectedText: "The lock",
  },
]
