import { screen } from "@testing-library/react-native"
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils"

/** The values of the library's TouchEventType, which it does not export. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 }

/** The total duration of all strokes. It is added to timestamps, so that drawing runs no timer. */
let strokeTimeMs = 0
let canvasTestId = ""

/** Sends a per-pointer event to the canvas on screen. fireGestureHandler cannot send these. */
export function fireCanvasTouch(type: keyof typeof EVENT_TYPES, { id, x, y }, delayMs = 0) {
  if (type === "down") canvasTestId = screen.getByRole("img", { name: "Drawing area" }).props.testID
  const { handlerTag, detectorCallbacks } = getByGestureTestId(canvasTestId)
  const touches = [{ id, x, y, absoluteX: x, absoluteY: y }]
  strokeTimeMs += delayMs
  const timestamp = performance.now() + strokeTimeMs
  const nowSpy = jest.spyOn(performance, "now").mockReturnValue(timestamp)
  detectorCallbacks.jsEventHandler({
    handlerTag,
    eventType: EVENT_TYPES[type],
    changedTouches: touches,
    allTouches: touches,
  })
  nowSpy.mockRestore()
}
