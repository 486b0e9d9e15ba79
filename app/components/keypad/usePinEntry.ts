import { useRef, useState } from "react"

import { appendPinDigit } from "@core/pin/pin"

import type { PinEntry } from "./Keypad"

/** Collects the digits of a settings form for `onSubmit`. */
export function usePinEntry(onSubmit: (pin: string) => void): PinEntry & { clearPin: () => void } {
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

  return {
    digitCount,
    appendDigit: (digit) => setPin(appendPinDigit(typedPin.current, digit)),
    deleteDigit: () => setPin(typedPin.current.slice(0, -1)),
    submitPin,
    clearPin: () => setPin(""),
  }
}
