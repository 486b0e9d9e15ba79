import { reaction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { GestureMatch } from "@core/gesture/gestureAttempt"
import type { Deadline } from "@core/time/deadline"
import type { FailedAttempt, FallbackAttempt, LockScreenMethod } from "@core/unlock/attempt"
import { INITIAL_ATTEMPT_COUNTER } from "@core/unlock/attemptCounter"
import type { FingerprintResult } from "@core/unlock/lockOptions"
import type { LockStatus } from "@core/unlock/lockStatus"
import type { UnlockEffect, UnlockSound } from "@core/unlock/unlockEffect"
import type { UnlockEvent } from "@core/unlock/unlockEvent"
import { computeTransition } from "@core/unlock/unlockMachine"
import {
  getCurrentMethod,
  INITIAL_UNLOCK_STATE,
  type NoticeItem,
  type UnlockPhase,
  type UnlockState,
} from "@core/unlock/unlockState"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { logError, logRejection } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { GestureStore } from "./GestureStore"
import type { LockOptionsStore } from "./LockOptionsStore"
import type { TimePinSettings } from "./lockSettings"
import type { LockStore } from "./LockStore"
import type { RecoveryPinStore } from "./RecoveryPinStore"

/** Ends only a native call that never settles. The attempt then counts as a failure. */
export const VERIFICATION_TIMEOUT_MS = 5_000

/** What an unlock needs from the other domains. */
export type UnlockCallbacks = {
  recordFailure(attempt: FailedAttempt): void | Promise<void>
  endFailureRun(): Promise<void>
  /** Called once at each authentication. Returns whether there is an intruder notice to show. */
  consumeNotice(): boolean
  playSound(sound: UnlockSound): Promise<void>
  playSuccessHaptic(): void
  /** Opens the notification that was tapped on the lock screen, if one was. */
  openSelectedNotification(): Promise<void>
}

/** A settings screen that the notice or onboarding can open. */
export type RequestedRoute =
  | { name: "IntruderLog" | "GestureManager" | "ProtectionCheck"; params?: undefined }
  | { name: "IntruderEvent"; params: { eventId: string } }
  | { name: "GestureRecorder"; params: { gestureId: string } }

type Dependencies = Environment & {
  callbacks: UnlockCallbacks
  gestureStore: GestureStore
  lockOptionsStore: LockOptionsStore
  lockStore: LockStore
  recoveryPinStore: RecoveryPinStore
  timePinSettings: StoredValue<TimePinSettings>
}

/** Holds the state of the machine in core/unlock and runs its effects. It has no rules of its own. */
const UnlockModel = types
  .model("UnlockStore")
  .volatile(() => ({
    state: INITIAL_UNLOCK_STATE,
    /** It is set until the settings have opened that screen. */
    requestedRoute: null as RequestedRoute | null,
  }))
  // Screens read these views, so that a change re-renders only the components that it affects.
  .views((self) => ({
    get phase(): UnlockPhase {
      return self.state.phase
    },
    get noticeItems(): NoticeItem[] {
      return self.state.noticeItems
    },
    get method(): LockScreenMethod {
      return getCurrentMethod(self.state, getEnv<Dependencies>(self).lockStore.activeMethods)
    },
    get hasAttempt(): boolean {
      return self.state.attempt !== null
    },
    get digitCount(): number {
      const { attempt } = self.state
      return attempt && attempt.method !== "gesture" ? attempt.digits.length : 0
    },
    get rejection(): UnlockState["rejection"] {
      return self.state.rejection
    },
    get fingerprintFailure(): UnlockState["fingerprintFailure"] {
      return self.state.fingerprintFailure
    },
    get failedCount(): number {
      return self.state.counter.failedCount
    },
    get lockout(): Deadline | null {
      return self.state.counter.lockout
    },
    get isPinChangeAuthorized(): boolean {
      return self.state.isPinChangeAuthorized
    },
  }))
  .actions((self) => ({
    setState(state: UnlockState): void {
      self.state = state
    },
    setRequestedRoute(route: RequestedRoute | null): void {
      self.requestedRoute = route
    },
  }))
  .actions((self) => {
    const dependencies = getEnv<Dependencies>(self)
    const { callbacks, clock, lock, lockStore, persistence } = dependencies
    const storedCounter = persistence.openValue("attempts", INITIAL_ATTEMPT_COUNTER)
    const runExclusively = pLimit(1)
    let isStarted = false
    /** The drawing that unlocked. It is learned once the unlock animation has ended. */
    let unlearnedMatch: GestureMatch | null = null

    function sendEvent(event: UnlockEvent): void {
      const { state, effects } = computeTransition(self.state, event, {
        now: clock.getInstant(),
        activeMethods: lockStore.activeMethods,
        gestures: dependencies.gestureStore.gestures,
        timePinConfig: dependencies.timePinSettings.value.config,
        recoveryPinLength: dependencies.recoveryPinStore.pinLength,
        isFingerprintEnabled: dependencies.lockOptionsStore.isFingerprintEnabled,
      })
      self.setState(state)
      // Each effect starts synchronously, and one that fails does not prevent the next.
      for (const effect of effects) void logRejection(`Effect "${effect.type}"`, runEffect(effect))
    }

    function openNoticeRoute(route: RequestedRoute): void {
      self.setRequestedRoute(route)
      sendEvent({ type: "noticeOpened" })
    }

    async function runEffect(effect: UnlockEffect): Promise<void> {
      switch (effect.type) {
        case "storeCounter":
          storedCounter.updateValue(effect.counter)
          return lock.reportFailedCount(effect.counter.failedCount, effect.lockoutRemainingMs)
        case "startTimer":
          await clock.waitFor(effect.delayMs)
          return sendEvent({ type: "timerElapsed", timerId: effect.timerId })
        case "verifyRecoveryPin":
          return sendEvent({
            type: "recoveryPinVerified",
            verificationId: effect.verificationId,
            isAccepted: await verifyRecoveryPin(effect.pin),
          })
        case "verifyFingerprint":
          return sendEvent({
            type: "fingerprintVerified",
            verificationId: effect.verificationId,
            result: await verifyFingerprint(effect.lockId),
          })
        case "recordFailure":
          return callbacks.recordFailure(effect.attempt)
        case "endFailureRun":
          return callbacks.endFailureRun()
        case "reportAuthentication":
          lock.reportAuthentication(effect.lockId)
          unlearnedMatch = effect.gestureMatch
          if (callbacks.consumeNotice()) sendEvent({ type: "intruderNoticeCreated" })
          callbacks.playSuccessHaptic()
          return
        case "requestDismiss":
          lock.requestDismiss({ shouldOpenSettings: effect.shouldOpenSettings })
          void logRejection("Learning a gesture", learnGesture())
          if (!effect.shouldOpenSettings) await callbacks.openSelectedNotification()
          return
        case "openShortcut":
          return lock.openShortcut(effect.shortcut)
        case "playSound":
          return callbacks.playSound(effect.sound)
      }
    }

    async function learnGesture(): Promise<void> {
      const match = unlearnedMatch
      unlearnedMatch = null
      if (match) await dependencies.gestureStore.learnFromMatch(match)
    }

    async function verifyRecoveryPin(pin: string): Promise<boolean> {
      try {
        return await applyTimeout(lock.verifyRecoveryPin(pin), VERIFICATION_TIMEOUT_MS, clock)
      } catch (error) {
        logError("Verifying the recovery PIN", error)
        return false
      }
    }

    async function verifyFingerprint(lockId: number): Promise<FingerprintResult> {
      try {
        return await lock.requestFingerprint(lockId)
      } catch (error) {
        logError("Requesting a fingerprint", error)
        return "unavailable"
      }
    }

    function readFallbackAttempts(): void {
      const replay = runExclusively(async () => {
        const { fallbackAttempts } = await lock.getAttemptLog()
        sendEvent({ type: "fallbackAttemptsRead", fallbackAttempts })
        removeFallbackAttempts(fallbackAttempts)
      })
      void logRejection("Replaying the fallback keypad's attempts", replay)
    }

    /** Kotlin keeps replayed attempts until the counter that includes them is stored. */
    function removeFallbackAttempts(replayedAttempts: FallbackAttempt[]): void {
      const lastAttempt = replayedAttempts.at(-1)
      if (!lastAttempt) return
      const removal = storedCounter
        .flushValue()
        .then((isStored) => (isStored ? lock.removeFallbackAttempts(lastAttempt.id) : undefined))
      void logRejection("Removing the fallback keypad's attempts", removal)
    }

    /** Requires lockStore's status. It does nothing once it has succeeded. */
    async function startMachine(): Promise<void> {
      await storedCounter.loadValue()
      const attemptLog = await lock.getAttemptLog()
      if (isStarted) return
      isStarted = true
      const counter = { ...storedCounter.value }
      sendEvent({ type: "processStarted", counter, status: lockStore.status, attemptLog })
      removeFallbackAttempts(attemptLog.fallbackAttempts)

      reaction(() => lockStore.status, handleStatusChange)
      lock.addFallbackAttemptListener(readFallbackAttempts)
      // An attempt that was added since the read above had no listener.
      readFallbackAttempts()
    }

    function handleStatusChange(status: LockStatus): void {
      sendEvent({ type: "lockStatusChanged", status })
      // Retries a failed replay. Left until the next start, a success would reset later failures.
      readFallbackAttempts()
    }

    return { openNoticeRoute, sendEvent, startMachine }
  })

export type UnlockStore = Instance<typeof UnlockModel>

export function createUnlockStore(dependencies: Dependencies): UnlockStore {
  return UnlockModel.create({}, dependencies)
}
