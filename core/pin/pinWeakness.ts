import { isExists } from "date-fns/isExists"

export type PinWeakness = "repetition" | "sequence" | "keypadPattern" | "date"

/** Zero follows 9, as on the keypad. */
const SEQUENCE_STEPS = [1, -1, 2, -2]

/** Rows, columns and diagonals. */
const KEYPAD_LINES = ["123", "456", "789", "147", "258", "2580", "369", "159", "357"]
const KEYPAD_LINE_PATTERN = [...KEYPAD_LINES, ...KEYPAD_LINES.map(reverseDigits)].join("|")
const KEYPAD_LINES_REGEX = new RegExp(`^(${KEYPAD_LINE_PATTERN})+$`)
/** The corners, the diamond and the four squares, each with its digits sorted. */
const KEYPAD_SHAPES = ["1379", "2468", "1245", "2356", "4578", "5689"]

const YEAR_REGEX = /^(19\d\d|20[0-3]\d)$/
const LEAP_YEAR = 2000

/** Returns why a stranger would try `pin` early, or null. `pin` has 4 to 8 digits. */
export function findPinWeakness(pin: string): PinWeakness | null {
  if (isRepetition(pin)) return "repetition"
  if (isSequence(pin)) return "sequence"
  if (isKeypadPattern(pin)) return "keypadPattern"
  if (isDate(pin)) return "date"
  return null
}

/** A repeated group (1212), repeated digits (112233), a mirror image (1221), or 1112. */
function isRepetition(pin: string): boolean {
  const isGroupRepeated = /^(\d+)\1+$/.test(pin)
  const isEachDigitRepeated = /^((\d)\2+)+$/.test(pin)
  const hasOneOtherDigit = [...pin].some((digit) => pin.replaceAll(digit, "").length === 1)
  return isGroupRepeated || isEachDigitRepeated || hasOneOtherDigit || pin === reverseDigits(pin)
}

/** Counting up or down in ones or twos (7890, 8642), or 123 with any last digit (1235, 123450). */
function isSequence(pin: string): boolean {
  const digits = [...pin].map(Number)
  const hasConstantStep = SEQUENCE_STEPS.some((step) =>
    digits.slice(1).every((digit, index) => digit === (digits[index] + step + 10) % 10)
  )
  return hasConstantStep || "1234567".startsWith(pin.slice(0, -1))
}

/** Whole lines of keys (2580, 147258), or the four keys of a shape in any order (1397). */
function isKeypadPattern(pin: string): boolean {
  return KEYPAD_LINES_REGEX.test(pin) || KEYPAD_SHAPES.includes([...pin].sort().join(""))
}

/** A year (1987), a day and a month (2512), or both (251287, 25121987, 19871225). */
function isDate(pin: string): boolean {
  const [start, end] = [pin.slice(0, 4), pin.slice(4)]
  if (pin.length === 4) return YEAR_REGEX.test(pin) || isDayAndMonth(pin)
  if (pin.length === 6) return isDayAndMonth(start)
  if (pin.length !== 8) return false
  return (
    (isDayAndMonth(start) && YEAR_REGEX.test(end)) || (YEAR_REGEX.test(start) && isDayAndMonth(end))
  )
}

/** Accepts DDMM and MMDD. */
function isDayAndMonth(digits: string): boolean {
  const [first, second] = [Number(digits.slice(0, 2)), Number(digits.slice(2))]
  return isExists(LEAP_YEAR, second - 1, first) || isExists(LEAP_YEAR, first - 1, second)
}

function reverseDigits(digits: string): string {
  return [...digits].reverse().join("")
}
