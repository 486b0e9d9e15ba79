import { useRootStore } from "@/models/useRootStore"
import { formatDayAndTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

/** Returns a function that formats epoch milliseconds in the owner's hour format. */
export function useDayAndTimeFormatter(): (timeMs: number) => string {
  const { is24Hour } = useRootStore().localeStore
  const now = useCurrentTime("minute")
  return (timeMs) => formatDayAndTime(timeMs, now, is24Hour)
}
