import { findPinWeakness } from "./pinWeakness"

describe.each([
  ["repetition", ["0000", "77777777", "1212", "480480", "1122", "000111", "1221", "1112", "5055"]],
  ["sequence", ["1234", "4321", "0123", "7890", "0987", "12345678", "2468", "97531", "123450"]],
  ["keypadPattern", ["2580", "0852", "147258", "159753", "789456", "1397", "1254"]],
  ["date", ["1987", "2027", "2512", "0229", "251287", "12251987", "19871225"]],
])("the weakness %s", (expectedWeakness, pins) => {
  it.each(pins)("is found in %s", (pin) => {
    expect(findPinWeakness(pin)).toBe(expectedWeakness)
  })
})

it.each(["8362", "3102", "1899", "73915", "482916", "2512198", "25123987"])(
  "finds no weakness in %s",
  (pin) => {
    expect(findPinWeakness(pin)).toBeNull()
  }
)

it("finds no weakness in at least 85% of all 4-digit PINs", () => {
  const pins = Array.from({ length: 10_000 }, (_, index) => String(index).padStart(4, "0"))

  const strongPins = pins.filter((pin) => findPinWeakness(pin) === null)

  expect(strongPins.length).toBeGreaterThanOrEqual(8_500)
})
