import { act, fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import type { Drawing, Stroke } from "@core/gesture/drawing"
import { type Device, pressPowerButton } from "@dev/device"
import { createDrawing, type ShapeName } from "@dev/samples/drawings"

import { fireCanvasTouch } from "./canvasTouch"
import type { TestApp } from "./stores"

/** It has no position, like a press from TalkBack. */
const PRESS_EVENT = { nativeEvent: {} }

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Runs `action`, then everything that it starts and that needs no time to pass. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    action()
    await jest.advanceTimersByTimeAsync(0)
  })
  await advanceTime(0)
}

/** Presses the last match, because an open sheet follows its screen in the tree. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = screen.getAllByRole(role, { name })
  await runAndSettle(() => fireEvent.press(controls[controls.length - 1], PRESS_EVENT))
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl("button", name)
}

/** Presses twice before React has rendered the first press. */
export async function doubleTap(role: string, name: string) {
  const controls = screen.getAllByRole(role, { name })
  await runAndSettle(() => {
    fireEvent.press(controls[controls.length - 1], PRESS_EVENT)
    fireEvent.press(controls[controls.length - 1], PRESS_EVENT)
  })
}

let doubleTapCount = 0

/** Taps the button `firstName`, and at once the button `secondName` that has taken its position. */
export async function doubleTapButtons(firstName: string | RegExp, secondName: string | RegExp) {
  // The app remembers the latest tap between tests, so each call has a position of its own.
  doubleTapCount += 1
  const nativeEvent = { pageX: 100, pageY: 100 * doubleTapCount }
  for (const name of [firstName, secondName]) {
    const button = screen.getAllByRole("button", { name, includeHiddenElements: true }).at(-1)
    await runAndSettle(() => fireEvent.press(button, { nativeEvent }))
  }
}

export async function openTab(name: string, ...buttonNames: (string | RegExp)[]) {
  await pressControl("tab", name)
  await pressButtons(...buttonNames)
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

export async function pressKeys(...labels: string[]) {
  for (const label of labels) {
    await runAndSettle(() => fireGestureHandler(getByGestureTestId(`key-${label}`)))
  }
}

export function submitPin(pin: string) {
  return pressKeys(...pin, "Submit")
}

/** Puts a finger down and moves it along `stroke`, without lifting it. */
export async function startTouch([firstPoint, ...laterPoints]: Stroke, pointerId = 0) {
  await runAndSettle(() => {
    fireCanvasTouch("down", { ...firstPoint, id: pointerId })
    laterPoints.forEach((point, index) => {
      const delayMs = point.t - (laterPoints[index - 1] ?? firstPoint).t
      fireCanvasTouch("move", { ...point, id: pointerId }, delayMs)
    })
  })
}

export async function drawStroke(stroke: Stroke, finalState: State = State.END) {
  await startTouch(stroke)
  const type = finalState === State.END ? "up" : "cancel"
  await runAndSettle(() => fireCanvasTouch(type, { ...stroke.at(-1), id: 0 }))
}

export async function drawStrokes(drawing: Drawing) {
  for (const stroke of drawing) await drawStroke(stroke)
}

export function drawShape(shape: ShapeName) {
  return drawStrokes(createDrawing(shape))
}

export async function recordSamples(...shapes: ShapeName[]) {
  for (const [variant, shape] of shapes.entries()) {
    await drawStrokes(createDrawing(shape, variant))
    await pressButtons("Done")
  }
}

export function changeDevice(app: TestApp, changes: Partial<Device>) {
  return runAndSettle(() => app.updateDevice(changes))
}

export async function turnScreenOffAndOn(app: TestApp) {
  await runAndSettle(() => pressPowerButton(app.device))
  await runAndSettle(() => pressPowerButton(app.device))
}
