import { selectAlarmFormat } from "./nextAlarm"

const NOW = Date.UTC(2027, 0, 8, 21, 35)
const HOUR_MS = 3_600_000

it.each([
  [-1, null],
  [0, null],
  [9, "time"],
  [23.9, "time"],
  [24, "weekdayAndTime"],
  [144, "weekdayAndTime"],
  [145, null],
])("formats an alarm that is %d hours ahead as %s", (hourCount, expectedFormat) => {
  const alarm = { triggerTime: NOW + hourCount * HOUR_MS, isFromAlarmApp: true }

  expect(selectAlarmFormat(alarm, NOW)).toBe(expectedFormat)
})

it("omits an alarm that no alarm app created", () => {
  const routine = { triggerTime: NOW + HOUR_MS, isFromAlarmApp: false }

  expect(selectAlarmFormat(routine, NOW)).toBeNull()
})
