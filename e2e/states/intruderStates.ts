import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import { NEW_OWNER, openIntruderTab, openRecord } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

export const intruderStates: ScreenState[] = [
  { name: "intruder", navigate: openIntruderTab(), expectedText: "New" },
  {
    name: "intruder-empty",
    ...NEW_OWNER,
    device: { grants: { ...ALL_GRANTS, camera: false } },
    navigate: openIntruderTab(),
    expectedText: "None",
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
  { name: "log", navigate: openIntruderTab("All records"), expectedText: "E-mail sent" },
  {
    name: "log-empty",
    ...NEW_OWNER,
    navigate: openIntruderTab("All records"),
    expectedText: "No intruders recorded.",
  },
  {
    name: "log-delete-all",
    navigate: openIntruderTab("All records", "Delete all"),
    expectedText: "Delete all records?",
  },
  {
    name: "event-queued",
    navigate: openRecord("PIN · 6 attempts"),
    expectedText: "Fri, 8 Jan",
  },
  {
    name: "event-failed",
    navigate: openRecord("Recovery PIN · 3 attempts"),
    expectedText: "Send now",
  },
  {
    name: "event-photo-pending",
    prepare: () => {
      const { captureStore, intruderLogStore } = preview.rootStore.intruder
      intruderLogStore.updateEvent("event-0", () => ({ photos: [], alerts: [] }))
      captureStore.addPendingPhoto("event-0")
    },
    navigate: openIntruderTab("Taking the photo…"),
    expectedText: "Taking the photo…",
  },
  {
    name: "event-no-photo",
    navigate: openRecord("Gesture · 4 attempts"),
    expectedText: "No photo",
  },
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
]
