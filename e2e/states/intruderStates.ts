import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

function openIntruderTab(...buttonNames: string[]) {
  return (phone: Phone) => phone.openTab("Intruder", ...buttonNames)
}

function openEvent(summary: string) {
  return async (phone: Phone) => {
    await phone.openTab("Intruder", "Intruder log")
    await phone.getText(summary).tap()
  }
}

function enterSender(address: string, ...buttonNames: string[]) {
  return async (phone: Phone) => {
    await phone.openTab("Intruder", "Sending account")
    await phone.fillField("E-mail address", address)
    await phone.tapButtons(...buttonNames)
  }
}

const NEW_OWNER = {
  isFirstRun: true,
  prepare: () => preview.rootStore.lock.lockSettings.updateValue({ isOnboardingComplete: true }),
}

function setLongAddress() {
  preview.rootStore.intruder.intruderSettings.updateValue({
    email: "wilhelmina.featherstonehaugh@correspondence.example.co.uk",
  })
}

export const intruderStates: ScreenState[] = [
  { name: "intruder", navigate: openIntruderTab(), expectedText: "New" },
  {
    name: "intruder-empty",
    ...NEW_OWNER,
    device: { grants: { ...ALL_GRANTS, camera: false } },
    navigate: openIntruderTab(),
    expectedText: "Empty",
  },
  {
    name: "intruder-test-photo",
    navigate: openIntruderTab("Take a test photo"),
    expectedText: /^Capture works/,
  },
  {
    name: "intruder-test-photo-loading",
    device: { behaviors: { camera: "hang" } },
    navigate: openIntruderTab("Take a test photo"),
    expectedText: /^Look at/,
  },
  {
    name: "intruder-test-photo-error",
    device: { behaviors: { camera: "fail" } },
    navigate: openIntruderTab("Take a test photo"),
    expectedText: "No photo",
  },
  {
    name: "mail-test-loading",
    device: { behaviors: { mailer: "hang" } },
    prepare: setLongAddress,
    navigate: openIntruderTab("Send test"),
    expectedText: "Sending…",
  },
  {
    name: "mail-test-sent",
    prepare: setLongAddress,
    navigate: openIntruderTab("Send test"),
    expectedText: /^Test sent/,
  },
  {
    name: "mail-test-offline",
    device: { isAirplaneMode: true },
    navigate: openIntruderTab("Send test"),
    expectedText: "Your phone is offline.",
  },
  {
    name: "mail-no-account",
    prepare: () => preview.rootStore.intruder.mailAccountStore.removeAccount(),
    navigate: openIntruderTab(),
    expectedText: "Add a sending account.",
  },
  {
    name: "mail-recipient-error",
    ...NEW_OWNER,
    navigate: openIntruderTab("Send to", "Save"),
    expectedText: "Enter an e-mail address.",
  },
  {
    name: "mail-account-empty",
    ...NEW_OWNER,
    navigate: enterSender(""),
    expectedText: "E-mail address",
  },
  {
    name: "mail-account-saved",
    navigate: openIntruderTab("Sending account"),
    expectedText: "E-mail address",
  },
  {
    name: "mail-account-providers",
    navigate: openIntruderTab("Sending account", "Provider"),
    expectedText: "Yahoo",
  },
  {
    name: "mail-account-outlook",
    ...NEW_OWNER,
    navigate: enterSender("owner@outlook.com"),
    expectedText: /^Outlook and Hotmail/,
  },
  {
    name: "mail-account-custom-errors",
    ...NEW_OWNER,
    navigate: enterSender("owner@example.com", "Save"),
    expectedText: /^Enter a name like/,
  },
  { name: "log", navigate: openIntruderTab("Intruder log"), expectedText: "Sent" },
  {
    name: "log-empty",
    ...NEW_OWNER,
    navigate: openIntruderTab("Intruder log"),
    expectedText: "No intruders recorded.",
  },
  {
    name: "log-delete-all",
    navigate: openIntruderTab("Intruder log", "Delete all"),
    expectedText: "Delete all records?",
  },
  { name: "event-queued", navigate: openEvent("PIN · 6 attempts"), expectedText: "Today" },
  {
    name: "event-failed",
    navigate: openEvent("Recovery PIN · 3 attempts"),
    expectedText: "Send again",
  },
  { name: "event-no-photo", navigate: openEvent("Gesture · 4 attempts"), expectedText: "No photo" },
  { name: "event-sent", navigate: openEvent("Gesture · 3 attempts"), expectedText: "Method" },
  {
    name: "event-delete",
    navigate: openIntruderTab("Front-camera photo", "Delete record"),
    expectedText: "Delete this record?",
  },
  {
    name: "intruder-capture-off",
    prepare: () => preview.rootStore.intruder.intruderSettings.updateValue({ enabled: false }),
    navigate: openIntruderTab(),
    expectedText: /^While this is off/,
  },
  {
    name: "mail-account-custom",
    ...NEW_OWNER,
    navigate: enterSender("owner@example.com"),
    expectedText: /^Leave it empty/,
  },
  {
    name: "mail-account-delete",
    navigate: openIntruderTab("Sending account", "Delete account"),
    expectedText: "Cancel",
  },
]
