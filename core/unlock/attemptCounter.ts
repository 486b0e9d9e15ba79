import { z } from "zod"

import {
  computeRemainingMs,
  createDeadline,
  type Deadline,
  DeadlineSchema,
  type Instant,
  type MonotonicTime,
} from "../time/deadline"
import { TimestampSchema } from "../time/timestamp"
import { ATTEMPT_METHODS, type AttemptLog } from "./attempt"
import { computeLockoutDurationMs } from "./lockout"

/** The part of the unlock state that survives a restart. */
export const AttemptCounterSchema = z.object({
  failedCount: z.int().nonnegative(),
  lastFailAt: TimestampSchema.nullable(),
  lockout: DeadlineSchema.nullable(),
  /** The method of an unfinished attempt that has been compared with a secret. */
  comparedMethod: z.enum(ATTEMPT_METHODS).nullable().default(null),
  /** The latest attempt on the fallback keypad that failedCount includes. */
  lastFallbackAttemptId: z.string().nullable().default(null),
  /** Whether failedCount includes a gesture. */
  hasGestureFailed: z.boolean().default(false),
})
export type AttemptCounter = z.infer<typeof AttemptCounterSchema>

export const INITIAL_ATTEMPT_COUNTER: AttemptCounter = {
  failedCount: 0,
  lastFailAt: null,
  lockout: null,
  comparedMethod: null,
  lastFallbackAttemptId: null,
  hasGestureFailed: false,
}

export function computeLockoutRemainingMs({ lockout }: AttemptCounter, now: MonotonicTime): number {
  return lockout ? computeRemainingMs(lockout, now) : 0
}

/** `failureTime` precedes `now` for a replayed failure, which must not shorten a running lockout. */
export function incrementFailedCount(
  counter: AttemptCounter,
  failureTime: Instant,
  now: Instant
): AttemptCounter {
  const failedCount = counter.failedCount + 1
  const newLockout = createDeadline(failureTime, computeLockoutDurationMs(failedCount))
  const lockout = selectLaterLockout(counter, newLockout, now)
  return { ...counter, failedCount, lastFailAt: failureTime.epochMs, lockout }
}

export function resetFailedCount(counter: AttemptCounter): AttemptCounter {
  return { ...counter, failedCount: 0, lockout: null, hasGestureFailed: false }
}

/** Either copy can have missed a write, so the higher count and the later lockout apply. */
export function mergeAttemptLog(
  counter: AttemptCounter,
  log: AttemptLog,
  now: Instant
): AttemptCounter {
  const failedCount = Math.max(counter.failedCount, log.failedCount)
  const lockout = selectLaterLockout(counter, createDeadline(now, log.lockoutRemainingMs), now)
  return { ...counter, failedCount, lockout }
}

function selectLaterLockout(
  counter: AttemptCounter,
  otherLockout: Deadline,
  now: Instant
): Deadline | null {
  const endsLater = computeRemainingMs(otherLockout, now) > computeLockoutRemainingMs(counter, now)
  return endsLater ? otherLockout : counter.lockout
}
