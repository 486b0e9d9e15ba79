import { z } from "zod"

/** `elapsedMs` is the time since boot, sleep included. Changing the date does not affect it. */
export const MonotonicTimeSchema = z.object({
  bootCount: z.int(),
  elapsedMs: z.number().nonnegative(),
})
export type MonotonicTime = z.infer<typeof MonotonicTimeSchema>

/** One moment on both clocks: `epochMs` for display, and the monotonic time for durations. */
export type Instant = MonotonicTime & { epochMs: number }

export const DeadlineSchema = z.object({
  start: MonotonicTimeSchema,
  durationMs: z.number().nonnegative(),
})
export type Deadline = z.infer<typeof DeadlineSchema>

export function createDeadline(
  { bootCount, elapsedMs }: MonotonicTime,
  durationMs: number
): Deadline {
  return { start: { bootCount, elapsedMs }, durationMs }
}

/** Across a reboot only the time since boot is known to have passed, so that is the result. */
export function computeElapsedMs(start: MonotonicTime, now: MonotonicTime): number {
  const isSameBoot = start.bootCount === now.bootCount && start.elapsedMs <= now.elapsedMs
  return isSameBoot ? now.elapsedMs - start.elapsedMs : now.elapsedMs
}

/** Returns 0 once `deadline` has passed. */
export function computeRemainingMs(deadline: Deadline, now: MonotonicTime): number {
  return Math.max(deadline.durationMs - computeElapsedMs(deadline.start, now), 0)
}
