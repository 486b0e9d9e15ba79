import type { MonotonicTime } from "./deadline"

/** False when the elapsed time is unknown: `start` is null, or a reboot came between. */
export function isWithinDuration(
  start: MonotonicTime | null,
  now: MonotonicTime,
  durationMs: number
): boolean {
  if (start === null || start.bootCount !== now.bootCount) return false
  const elapsedMs = now.elapsedMs - start.elapsedMs
  return elapsedMs >= 0 && elapsedMs <= durationMs
}
