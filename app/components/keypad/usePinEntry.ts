import { useRef, useState } from "react"

import { MAX_PIN_LENGTH } from "@core/pin/pin"

export type PinEntry = {
  digitCount: number
  appendDigit: (digit: string) => void
  deleteDigit: () => void
  submitPin: () => void
}

/**
 * Collects digits for `onSubmit`, and submits by itself at `getSubmitLength` if that is given. It
 * keeps one digit past MAX_PIN_LENGTH, so that a longer PIN is refused and not silently shortened.
 */
export function usePinEntry(
  onSubmit: (pin: string) => void,
  getSubmitLength?: () => number
): PinEntry {
  // Several keys can be pressed between two renders, so the digits are not state.
  const typedPin = useRef("")
  const [digitCount, setDigitCount] = useState(0)

  function setPin(pin: string): void {
    typedPin.current = pin
    setDigitCount(pin.length)
  }

  function submitPin(): void {
    const pin = typedPin.current
    if (pin === "") return
    setPin("")
    onSubmit(pin)
  }

  function appendDigit(digit: string): void {
    if (typedPin.current.length > MAX_PIN_LENGTH) return
    setPin(typedPin.current + digit)
    if (getSubmitLength && typedPin.current.length >= getSubmitLength()) submitPin()
  }

  function deleteDigit(): void {
    setPin(typedPin.current.slice(0, -1))
  }

  return { digitCount, appendDigit, deleteDigit, submitPin }
}
