import { applyLanguage } from "@/i18n"

import { formatDate, formatDay, formatDayAndTime } from "./formatDate"

const NOW = new Date(2027, 0, 8, 21, 35)
const EARLIER_THIS_YEAR = new Date(2027, 0, 4, 21, 35).getTime()
const LAST_YEAR = new Date(2026, 11, 4, 21, 35).getTime()

it.each([
  ["en-GB", EARLIER_THIS_YEAR, "Monday, 4 January"],
  ["en-AU", EARLIER_THIS_YEAR, "Monday, 4 January"],
  ["ja-JP", EARLIER_THIS_YEAR, "Monday, 4 January"],
  ["en-US", EARLIER_THIS_YEAR, "Monday, January 4"],
  ["en-GB", LAST_YEAR, "4 December 2026"],
  ["en-CA", LAST_YEAR, "December 4, 2026"],
])("in %s formats the day of %d as %j", (languageTag, time, expectedText) => {
  applyLanguage([languageTag])

  expect(formatDay(time, NOW)).toBe(expectedText)
})

it.each([
  ["en-GB", false, "4 Jan, 9:35 pm"],
  ["en-GB", true, "4 Jan, 21:35"],
  ["en-US", false, "Jan 4, 9:35 PM"],
  ["en-US", true, "Jan 4, 21:35"],
])("in %s with is24Hour = %s formats a day and time as %j", (tag, is24Hour, expectedText) => {
  applyLanguage([tag])

  expect(formatDayAndTime(EARLIER_THIS_YEAR, NOW, is24Hour)).toBe(expectedText)
})

it("formats the date of a mail in US order for en-US", () => {
  applyLanguage(["en-US"])

  expect(formatDate(NOW, "fullWithZone")).toBe("Friday, January 8, 2027, 9:35 PM (GMT+00:00)")
})
