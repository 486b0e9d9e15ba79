import { when } from "mobx"
import { getRoot, types } from "mobx-state-tree"

import type { GestureResult } from "@core/gesture/gestureAttempt"
import type { AttemptMethod } from "@core/unlock/attempt"

import type { AttemptOutcome, AttemptStore } from "./AttemptStore"
import { getEnvironment } from "./helpers/environment"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettingsStore } from "./IntruderSettingsStore"
import type { LockStore } from "./LockStore"
import type { RecoveryPinStore } from "./RecoveryPinStore"
import type { SoundStore } from "./SoundStore"
import type { TimePinStore } from "./TimePinStore"

export type IntruderNotice = { latestEventId: string; attemptCount: number }

type UnlockPhase =
  | { name: "input" }
  /** Authenticated, and waiting for the intruder log to load. */
  | { name: "authenticated" }
  | { name: "notice"; notice: IntruderNotice }
  | { name: "dismissing" }

type Dependencies = {
  attemptStore: AttemptStore
  intruderLogStore: IntruderLogStore
  intruderSettingsStore: IntruderSettingsStore
  lockStore: LockStore
  recoveryPinStore: RecoveryPinStore
  soundStore: SoundStore
  timePinStore: TimePinStore
}

/** Takes the lock screen from an attempt to its dismissal. */
export const UnlockStoreModel = types
  .model("UnlockStore")
  .volatile(() => ({
    phase: { name: "input" } as UnlockPhase,
    /** The event that the settings should open, after View on the notice. */
    requestedEventId: null as string | null,
  }))
  .actions((self) => ({
    setPhase(phase: UnlockPhase): void {
      self.phase = phase
    },
    setRequestedEventId(eventId: string | null): void {
      self.requestedEventId = eventId
    },
  }))
  .actions((self) => {
    const root = getRoot<Dependencies>(self)
    const { attemptStore, intruderLogStore, lockStore, recoveryPinStore, soundStore } = root
    const { lock } = getEnvironment(self)

    function submitAttempt(method: AttemptMethod, isCorrect: () => boolean): AttemptOutcome {
      const { lockId } = lockStore
      if (lockId === null || self.phase.name !== "input") return "ignored"
      const outcome = attemptStore.submitAttempt(method, isCorrect)
      if (outcome === "accepted") completeAuthentication(lockId)
      if (outcome === "rejected") void soundStore.playEventSound("error")
      return outcome
    }

    function completeAuthentication(lockId: number): void {
      self.setPhase({ name: "authenticated" })
      lock.reportAuthentication(lockId)
      void soundStore.playEventSound("unlock")
      when(() => intruderLogStore.isLoaded, showNoticeOrDismiss)
    }

    function showNoticeOrDismiss(): void {
      // The phone can lock again while the log loads.
      if (self.phase.name !== "authenticated") return
      const events = root.intruderSettingsStore.notifyOnUnlock ? intruderLogStore.unseenEvents : []
      if (events.length === 0) {
        self.setPhase({ name: "dismissing" })
        return
      }
      const attemptCount = events.reduce((total, event) => total + event.attempts, 0)
      self.setPhase({ name: "notice", notice: { latestEventId: events[0].id, attemptCount } })
      intruderLogStore.markEventsSeen(events)
    }

    return {
      submitGesture(result: GestureResult): AttemptOutcome {
        if (result.kind === "ignored" || !lockStore.activeMethods.includes("gesture")) {
          return "ignored"
        }
        // A multi-stroke attempt can end just after the owner has pressed the power button.
        if (result.kind === "match" && !lockStore.isScreenOn) return "ignored"
        return submitAttempt("gesture", () => result.kind === "match")
      },
      submitTimePin(pin: string): AttemptOutcome {
        if (!lockStore.activeMethods.includes("timePin")) return "ignored"
        return submitAttempt(
          "timePin",
          () => root.timePinStore.isPinAccepted(pin) || recoveryPinStore.isPinAccepted(pin)
        )
      },
      submitRecoveryPin(pin: string): AttemptOutcome {
        return submitAttempt("recovery", () => recoveryPinStore.isPinAccepted(pin))
      },
      openEvent(eventId: string): void {
        self.setRequestedEventId(eventId)
        lock.requestDismiss({ shouldOpenSettings: true })
      },
    }
  })
