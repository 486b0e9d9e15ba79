import { getRoot, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { AttemptMethod, FailedAttempt } from "@core/unlock/attempt"
import { computeLockoutDurationMs } from "@core/unlock/lockout"

import type { CaptureStore } from "./CaptureStore"
import { getEnvironment } from "./helpers/environment"
import { Count, Timestamp } from "./helpers/propertyTypes"
import type { LockStore } from "./LockStore"

export type AttemptOutcome = "accepted" | "rejected" | "ignored"

type Dependencies = { captureStore: CaptureStore; lockStore: LockStore }

/** Counts consecutive failures, wherever they are made, and enforces the lockout. */
export const AttemptStoreModel = types
  .model("AttemptStore", {
    failedCount: types.optional(Count, 0),
    lastFailAt: types.maybeNull(Timestamp),
    lockoutUntil: types.maybeNull(Timestamp),
  })
  .volatile(() => ({
    /** The time left at the last refreshLockout. Before the first, it sets no upper bound. */
    lockoutRemainingMs: Infinity,
  }))
  .views((self) => ({
    get isLockedOut(): boolean {
      return self.lockoutUntil !== null
    },
    get lockoutDurationMs(): number {
      return computeLockoutDurationMs(self.failedCount)
    },
  }))
  .actions((self) => {
    const { captureStore } = getRoot<Dependencies>(self)
    const { clock } = getEnvironment(self)

    /** The time left never grows, so setting the clock back does not extend a lockout. */
    function refreshLockout(): void {
      if (self.lockoutUntil === null) return
      const now = clock.getTime()
      self.lockoutRemainingMs = Math.min(
        self.lockoutUntil - now,
        self.lockoutRemainingMs,
        self.lockoutDurationMs
      )
      self.lockoutUntil = self.lockoutRemainingMs > 0 ? now + self.lockoutRemainingMs : null
    }

    function recordFailure(attempt: FailedAttempt): void {
      self.failedCount += 1
      self.lastFailAt = attempt.occurredAt
      if (self.lockoutDurationMs > 0) {
        self.lockoutUntil = attempt.occurredAt + self.lockoutDurationMs
        self.lockoutRemainingMs = self.lockoutDurationMs
        refreshLockout()
      }
      captureStore.recordFailure(attempt, self.failedCount)
    }

    function resetFailures(): void {
      self.failedCount = 0
      self.lockoutUntil = null
    }

    /** During a lockout the attempt is ignored, and `isCorrect` is not called. */
    function submitAttempt(method: AttemptMethod, isCorrect: () => boolean): AttemptOutcome {
      refreshLockout()
      if (self.isLockedOut) return "ignored"
      if (isCorrect()) {
        resetFailures()
        return "accepted"
      }
      recordFailure({ method, occurredAt: clock.getTime(), isFromFallback: false })
      return "rejected"
    }

    return { refreshLockout, recordFailure, resetFailures, submitAttempt }
  })
  .actions((self) => {
    const { lockStore } = getRoot<Dependencies>(self)
    const { lock, persistence } = getEnvironment(self)
    const runExclusively = pLimit(1)

    async function countFallbackFailures(): Promise<void> {
      const timestamps = await lock.getFallbackFailures()
      if (timestamps.length === 0) return
      for (const occurredAt of timestamps) {
        self.recordFailure({ method: "recovery", occurredAt, isFromFallback: true })
      }
      if (!lockStore.isLocked) self.resetFailures()
      await persistence.writer.flushWrites()
      await lock.removeFallbackFailures(timestamps.length)
    }

    return {
      /** Counts the wrong PINs that were entered on the native overlay's keypad. */
      importFallbackFailures(): Promise<void> {
        return runExclusively(countFallbackFailures).catch(console.error)
      },
    }
  })

export type AttemptStore = Instance<typeof AttemptStoreModel>
