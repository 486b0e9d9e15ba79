import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { isSameYear } from "date-fns/isSameYear"

import { i18n } from "@/i18n"

export function formatTime(time: Date | number, is24Hour: boolean): string {
  return format(time, is24Hour ? "HH:mm" : "h:mm aaa")
}

export function formatTimeWithSeconds(time: number, is24Hour: boolean): string {
  return format(time, is24Hour ? "HH:mm:ss" : "h:mm:ss aaa")
}

export function formatDay(time: number, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time)
  if (dayCount === 0) return i18n.t("common.today")
  if (dayCount === 1) return i18n.t("common.yesterday")
  return format(time, isSameYear(time, now) ? "EEEE, d MMMM" : "d MMMM yyyy")
}

export function formatDayAndTime(time: number, now: Date, is24Hour: boolean): string {
  const isRecent = [0, 1].includes(differenceInCalendarDays(now, time))
  const pattern = isSameYear(time, now) ? "d MMM" : "d MMM yyyy"
  return `${isRecent ? formatDay(time, now) : format(time, pattern)}, ${formatTime(time, is24Hour)}`
}

/** For text that leaves the phone, whose reader can be in another time zone. */
export function formatDateWithZone(time: number): string {
  return format(time, "EEEE, d MMMM yyyy, HH:mm (OOOO)")
}

/** Formats `durationMs` as m:ss, rounded up to a whole second. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}
