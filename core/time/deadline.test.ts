import { computeRemainingMs, createDeadline } from "./deadline"

const deadline = createDeadline({ bootCount: 4, elapsedMs: 100_000 }, 30_000)

it.each([
  ["at its start", { bootCount: 4, elapsedMs: 100_000 }, 30_000],
  ["10 s later", { bootCount: 4, elapsedMs: 110_000 }, 20_000],
  ["after its end", { bootCount: 4, elapsedMs: 500_000 }, 0],
  ["5 s after a reboot", { bootCount: 5, elapsedMs: 5_000 }, 25_000],
  ["110 s after a reboot", { bootCount: 5, elapsedMs: 110_000 }, 0],
  ["5 s after a reboot that left bootCount unchanged", { bootCount: 4, elapsedMs: 5_000 }, 25_000],
])("computes the remaining time of a 30 s deadline %s", (_name, now, expectedMs) => {
  expect(computeRemainingMs(deadline, now)).toBe(expectedMs)
})
