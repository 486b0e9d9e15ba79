const DAY_MS = 24 * 60 * 60 * 1_000
/** Further ahead, a weekday could be mistaken for today. */
const MAX_LEAD_TIME_MS = 6 * DAY_MS

export type Alarm = {
  /** In epoch milliseconds. */
  triggerTime: number
  /** False for the routines and calendar events that some phones also report as alarms. */
  isFromAlarmApp: boolean
}

export type AlarmFormat = "time" | "weekdayAndTime"

/** Returns how the status line writes `alarm` at `currentTime`, or null when it omits it. */
export function selectAlarmFormat(alarm: Alarm, currentTime: number): AlarmFormat | null {
  const leadTimeMs = alarm.triggerTime - currentTime
  if (!alarm.isFromAlarmApp || leadTimeMs <= 0 || leadTimeMs > MAX_LEAD_TIME_MS) return null
  return leadTimeMs < DAY_MS ? "time" : "weekdayAndTime"
}
