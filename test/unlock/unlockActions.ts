import fc from "fast-check"

import { type FingerprintResult, LOCK_DELAYS_MS } from "@core/unlock/lockOptions"
import { createDrawing } from "@dev/samples/drawings"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

export const STROKES = {
  Z: createDrawing("Z")[0],
  O: createDrawing("O")[0],
  firstOfX: createDrawing("X")[0],
  secondOfX: createDrawing("X")[1],
  tap: [{ x: 300, y: 300, t: 0 }],
}

/** The smallest thing that a person or the phone can do. It ends at most one attempt. */
export type Action =
  | { type: "drawStroke"; name: keyof typeof STROKES }
  | { type: "pressDigit"; digit: string }
  /** Presses the digit at `index` of the current time PIN. */
  | { type: "pressTimeDigit"; index: number }
  | { type: "selectMethod"; method: string }
  | { type: "submitCurrentPin"; pin: string }
  | { type: "submitFallbackPin"; isAccepted: boolean }
  | { type: "pressFingerprint" }
  /** Ends the open fingerprint prompt, if there is one. */
  | { type: "finishFingerprint"; result: FingerprintResult }
  | { type: "wait" | "moveClock"; durationMs: number }
  | { type: "touchDown" | "cancelTouch" | "pressDelete" | "pressSubmit" | "pressShortcut" }
  | { type: "pressPower" | "lockPhone" | "restartProcess" | "reboot" }

function createStrokeActions(...names: (keyof typeof STROKES)[]): Action[] {
  return names.map((name) => ({ type: "drawStroke", name }))
}

function createDigitActions(digits: string): Action[] {
  return [...digits].map((digit) => ({ type: "pressDigit", digit }))
}

function createMethodAction(method: string): Action {
  return { type: "selectMethod", method }
}

const TIME_PIN: Action[] = [0, 1, 2, 3].map((index) => ({ type: "pressTimeDigit", index }))
const SUBMIT: Action = { type: "pressSubmit" }
const FAILURE: Action[] = [createMethodAction("timePin"), ...createDigitActions("7"), SUBMIT]
const GESTURE_FAILURE = [createMethodAction("gesture"), ...createStrokeActions("O")]
const RECOVERY_UNLOCK: Action[] = [
  createMethodAction("recovery"),
  ...createDigitActions(SAMPLE_RECOVERY_PIN),
  SUBMIT,
  { type: "wait", durationMs: 100 },
]

const DRAWINGS = [["Z"], ["O"], ["tap"], ["firstOfX"], ["firstOfX", "secondOfX"], ["O", "O"]]
const PINS = ["77", "7777", "77777", "777777", SAMPLE_RECOVERY_PIN]

const inputs = fc.oneof(
  fc.constantFrom(...DRAWINGS).map((names) => ["gesture", createStrokeActions(...names)]),
  fc.tuple(
    fc.constantFrom("timePin", "recovery"),
    fc.constantFrom(TIME_PIN, ...PINS.map(createDigitActions))
  )
)

/** Input usually follows the choice of its method, and a PIN is often submitted. */
const inputActions = fc
  .tuple(inputs, fc.integer({ min: 0, max: 3 }), fc.boolean())
  .map(([[method, actions], methodChoice, isSubmitted]) => [
    ...(methodChoice > 0 ? [createMethodAction(method)] : []),
    ...actions,
    ...(isSubmitted ? [SUBMIT] : []),
  ])

const otherActions = fc.constantFrom<Action[]>(
  [{ type: "touchDown" }],
  [{ type: "touchDown" }, { type: "cancelTouch" }],
  [{ type: "pressDelete" }],
  [{ type: "pressShortcut" }],
  [{ type: "pressPower" }, { type: "pressPower" }],
  [{ type: "pressPower" }, { type: "wait", durationMs: 2_000 }, { type: "pressPower" }],
  [{ type: "pressPower" }, ...createStrokeActions("Z"), { type: "pressPower" }],
  [{ type: "pressPower" }, { type: "wait", durationMs: 40_000 }, { type: "pressPower" }],
  [{ type: "lockPhone" }],
  [{ type: "restartProcess" }],
  [{ type: "reboot" }],
  GESTURE_FAILURE,
  RECOVERY_UNLOCK,
  [{ type: "lockPhone" }, ...Array(5).fill(FAILURE).flat()],
  [{ type: "lockPhone" }, ...Array(9).fill(FAILURE).flat()],
  ...["7777", SAMPLE_RECOVERY_PIN].map((pin) => [{ type: "submitCurrentPin", pin }]),
  ...[true, false].map((isAccepted) => [{ type: "submitFallbackPin", isAccepted }]),
  ...[-3_600_000, 60_000, 86_400_000].map((durationMs) => [{ type: "moveClock", durationMs }])
)

/** Android's result often comes after other input or a change of the lock. */
const fingerprintActions = fc
  .tuple(
    fc.oneof(fc.constant([]), inputActions, otherActions),
    fc.constantFrom("accepted", "accepted", "cancelled", "lockedOut", "unavailable")
  )
  .map(([actions, result]) => [
    { type: "pressFingerprint" },
    ...actions,
    { type: "finishFingerprint", result },
  ])

/** A long wait is split, so that its first step shows the result of the attempt in progress. */
const waitActions = fc
  .constantFrom([100], [500], [1_000], [1_000, 20_000], [1_000, 360_000])
  .map((durationsMs) => durationsMs.map((durationMs) => ({ type: "wait", durationMs })))

export const lockOptionSets = fc.record({
  isPhoneAppAllowed: fc.boolean(),
  isFingerprintEnabled: fc.boolean(),
  lockDelayMs: fc.constantFrom(...LOCK_DELAYS_MS),
})

export const actionSequences = fc
  .array(
    fc.oneof(
      inputActions,
      inputActions,
      otherActions,
      otherActions,
      fingerprintActions,
      waitActions
    ),
    {
      maxLength: 60,
      size: "max",
    }
  )
  .map((groups) => groups.flat() as Action[])
