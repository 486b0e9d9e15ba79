import fc from "fast-check"

import { isPinValid } from "../pin/pin"
import { findCustomConfigError } from "./customConfig"
import { computeAcceptedPins, computeTimePin, TIME_PIN_PARTS, type TimePinConfig } from "./timePin"

const PREVIEW_DATE = new Date(2027, 0, 8, 21, 35)
const MINUTES_OF_DAY = Array.from({ length: 1_440 }, (_, minute) => new Date(2027, 0, 8, 0, minute))

function findError(parts: string, padding: boolean, length: number) {
  const config = {
    preset: "custom",
    use24h: false,
    parts: [...parts],
    fillerDigit: "8",
    padding,
    length,
  }
  return findCustomConfigError(config, PREVIEW_DATE)
}

function canBeTyped(config: TimePinConfig, date: Date) {
  const pin = computeTimePin(config, date)
  return isPinValid(pin) && computeAcceptedPins(config, date).includes(pin)
}

it("accepts H, F, F, M at length 8", () => {
  expect(findError("HFFM", true, 8)).toBeNull()
})

it.each(["", "FF"])("refuses the parts %j, which have no time", (parts) => {
  expect(findError(parts, true, 4)).toEqual({ kind: "noTimePart" })
})

it("refuses a length that differs from the preview's", () => {
  expect(findError("HFM", true, 4)).toEqual({
    kind: "lengthMismatch",
    date: PREVIEW_DATE,
    digitCount: 6,
  })
})

it("names a time at which an unpadded PIN is too short", () => {
  expect(findError("HFM", false, 4)).toEqual({
    kind: "tooShort",
    date: new Date(2001, 0, 1, 1, 5),
    digitCount: 3,
  })
})

it("names a time at which an unpadded PIN is too long", () => {
  expect(findError("HFFFFFM", false, 8)).toEqual({
    kind: "tooLong",
    date: new Date(2001, 0, 1, 10, 10),
    digitCount: 9,
  })
})

it("saves only configurations that can be typed in all 1,440 minutes", () => {
  const savedConfigs = fc
    .record({
      config: fc.record({
        preset: fc.constant("custom"),
        use24h: fc.boolean(),
        parts: fc.array(fc.constantFrom(...TIME_PIN_PARTS), { maxLength: 8 }),
        fillerDigit: fc.nat(9).map(String),
        padding: fc.boolean(),
        length: fc.integer({ min: 4, max: 8 }),
      }),
      previewDate: fc.constantFrom(...MINUTES_OF_DAY),
    })
    .filter(({ config, previewDate }) => findCustomConfigError(config, previewDate) === null)

  fc.assert(
    fc.property(savedConfigs, ({ config }) => {
      expect(MINUTES_OF_DAY.filter((date) => !canBeTyped(config, date))).toEqual([])
    }),
    { seed: 1, numRuns: 200 }
  )
})
