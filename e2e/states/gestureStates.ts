import type { ShapeName } from "@dev/samples/drawings"

import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

async function openRecorder(phone: Phone, ...shapes: ShapeName[]) {
  await phone.tapButtons("Gestures", "Add gesture")
  await phone.recordSamples(...shapes)
}

async function testShape(phone: Phone, shape: ShapeName) {
  await phone.tapButtons("Gestures", "Test a gesture")
  await phone.drawShape(shape)
}

function setLongName() {
  const { gestureStore } = preview.rootStore.lock
  gestureStore.updateGesture(gestureStore.gestures[0].id, {
    name: "Grandmother Wilhelmina’s swirl",
  })
}

export const gestureStates: ScreenState[] = [
  {
    name: "gestures",
    prepare: setLongName,
    navigate: (phone) => phone.tapControl("Gestures"),
    expectedText: "Add gesture",
  },
  {
    name: "gestures-empty",
    isFirstRun: true,
    prepare: () => preview.rootStore.lock.lockSettings.updateValue({ isOnboardingComplete: true }),
    navigate: (phone) => phone.tapControl("Gestures"),
    expectedText: "No gestures yet – draw your first one.",
  },
  {
    name: "gestures-menu",
    prepare: setLongName,
    navigate: (phone) => phone.tapButtons("Gestures", "Options for Grandmother"),
    expectedText: "Re-record",
  },
  {
    name: "gestures-delete",
    prepare: setLongName,
    navigate: (phone) => phone.tapButtons("Gestures", "Options for Grandmother", "Delete"),
    expectedText: "Cancel",
  },
  {
    name: "gestures-rename-error",
    async navigate(phone) {
      await phone.tapButtons("Gestures", "Options for Z", "Rename")
      await phone.fillField("Name", "A name that is longer than thirty characters")
      await phone.tapControl("Save")
    },
    expectedText: "Use 30 characters or fewer.",
  },
  {
    name: "gestures-lock-disabled",
    prepare() {
      const { gestureStore, lockSettings } = preview.rootStore.lock
      lockSettings.updateValue({ unlockMode: "gesture" })
      gestureStore.gestures.slice(1).forEach(({ id }) => gestureStore.removeGesture(id))
    },
    navigate: (phone) => phone.tapButtons("Gestures", "Options for", "Delete", "Delete"),
    expectedText: "The lock is off",
  },
  { name: "recorder-empty", navigate: (phone) => openRecorder(phone), expectedText: "Draw it" },
  {
    name: "recorder-drawing",
    async navigate(phone) {
      await openRecorder(phone, "loops", "loops")
      await phone.drawShape("loops")
    },
    expectedText: "Once more",
  },
  {
    name: "recorder-error",
    navigate: (phone) => openRecorder(phone, "Z", "O", "Z"),
    expectedText: "Drawings differ, try again.",
  },
  {
    name: "recorder-name",
    navigate: (phone) => openRecorder(phone, "Z", "Z", "Z"),
    expectedText: "Name your gesture",
  },
  {
    name: "recorder-strength-help",
    navigate: (phone) => phone.tapButtons("Gestures", "Add gesture", "Strength"),
    expectedText: "About strength",
  },
  {
    name: "recorder-discard",
    async navigate(phone) {
      await openRecorder(phone, "Z")
      await phone.tapControl("Back")
    },
    expectedText: "Discard changes?",
  },
  {
    name: "gesture-test-empty",
    navigate: (phone) => phone.tapButtons("Gestures", "Test a gesture"),
    expectedText: "Ready when you are",
  },
  {
    name: "gesture-test-match",
    prepare: setLongName,
    navigate: (phone) => testShape(phone, "loops"),
    expectedText: /^Matches/,
  },
  {
    name: "gesture-test-mismatch",
    navigate: (phone) => testShape(phone, "O"),
    expectedText: "No match",
  },
  {
    name: "recorder-re-record",
    async navigate(phone) {
      await phone.tapButtons("Gestures", "Options for Cross", "Re-record")
      await phone.recordSamples("X")
    },
    expectedText: "Undo",
  },
  {
    name: "recorder-tap-error",
    async navigate(phone) {
      await openRecorder(phone)
      await phone.tapControl("Drawing area", "img")
      await phone.tapControl("Done")
    },
    expectedText: /too small/,
  },
  {
    name: "gestures-limit",
    async prepare() {
      const { gestureStore } = preview.rootStore.lock
      const { strokeMode, samples } = gestureStore.gestures[1]
      while (!gestureStore.isFull) await gestureStore.addGesture("Z", { strokeMode, samples })
    },
    navigate: (phone) => openRecorder(phone),
    expectedText: /^You can keep 20/,
  },
]
