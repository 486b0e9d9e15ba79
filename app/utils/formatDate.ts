import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { isSameYear } from "date-fns/isSameYear"

import { getDateLocale, i18n } from "@/i18n"
import type { Catalog } from "@/i18n/Catalog"

export function formatDate(time: Date | number, patternName: keyof Catalog["datePattern"]): string {
  return format(time, i18n.t(`datePattern.${patternName}`), { locale: getDateLocale() })
}

export function formatTime(time: Date | number, is24Hour: boolean): string {
  return formatDate(time, is24Hour ? "time24" : "time12")
}

export function formatTimeWithSeconds(time: number, is24Hour: boolean): string {
  return formatDate(time, is24Hour ? "time24WithSeconds" : "time12WithSeconds")
}

export function formatDay(time: number, now: Date): string {
  const patternName = isSameYear(time, now) ? "longWithWeekday" : "longWithYear"
  return formatRecentDay(time, now) ?? formatDate(time, patternName)
}

export function formatDayAndTime(time: number, now: Date, is24Hour: boolean): string {
  const patternName = isSameYear(time, now) ? "short" : "shortWithYear"
  return i18n.t("common.dayAndTime", {
    day: formatRecentDay(time, now) ?? formatDate(time, patternName),
    time: formatTime(time, is24Hour),
  })
}

/** Formats `durationMs` as m:ss, rounded up to a whole second. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}

function formatRecentDay(time: number, now: Date): string | null {
  const dayCount = differenceInCalendarDays(now, time)
  if (dayCount === 0) return i18n.t("common.today")
  return dayCount === 1 ? i18n.t("common.yesterday") : null
}
