import { View } from "react-native"
import { fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "./Button"
import {
  acceptPress,
  DOUBLE_TAP_TIMEOUT_MS,
  KEYPAD_ID,
  NEXT_KEY_TIMEOUT_MS,
  reportKeypadClosed,
} from "./doubleTap"
import { Touchable } from "./Touchable"

jest.useFakeTimers()
afterEach(() => jest.advanceTimersByTime(NEXT_KEY_TIMEOUT_MS))

function tapButton(nativeEvent: object = { pageX: 100, pageY: 500 }) {
  fireEvent.press(screen.getByRole("button"), { nativeEvent })
}

/** Taps a button, and returns the handler of the button that replaces it. */
function tapAndReplaceButton(key?: string) {
  const onPress = jest.fn()
  render(<Button label="Clear" onPress={jest.fn()} />, { wrapper: View })
  tapButton()
  screen.rerender(<Button key={key} label="Undo" onPress={onPress} />)
  return onPress
}

it.each([
  ["a new control", "other"],
  ["the same control with a new label", undefined],
])("withholds the second tap of a double tap from %s", (_name, key) => {
  const onPress = tapAndReplaceButton(key)

  tapButton({ pageX: 110, pageY: 490 })

  expect(onPress).not.toHaveBeenCalled()
})

it.each([
  ["a tap elsewhere", 0, { pageX: 200, pageY: 500 }],
  ["a later tap", DOUBLE_TAP_TIMEOUT_MS, undefined],
  ["a press from TalkBack", 0, {}],
])("passes %s to the new control", (_name, delayMs, nativeEvent) => {
  const onPress = tapAndReplaceButton()
  jest.advanceTimersByTime(delayMs)

  tapButton(nativeEvent)

  expect(onPress).toHaveBeenCalledTimes(1)
})

it("withholds the second tap of a double tap from a control that the first has checked", () => {
  const onPress = jest.fn()
  render(<Touchable aria-checked={false} onPress={onPress} />)
  tapButton()
  screen.rerender(<Touchable aria-checked onPress={onPress} />)

  tapButton()

  expect(onPress).toHaveBeenCalledTimes(1)
})

it("passes repeated taps to one control", () => {
  const onPress = jest.fn()
  render(<Button label="Add Filler" onPress={onPress} />)

  tapButton()
  tapButton()

  expect(onPress).toHaveBeenCalledTimes(2)
})

it("withholds the third of three quick taps from the new control", () => {
  const onPress = tapAndReplaceButton()

  for (let index = 0; index < 2; index++) {
    jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS - 1)
    tapButton()
  }

  expect(onPress).not.toHaveBeenCalled()
})

it("withholds a second tap that is held past the timeout", () => {
  const onPress = tapAndReplaceButton()

  fireEvent(screen.getByRole("button"), "pressIn")
  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS)
  tapButton()

  expect(onPress).not.toHaveBeenCalled()
})

it.each([
  [NEXT_KEY_TIMEOUT_MS - 1, 0],
  [NEXT_KEY_TIMEOUT_MS, 1],
])("passes a tap %i ms after the last key of a closed keypad %i times", (delayMs, callCount) => {
  const onPress = jest.fn()
  acceptPress(KEYPAD_ID, 250, 300)
  reportKeypadClosed()
  render(<Button label="That was me" onPress={onPress} />)
  jest.advanceTimersByTime(delayMs)

  tapButton()

  expect(onPress).toHaveBeenCalledTimes(callCount)
})
