import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import type { ShapeName } from "@dev/samples/drawings"

import type { Phone } from "../support/Phone"
import { NEW_OWNER } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

async function openRecorder(phone: Phone, ...shapes: ShapeName[]) {
  await phone.tapButtons("Gestures", "Add gesture")
  await phone.recordSamples(...shapes)
}

async function testShape(phone: Phone, shape: ShapeName) {
  await phone.tapButtons("Gestures", "Test a gesture")
  // A matching drawing is cleared before the stroke timeout would elapse.
  await phone.drawShape(shape, { shouldEndTouch: false })
  await phone.endTouch()
}

async function openSignatureRecorder(phone: Phone, ...shapes: ShapeName[]) {
  await openRecorder(phone)
  await phone.tapControl("Signature", "radio")
  await phone.recordSamples(...shapes)
}

/** The recorder refuses the shape of an existing gesture. */
async function removeGestures() {
  const { gestureStore } = preview.rootStore.lock
  for (const id of gestureStore.ids) await gestureStore.removeGesture(id)
}

/** Turns "Loops" into a signature that is drawn from right to left. */
async function createReversedSignature() {
  const { gestureStore } = preview.rootStore.lock
  const [{ id, samples }] = gestureStore.gestures
  const [stroke] = samples[0]
  const sample = [stroke.map(({ t }, index) => ({ ...stroke[stroke.length - 1 - index], t }))]
  await gestureStore.updateGesture(id, {
    strokeMode: "single",
    isMotionChecked: true,
    samples: Array(5).fill(sample),
  })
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
    ...NEW_OWNER,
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
    prepare: removeGestures,
    async navigate(phone) {
      await openRecorder(phone, "loops", "loops")
      await phone.drawShape("loops")
    },
    expectedText: "Once more",
  },
  {
    name: "recorder-error",
    prepare: removeGestures,
    navigate: (phone) => openRecorder(phone, "Z", "O", "Z"),
    expectedText: "Drawings differ, try again.",
  },
  {
    name: "recorder-weak",
    async navigate(phone) {
      await openRecorder(phone)
      await phone.drawShape("Z")
    },
    expectedText: "Weak",
  },
  {
    name: "recorder-conflict",
    prepare: setLongName,
    navigate: (phone) => openRecorder(phone, "loops"),
    expectedText: /^Too close to/,
  },
  {
    name: "recorder-multiple-strokes",
    async navigate(phone) {
      await openRecorder(phone)
      await phone.drawShape("X")
    },
    expectedText: /more than one stroke/,
  },
  {
    name: "recorder-long-pause",
    async navigate(phone) {
      await openRecorder(phone)
      await phone.tapControl("Several strokes", "radio")
      await phone.drawShape("O")
      await phone.advanceClock(STROKE_TIMEOUT_MS)
      await phone.drawShape("X")
    },
    expectedText: /waits only 0.8 seconds/,
  },
  {
    name: "recorder-change-kind",
    async navigate(phone) {
      await phone.tapButtons("Gestures", "Options for Cross", "Re-record")
      await phone.recordSamples("X")
      await phone.tapControl("One stroke", "radio")
    },
    expectedText: "Switch to One stroke?",
  },
  {
    name: "recorder-signature",
    navigate: (phone) => openSignatureRecorder(phone),
    expectedText: "Drawing 1 of 5",
  },
  {
    name: "recorder-signature-differs",
    prepare: removeGestures,
    navigate: (phone) => openSignatureRecorder(phone, "Z", "O", "Z", "Z", "Z"),
    expectedText: "Drawing 2 differs",
  },
  {
    name: "recorder-name",
    navigate: (phone) => openRecorder(phone, "O", "O", "O"),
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
      await openRecorder(phone, "O")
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
    name: "gesture-test-motion",
    prepare: createReversedSignature,
    navigate: (phone) => testShape(phone, "loops"),
    expectedText: /direction or speed differs/,
  },
  {
    name: "gesture-test-not-in-use",
    prepare: () => preview.rootStore.lock.lockSettings.updateValue({ unlockMode: "timePin" }),
    navigate: (phone) => testShape(phone, "Z"),
    expectedText: /^Matches/,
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
      const { strokeMode, isMotionChecked, samples } = gestureStore.gestures[1]
      while (!gestureStore.isFull)
        await gestureStore.addGesture("Z", { strokeMode, isMotionChecked, samples })
    },
    navigate: (phone) => openRecorder(phone),
    expectedText: /^You can keep 20/,
  },
]
