import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import { openRecord } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

/** Enters three wrong recovery PINs, then the right one. */
function failAndUnlock(...buttonNames: string[]) {
  return async (phone: Phone) => {
    await phone.page.evaluate(() => preview.services.lock.requestLock())
    await phone.tapControl("Use recovery PIN")
    for (const pin of ["1", "2", "3", SAMPLE_RECOVERY_PIN]) await phone.submitPin(pin)
    await phone.tapButtons(...buttonNames)
  }
}

function markAllOpened() {
  void preview.rootStore.intruder.intruderLogStore.markAllOpened()
}

function fillLatestRecord() {
  const { intruderLogStore, wrongDrawingStore } = preview.rootStore.intruder
  const drawings = wrongDrawingStore.getDrawings("event-0")
  const tenDrawings = Array.from({ length: 10 }, (_, index) => drawings[index % drawings.length])
  wrongDrawingStore.setDrawings("event-0", tenDrawings)
  intruderLogStore.updateEvent("event-0", () => ({
    attemptCounts: { gesture: 11, timePin: 1, recovery: 2 },
    location: { kind: "missing", reason: "timeout" },
  }))
}

export const recordStates: ScreenState[] = [
  { name: "record", navigate: openRecord("Gesture · 3 attempts"), expectedText: "What they drew" },
  {
    name: "record-location",
    navigate: openRecord("Gesture · 3 attempts"),
    expectedText: "Open map",
  },
  {
    name: "record-ten-drawings",
    prepare: fillLatestRecord,
    navigate: openRecord("11 gestures, 1 PIN, 2 recovery PINs"),
    expectedText: /^The phone couldn’t find/,
  },
  {
    name: "record-replay",
    async navigate(phone) {
      await openRecord("Gesture · 3 attempts", "Replay drawing 3")(phone)
      await phone.advanceClock(1_000)
    },
    expectedText: "Drawing 3 of 3",
  },
  {
    name: "record-photo",
    navigate: openRecord("Gesture · 3 attempts", "Front-camera photo"),
    expectedText: /^Pinch/,
  },
  {
    name: "record-photo-second",
    navigate: openRecord("PIN · 6 attempts", "Front-camera photo", "Next photo"),
    expectedText: "Photo 2 of 2",
  },
  {
    name: "record-photo-unreadable",
    device: { files: {} },
    navigate: openRecord("Gesture · 3 attempts", "No photo"),
    expectedText: "This photo can’t be opened.",
  },
  {
    name: "record-pin-change",
    prepare: () =>
      preview.rootStore.intruder.intruderLogStore.updateEvent("event-1", () => ({
        attemptCounts: { pinChange: 6 },
        alerts: [],
      })),
    navigate: openRecord("Recovery PIN change · 6 attempts"),
    expectedText: /^They were in/,
  },
  {
    name: "record-share-error",
    device: { behaviors: { files: "fail" } },
    navigate: openRecord("Gesture · 3 attempts", "Share"),
    expectedText: /^The record couldn’t be shared/,
  },
  {
    name: "record-missing",
    prepare: () =>
      preview.rootStore.lock.unlockStore.setRequestedRoute({
        name: "IntruderEvent",
        params: { eventId: "absent" },
      }),
    expectedText: "This record isn’t available",
  },
  {
    name: "record-location-not-allowed",
    device: { grants: { ...ALL_GRANTS, location: false } },
    async navigate(phone) {
      await phone.openTab("Intruder")
      await phone.tapControl("Add location", "switch")
      await phone.tapControl("Not now")
    },
    expectedText: "Location isn’t allowed",
  },
  { name: "notice-several", navigate: failAndUnlock(), expectedText: /^2 records/ },
  {
    name: "notice-that-was-me",
    prepare: markAllOpened,
    navigate: failAndUnlock(),
    expectedText: "That was me",
  },
  {
    name: "notice-that-was-me-error",
    device: { behaviors: { storage: "fail" } },
    prepare: markAllOpened,
    navigate: failAndUnlock("That was me"),
    expectedText: /^The record couldn’t be deleted/,
  },
]
