import { View } from "react-native"
import { fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "./Button"
import { DOUBLE_TAP_TIMEOUT_MS } from "./doubleTap"
import { Touchable } from "./Touchable"

jest.useFakeTimers()
afterEach(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS))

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
