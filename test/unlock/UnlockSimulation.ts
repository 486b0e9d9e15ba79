import { format } from "date-fns/format"

import type { FingerprintResult, LockOptions } from "@core/unlock/lockOptions"
import { isDigitSurplus } from "@core/unlock/pinInput"
import { pressPowerButton } from "@dev/device"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import {
  flushPromises,
  lockPhone,
  rebootDevice,
  restartStores,
  sendDrawing,
  startStores,
  submitFallbackPin,
  type TestApp,
} from "../support/stores"
import { type Action, STROKES } from "./unlockActions"

const VERIFICATION_DELAY_MS = 50

/** What one action did. The machine says when an attempt ends; its input comes from the actions. */
export type Step = {
  action: Action
  startMs: number
  endMs: number
  /** The input of the attempt that was in progress, if this action ended it. */
  endedInput: ReturnType<typeof createEmptyInput> | null
  isAccepted: boolean
  /** Whether the action completed a secret that unlocks with no timeout and no verification. */
  isUnlockDue: boolean
  /** Whether the action may unlock with no secret, worked out from the actions too. */
  expectedRelease: "fingerprint" | "lockDelay" | null
  /** The result of a PIN that the fallback keypad checked. */
  fallbackResult: "accepted" | "rejected" | null
  previousFailedCount: number
  failedCount: number
  isLockedOut: boolean
  /** The full duration of the running lockout. */
  lockoutMs: number | undefined
  isLocked: boolean
  isScreenOn: boolean
  isRerecordOffered: boolean
}

/** Applies actions to the real stores of a phone with Z, X, the Normal time PIN and a recovery PIN. */
export class UnlockSimulation {
  app: TestApp
  private input = createEmptyInput()
  private isUnlockDue = false
  /** Whether the button was pressed for this lock, with the screen on since. */
  private isPromptCurrent = false
  private resolvePrompt?: (result: FingerprintResult) => void
  /** When the screen turned off, if that engaged the lock and it has not been on since. */
  private screenOffMs: number | null = null

  static async runActions(actions: Action[], lockOptions: LockOptions) {
    jest.clearAllTimers()
    const simulation = new UnlockSimulation()
    const options = { shapes: ["Z", "X"], timePin: {}, settings: { unlockMode: "both" } }
    simulation.attachApp(await startStores({ ...options, lockOptions }))
    const steps: Step[] = []
    for (const action of actions) steps.push(await simulation.runStep(action))
    return { steps, app: simulation.app }
  }

  /** The verification is slow enough for other actions to come before its result. */
  private attachApp(app: TestApp) {
    this.app = app
    app.services.lock.verifyRecoveryPin = (pin) =>
      app.services.clock.waitFor(VERIFICATION_DELAY_MS).then(() => pin === SAMPLE_RECOVERY_PIN)
    // Kotlin refuses stale and locked-out results. This does not, so that the machine has to.
    app.services.lock.requestFingerprint = () =>
      new Promise((resolve) => (this.resolvePrompt = resolve))
    this.resolvePrompt = undefined
    this.isPromptCurrent = false
  }

  private async runStep(action: Action): Promise<Step> {
    const { device, unlockStore } = this.app
    const { failedCount: previousFailedCount, isPinChangeAuthorized: wasAuthorized } = unlockStore
    const wasLocked = device.isLocked
    const startMs = performance.now()
    const isFallbackChecked = action.type === "submitFallbackPin" && this.isEntryOpen()
    const expectedRelease = this.findExpectedRelease(action)
    this.isUnlockDue = false

    await this.applyAction(action)
    await flushPromises()

    const { isLocked, isScreenOn } = this.app.device
    const { failedCount, hasAttempt, isPinChangeAuthorized, lockout } = this.app.unlockStore
    const { noticeItems, phase } = this.app.unlockStore
    const endedInput = hasAttempt ? null : this.input
    if (endedInput) this.input = createEmptyInput()
    if (!isLocked || !isScreenOn) this.isPromptCurrent = false
    if (isScreenOn) this.screenOffMs = null
    else if (!wasLocked) this.screenOffMs = startMs
    const fallbackResult = action.isAccepted ? "accepted" : "rejected"
    const hasUnlocked = wasLocked && !isLocked && !isFallbackChecked
    return {
      action,
      startMs,
      endMs: performance.now(),
      endedInput,
      isAccepted: hasUnlocked || (isPinChangeAuthorized && !wasAuthorized),
      isUnlockDue: this.isUnlockDue,
      expectedRelease,
      fallbackResult: isFallbackChecked ? fallbackResult : null,
      previousFailedCount,
      failedCount,
      isLockedOut: lockout !== null,
      lockoutMs: lockout?.durationMs,
      isLocked,
      isScreenOn,
      isRerecordOffered: phase === "notice" && noticeItems.includes("rerecordOffer"),
    }
  }

