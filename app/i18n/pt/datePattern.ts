import type { Catalog } from "../Catalog"

export const datePattern: Catalog["datePattern"] = {
  time12: "h:mm a",
  time24: "HH:mm",
  time12WithSeconds: "h:mm:ss a",
  time24WithSeconds: "HH:mm:ss",
  weekday: "EEEEEE",
  short: "d 'de' MMM",
  shortWithWeekday: "EEEEEE, d 'de' MMM",
  shortWithYear: "d 'de' MMM 'de' yyyy",
  compactWithWeekday: "EEEEEE, d 'de' MMM",
  longWithWeekday: "EEEE, d 'de' MMMM",
  longWithYear: "d 'de' MMMM 'de' yyyy",
  fullWithZone: "EEEE, d 'de' MMMM 'de' yyyy, HH:mm (OOOO)",
}
