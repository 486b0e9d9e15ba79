import { computeLockoutDurationMs } from "./lockout"

it.each([
  [9, 0],
  [10, 30],
  [11, 60],
  [12, 120],
  [13, 240],
  [14, 300],
  [5_000, 300],
])("locks entry after %i failures for %i s", (failedCount, expectedSeconds) => {
  expect(computeLockoutDurationMs(failedCount)).toBe(expectedSeconds * 1000)
})