  private async applyAction(action: Action) {
    const { app } = this
    const { sendEvent } = app.unlockStore
    switch (action.type) {
      case "drawStroke":
        return this.drawStroke(action.name)
      case "pressDigit":
        return this.pressDigit(action.digit)
      case "pressTimeDigit":
        return this.pressDigit(this.getTimePins()[0][action.index])
      case "pressDelete":
        return this.pressDelete()
      case "pressSubmit":
        return this.pressSubmit()
      case "submitCurrentPin":
        return this.submitCurrentPin(action.pin)
      case "submitFallbackPin":
        return this.isEntryOpen() && submitFallbackPin(app, action)
      case "pressFingerprint":
        return this.pressFingerprint()
      case "finishFingerprint":
        this.isPromptCurrent = false
        return this.resolvePrompt?.(action.result)
      case "selectMethod":
        return sendEvent({ type: "methodSelected", method: action.method })
      case "touchDown":
        return sendEvent({ type: "strokeStarted" })
      case "cancelTouch":
        return sendEvent({ type: "strokeCancelled" })
      case "pressShortcut":
        return sendEvent({ type: "shortcutPressed", shortcut: "call" })
      case "pressPower":
        return pressPowerButton(app.device)
      case "lockPhone":
        return lockPhone(app)
      case "wait":
        return jest.advanceTimersByTimeAsync(action.durationMs)
      case "moveClock":
        return app.updateDevice({ clockOffsetMs: app.device.clockOffsetMs + action.durationMs })
      case "restartProcess":
        return this.attachApp(await restartStores(app))
      case "reboot":
        return this.attachApp(await rebootDevice(app))
    }
  }

  private findExpectedRelease(action: Action): Step["expectedRelease"] {
    const { device, unlockStore } = this.app
    if (action.type === "finishFingerprint") {
      const isValid = action.result === "accepted" && this.isPromptCurrent && this.isEntryOpen()
      return isValid ? "fingerprint" : null
    }
    if (action.type !== "pressPower" || this.screenOffMs === null) return null
    const isWithinDelay = performance.now() - this.screenOffMs < device.lockOptions.lockDelayMs
    return isWithinDelay && unlockStore.failedCount === 0 ? "lockDelay" : null
  }

  private pressFingerprint() {
    const { device, unlockStore } = this.app
    unlockStore.sendEvent({ type: "fingerprintPressed" })
    this.isPromptCurrent ||= device.lockOptions.isFingerprintEnabled && this.isEntryOpen()
  }

  private drawStroke(name: keyof typeof STROKES) {
    if (this.isEntryOpen() && this.app.unlockStore.method === "gesture") {
      const { strokeNames } = this.input
      if (name !== "tap") strokeNames.push(name)
      const isZ = strokeNames.slice(0, 2).includes("Z")
      const isX = [...new Set(strokeNames)].sort().join() === "firstOfX,secondOfX"
      Object.assign(this.input, { isCompared: strokeNames.length > 0, isCorrect: isZ || isX })
      this.isUnlockDue = isZ
    }
    return sendDrawing(this.app, [STROKES[name]])
  }

  private pressDigit(digit: string) {
    const { method, sendEvent, state } = this.app.unlockStore
    const isSurplus = isDigitSurplus(state, this.app.services.clock.getInstant())
    if (this.isEntryOpen() && method !== "gesture" && !this.input.isSubmitted && !isSurplus) {
      const digits = this.input.digits + digit
      this.input.digits = digits.slice(0, 9)
      if (method === "timePin") {
        this.input.isCompared ||= digits.length === 4
        this.input.isSubmitted = digits.length === SAMPLE_RECOVERY_PIN.length
        this.input.isCorrect = [...this.getTimePins(), SAMPLE_RECOVERY_PIN].includes(digits)
        this.isUnlockDue = this.getTimePins().includes(digits)
      }
    }
    sendEvent({ type: "digitPressed", digit })
  }

  private pressDelete() {
    if (!this.input.isSubmitted) this.input.digits = this.input.digits.slice(0, -1)
    this.app.unlockStore.sendEvent({ type: "deletePressed" })
  }

  private pressSubmit() {
    if (this.input.digits !== "") this.submitDigits(this.input.digits)
    this.app.unlockStore.sendEvent({ type: "submitPressed" })
  }

  private submitCurrentPin(pin: string) {
    const { device, unlockStore } = this.app
    const isFormOpen = !device.isLocked && !unlockStore.lockout && !this.input.isSubmitted
    if (isFormOpen) this.submitDigits(pin)
    unlockStore.sendEvent({ type: "currentPinSubmitted", pin })
  }

  private submitDigits(digits: string) {
    const isCorrect = digits === SAMPLE_RECOVERY_PIN
    Object.assign(this.input, { isCompared: true, isSubmitted: true, isCorrect })
  }

  private isEntryOpen() {
    const { device, unlockStore } = this.app
    return device.isLocked && device.isScreenOn && unlockStore.lockout === null
  }

  private getTimePins() {
    const epochMs = this.app.services.clock.getTime()
    return [format(epochMs, "hhmm"), format(epochMs - 60_000, "hhmm")]
  }
}

function createEmptyInput() {
  return { strokeNames: [], digits: "", isCompared: false, isSubmitted: false, isCorrect: false }
}
