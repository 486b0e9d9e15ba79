import type { Drawing } from "@core/gesture/drawing"
import { createProfile } from "@core/gesture/profile"
import { INITIAL_TIME_PIN_CONFIG, type TimePinConfig } from "@core/timePin/timePin"
import type { FailedAttempt, LockScreenMethod } from "@core/unlock/attempt"
import { type AttemptCounter, INITIAL_ATTEMPT_COUNTER } from "@core/unlock/attemptCounter"
import type { LockStatus } from "@core/unlock/lockStatus"
import type { UnlockEffect } from "@core/unlock/unlockEffect"
import type { UnlockEvent } from "@core/unlock/unlockEvent"
import { computeTransition } from "@core/unlock/unlockMachine"
import type { UnlockMethod } from "@core/unlock/unlockMode"
import { INITIAL_UNLOCK_STATE } from "@core/unlock/unlockState"
import { createDrawing, createSamples, type ShapeName } from "@dev/samples/drawings"

const GESTURES = {
  Z: {
    name: "Z",
    strokeMode: "single",
    profile: createProfile(createSamples("Z"), { isMotionChecked: false }),
  },
  X: {
    name: "X",
    strokeMode: "multi",
    profile: createProfile(createSamples("X"), { isMotionChecked: false }),
  },
}

const DEFAULT_OPTIONS = {
  activeMethods: ["gesture", "timePin"] as UnlockMethod[],
  shapes: ["Z", "X"] as (keyof typeof GESTURES)[],
  timePin: {} as Partial<TimePinConfig>,
  recoveryPin: "482916",
  /** The default time PIN is then 0935. */
  epochMs: new Date(2027, 0, 8, 21, 35).getTime(),
  failedCount: 0,
  isFingerprintEnabled: false,
  lockId: 1 as number | null,
}
export type MachineOptions = Partial<typeof DEFAULT_OPTIONS>

/** Runs core/unlock with no store. The test decides when time passes and results arrive. */
export class TestMachine {
  readonly options: typeof DEFAULT_OPTIONS
  state = INITIAL_UNLOCK_STATE
  effects: UnlockEffect[] = []
  status: LockStatus
  now: { epochMs: number; bootCount: number; elapsedMs: number }

  private storedCounter: AttemptCounter
  private timers: { timerId: number; dueMs: number }[] = []
  private verifications: { verificationId: number; pin: string }[] = []

  constructor(options: MachineOptions = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options }
    const { epochMs, failedCount, lockId } = this.options
    this.now = { epochMs, bootCount: 1, elapsedMs: 3_600_000 }
    this.status = { isEnabled: true, lockId, isScreenOn: true }
    this.storedCounter = { ...INITIAL_ATTEMPT_COUNTER, failedCount }
    this.restartProcess()
  }

  get failures(): FailedAttempt[] {
    return this.filterEffects("recordFailure").map((effect) => effect.attempt)
  }

  get isAuthenticated() {
    return this.filterEffects("reportAuthentication").length > 0
  }

  filterEffects<Type extends UnlockEffect["type"]>(type: Type) {
    return this.effects.filter((effect) => effect.type === type) as (UnlockEffect & {
      type: Type
    })[]
  }

  sendEvent(event: UnlockEvent) {
    const { activeMethods, shapes, timePin, recoveryPin, isFingerprintEnabled } = this.options
    const { state, effects } = computeTransition(this.state, event, {
      now: { ...this.now },
      activeMethods,
      gestures: shapes.map((shape) => GESTURES[shape]),
      timePinConfig: { ...INITIAL_TIME_PIN_CONFIG, ...timePin },
      recoveryPinLength: recoveryPin.length,
      isFingerprintEnabled,
    })
    this.state = state
    this.effects.push(...effects)
    for (const effect of effects) {
      if (effect.type === "storeCounter") this.storedCounter = effect.counter
      if (effect.type === "verifyRecoveryPin") this.verifications.push(effect)
      if (effect.type === "startTimer") {
        this.timers.push({ timerId: effect.timerId, dueMs: this.now.elapsedMs + effect.delayMs })
      }
    }
  }

  restartProcess() {
    this.state = INITIAL_UNLOCK_STATE
    this.timers = []
    this.verifications = []
    const { storedCounter: counter, status } = this
    const attemptLog = { failedCount: 0, lockoutRemainingMs: 0, fallbackAttempts: [] }
    this.sendEvent({ type: "processStarted", counter, status, attemptLog })
  }

  changeStatus(changes: Partial<LockStatus>) {
    this.status = { ...this.status, ...changes }
    this.sendEvent({ type: "lockStatusChanged", status: this.status })
  }

  advanceTime(durationMs: number) {
    this.now.epochMs += durationMs
    this.now.elapsedMs += durationMs
    const dueTimers = this.timers.filter(({ dueMs }) => dueMs <= this.now.elapsedMs)
    this.timers = this.timers.filter((timer) => !dueTimers.includes(timer))
    for (const { timerId } of dueTimers) this.sendEvent({ type: "timerElapsed", timerId })
  }

  completeVerifications() {
    for (const { verificationId, pin } of this.verifications.splice(0)) {
      const isAccepted = pin === this.options.recoveryPin
      this.sendEvent({ type: "recoveryPinVerified", verificationId, isAccepted })
    }
  }

  selectMethod(method: LockScreenMethod) {
    this.sendEvent({ type: "methodSelected", method })
  }

  typeDigits(digits: string) {
    for (const digit of digits) this.sendEvent({ type: "digitPressed", digit })
  }

  submitRecoveryPin(pin: string) {
    this.selectMethod("recovery")
    this.typeDigits(pin)
    this.sendEvent({ type: "submitPressed" })
  }

  drawStrokes(drawing: Drawing) {
    for (const stroke of drawing) {
      this.sendEvent({ type: "strokeStarted" })
      this.sendEvent({ type: "strokeEnded", stroke })
    }
  }

  drawShape(shape: ShapeName) {
    this.drawStrokes(createDrawing(shape))
  }
}

/** Every way to leave an attempt unfinished, on the canvas and on the keypad alike. */
export const INTERRUPTIONS = Object.entries({
  "another method": (machine: TestMachine) => machine.selectMethod("recovery"),
  "a shortcut": (machine: TestMachine) =>
    machine.sendEvent({ type: "shortcutPressed", shortcut: "call" }),
  "the screen turning off": (machine: TestMachine) => machine.changeStatus({ isScreenOn: false }),
  "a process restart": (machine: TestMachine) => machine.restartProcess(),
})
