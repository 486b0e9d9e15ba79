import { z } from "zod"

import { createDeadline, type Instant } from "../../time/deadline"
import { computeLockoutDurationMs } from "../../unlock/lockout"

const Format1Schema = z.looseObject({ failedCount: z.int(), lockoutUntil: z.number().nullable() })

/** Moves the lockout from the wall clock to the monotonic clock. */
export function migrateAttempts(value: unknown, now: Instant): unknown {
  const { lockoutUntil, ...attempts } = Format1Schema.parse(value)
  const remainingMs = Math.min(
    lockoutUntil === null ? 0 : lockoutUntil - now.epochMs,
    computeLockoutDurationMs(attempts.failedCount)
  )
  return { ...attempts, lockout: remainingMs > 0 ? createDeadline(now, remainingMs) : null }
}
