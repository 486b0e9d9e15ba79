import { findLastSystemStopMs } from "./systemStop"

const HOUR_MS = 3_600_000
const UPDATED_AT_MS = 100 * HOUR_MS
const LOW_MEMORY = 3
const USER_REQUESTED = 10

it("returns null with no exits", () => {
  expect(findLastSystemStopMs([], UPDATED_AT_MS)).toBeNull()
})

it("returns the latest of several stops", () => {
  const exits = [
    { reason: LOW_MEMORY, exitedAtMs: 101 * HOUR_MS },
    { reason: USER_REQUESTED, exitedAtMs: 103 * HOUR_MS },
    { reason: LOW_MEMORY, exitedAtMs: 102 * HOUR_MS },
  ]

  expect(findLastSystemStopMs(exits, UPDATED_AT_MS)).toBe(103 * HOUR_MS)
})

it.each([
  ["a crash", 4],
  ["a permission change", 8],
  ["an update", 16],
])("ignores %s", (_name, reason) => {
  expect(findLastSystemStopMs([{ reason, exitedAtMs: 101 * HOUR_MS }], UPDATED_AT_MS)).toBeNull()
})

it.each([-2_000, 2_000])("ignores a user-requested exit %i ms from an update", (offsetMs) => {
  const exits = [{ reason: USER_REQUESTED, exitedAtMs: UPDATED_AT_MS + offsetMs }]

  expect(findLastSystemStopMs(exits, UPDATED_AT_MS)).toBeNull()
})
