/** `reason` is one of the REASON_ constants of Android's ApplicationExitInfo. */
export type ProcessExit = { reason: number; exitedAtMs: number }

/** The other reasons are crashes, updates, permission changes and the end of a user's session. */
const SYSTEM_STOP_REASONS = {
  signaled: 2,
  lowMemory: 3,
  excessiveResourceUsage: 9,
  userRequested: 10,
  dependencyDied: 12,
  other: 13,
  freezer: 14,
}

/** Before Android 14, an update ends the process as `userRequested`, close to its install time. */
const UPDATE_MARGIN_MS = 60_000

/** Returns when the system last ended the process since the app was updated, or null. */
export function findLastSystemStopMs(exits: ProcessExit[], updatedAtMs: number): number | null {
  const stopTimesMs = exits
    .filter(({ reason }) => Object.values(SYSTEM_STOP_REASONS).includes(reason))
    .map(({ exitedAtMs }) => exitedAtMs)
    .filter((exitedAtMs) => exitedAtMs > updatedAtMs + UPDATE_MARGIN_MS)
  return stopTimesMs.length > 0 ? Math.max(...stopTimesMs) : null
}
