import type { Catalog } from "../Catalog"

export const datePattern: Catalog["datePattern"] = {
  time12: "h:mm aaaa",
  time24: "HH:mm",
  time12WithSeconds: "h:mm:ss aaaa",
  time24WithSeconds: "HH:mm:ss",
  weekday: "EEE",
  short: "d MMM",
  shortWithWeekday: "EEE, d MMM",
  shortWithYear: "d MMM yyyy",
  compactWithWeekday: "EEE d MMM",
  longWithWeekday: "EEEE, d 'de' MMMM",
  longWithYear: "d 'de' MMMM 'de' yyyy",
  fullWithZone: "EEEE, d 'de' MMMM 'de' yyyy, HH:mm (OOOO)",
}
