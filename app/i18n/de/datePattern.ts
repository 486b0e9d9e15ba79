import type { Catalog } from "../Catalog"

export const datePattern: Catalog["datePattern"] = {
  time12: "h:mm a",
  time24: "HH:mm",
  time12WithSeconds: "h:mm:ss a",
  time24WithSeconds: "HH:mm:ss",
  weekday: "EEE",
  short: "d. MMM",
  shortWithWeekday: "EEE, d. MMM",
  shortWithYear: "d. MMM yyyy",
  compactWithWeekday: "EEE, d. MMM",
  longWithWeekday: "EEEE, d. MMMM",
  longWithYear: "d. MMMM yyyy",
  fullWithZone: "EEEE, d. MMMM yyyy, HH:mm (OOOO)",
}
