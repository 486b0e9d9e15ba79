import { useRef, useState } from "react"

import { appendPinDigit } from "@core/pin/pin"

import type { PinEntry } from "./Keypad"

type FormPinEntry = PinEntry & { pin: string; clearPin: () => void }

/** Collects the digits of a settings form for `onSubmit`. */
export function usePinEntry(onSubmit: (pin: string) => void): FormPinEntry {
  // Several keys can be pressed between two renders, so they read the digits from a ref.
  const typedPin = useRef("")
  const [renderedPin, setRenderedPin] = useState("")

  function setPin(pin: string): void {
    typedPin.current = pin
    setRenderedPin(pin)
  }

  function submitPin(): void {
    const pin = typedPin.current
    if (pin === "") return
    setPin("")
    onSubmit(pin)
  }

  return {
    pin: renderedPin,
    digitCount: renderedPin.length,
    appendDigit: (digit) => setPin(appendPinDigit(typedPin.current, digit)),
    deleteDigit: () => setPin(typedPin.current.slice(0, -1)),
    submitPin,
    clearPin: () => setPin(""),
  }
}
