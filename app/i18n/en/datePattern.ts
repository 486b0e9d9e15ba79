/** Patterns for date-fns's format. Letters that are not fields go in single quotes. */
export const datePattern = {
  time12: "h:mm aaa",
  time24: "HH:mm",
  time12WithSeconds: "h:mm:ss aaa",
  time24WithSeconds: "HH:mm:ss",
  weekday: "EEE",
  short: "d MMM",
  shortWithWeekday: "EEE, d MMM",
  shortWithYear: "d MMM yyyy",
  compactWithWeekday: "EEE d MMM",
  longWithWeekday: "EEEE, d MMMM",
  longWithYear: "d MMMM yyyy",
  /** For text that leaves the phone, whose reader can be in another time zone. */
  fullWithZone: "EEEE, d MMMM yyyy, HH:mm (OOOO)",
}

/** For the regions whose English puts the month first. */
export const monthFirstDatePattern: typeof datePattern = {
  ...datePattern,
  time12: "h:mm a",
  time12WithSeconds: "h:mm:ss a",
  short: "MMM d",
  shortWithWeekday: "EEE, MMM d",
  shortWithYear: "MMM d, yyyy",
  compactWithWeekday: "EEE, MMM d",
  longWithWeekday: "EEEE, MMMM d",
  longWithYear: "MMMM d, yyyy",
  fullWithZone: "EEEE, MMMM d, yyyy, h:mm a (OOOO)",
}
