import { isPinValid, KEYPAD_DIGITS, shuffleKeypadDigits } from "./pin"

it.each(["1234", "00000000"])("accepts the PIN %j", (pin) => {
  expect(isPinValid(pin)).toBe(true)
})

it.each(["", "123", "123456789", "12a4", "12 34"])("rejects the PIN %j", (pin) => {
  expect(isPinValid(pin)).toBe(false)
})

it("keeps each digit once when it shuffles the keypad", () => {
  expect(shuffleKeypadDigits().sort()).toEqual([...KEYPAD_DIGITS].sort())
})
