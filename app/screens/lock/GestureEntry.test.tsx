import { screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { createDrawing } from "@dev/samples/drawings"
import {
  advanceTime,
  changeDevice,
  drawShape,
  drawStroke,
  drawStrokes,
  pressButtons,
} from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

const [CIRCLE] = createDrawing("O")

it.each([
  ["a tap", () => drawStroke(CIRCLE.slice(0, 5))],
  ["a touch that the system cancels", () => drawStroke(CIRCLE, State.CANCELLED)],
])("does not count %s", async (_name, drawInput) => {
  const app = await renderLockScreen()

  await drawInput()
  await advanceTime(STROKE_TIMEOUT_MS)

  expect(app.unlockStore.failedCount).toBe(0)
})

describe("with both single-stroke and multi-stroke gestures", () => {
  const options = { shapes: ["Z", "X"] }

  it("unlocks as soon as the finger lifts from the single-stroke one", async () => {
    const app = await renderLockScreen(options)

    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })

  it("unlocks with the single-stroke one after a stray tap", async () => {
    const app = await renderLockScreen(options)

    await drawStroke(CIRCLE.slice(0, 2))
    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })

  it("stays locked when the screen turns off before the attempt ends", async () => {
    const app = await renderLockScreen(options)

    await drawShape("X")
    await changeDevice(app, { isScreenOn: false })
    await advanceTime(STROKE_TIMEOUT_MS)

    expect(app.device.isLocked).toBe(true)
  })

  it("joins strokes that are less than 800 ms apart", async () => {
    const app = await renderLockScreen(options)
    const [firstStroke, secondStroke] = createDrawing("X")

    await drawStroke(firstStroke)
    await advanceTime(STROKE_TIMEOUT_MS - 1)
    await drawStroke(secondStroke)
    await advanceTime(STROKE_TIMEOUT_MS)

    expect(app.device.isLocked).toBe(false)
  })

  it.each([
    ["two wrong strokes", () => drawStroke(CIRCLE)],
    ["four wrong strokes", () => drawStrokes(Array(3).fill(CIRCLE))],
    ["a wrong stroke and 32 dots", () => drawStrokes(Array(32).fill(CIRCLE.slice(0, 1)))],
    ["a wrong stroke followed by a cancelled one", () => drawStroke(CIRCLE, State.CANCELLED)],
    ["a wrong stroke followed by a switch to the keypad", () => pressButtons("Use recovery PIN")],
  ])("counts %s as one failure", async (_name, continueAttempt) => {
    const app = await renderLockScreen(options)

    await drawStroke(CIRCLE)
    await continueAttempt()
    await advanceTime(STROKE_TIMEOUT_MS)

    expect(app.unlockStore.failedCount).toBe(1)
  })
})

it.each([
  ["#8CF5B0", 1],
  [null, 0],
])(
  "with the trail colour %s, shows %i trails after a wrong attempt",
  async (trailColor, expectedCount) => {
    await renderLockScreen({ appearance: { trailColor } })

    await drawShape("O")

    expect(screen.queryAllByTestId("trail")).toHaveLength(expectedCount)
  }
)
