export const MIN_PIN_LENGTH = 4
export const MAX_PIN_LENGTH = 8

/** The digits in the order of a phone keypad. */
export const KEYPAD_DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "0"]

export function isPinValid(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH
}

/** Keeps one digit past MAX_PIN_LENGTH, so that a longer PIN is rejected and not truncated. */
export function appendPinDigit(pin: string, digit: string): string {
  return pin.length > MAX_PIN_LENGTH ? pin : pin + digit
}

export function shuffleKeypadDigits(): string[] {
  const sortKeys = crypto.getRandomValues(new Uint32Array(KEYPAD_DIGITS.length))
  return [...KEYPAD_DIGITS].sort(
    (first, second) => sortKeys[Number(first)] - sortKeys[Number(second)]
  )
}
