import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { createDrawing } from "@dev/samples/drawings"
import { fireCanvasTouch } from "@test/support/canvasTouch"
import {
  advanceTime,
  drawShape,
  drawStroke,
  drawStrokes,
  runAndSettle,
  startTouch,
} from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

const RESTING_POINTER_ID = 1
const EDGE_POINT = { x: 355, y: 400, t: 0 }
const TAP = [{ x: 280, y: 100, t: 0 }]
const [Z_STROKE] = createDrawing("Z")

const restFinger = () => startTouch([EDGE_POINT, { ...EDGE_POINT, y: 403 }], RESTING_POINTER_ID)

describe("a finger that rests on the edge", () => {
  it.each([0, 5_000])("lets a Z unlock %i ms later", async (delayMs) => {
    const app = await renderLockScreen()

    await restFinger()
    await advanceTime(delayMs)
    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })

  it.each([1, 20])("lets a Z unlock that has %i points so far", async (pointCount) => {
    const app = await renderLockScreen()
    await startTouch(Z_STROKE.slice(0, pointCount))

    await restFinger()
    await runAndSettle(() => {
      for (const point of Z_STROKE.slice(pointCount)) fireCanvasTouch("move", { ...point, id: 0 })
      fireCanvasTouch("up", { ...Z_STROKE.at(-1), id: 0 })
    })

    expect(app.device.isLocked).toBe(false)
  })

  it("lets a finished X unlock", async () => {
    const app = await renderLockScreen({ shapes: ["X"] })
    await drawShape("X")

    await restFinger()
    await advanceTime(2 * STROKE_TIMEOUT_MS)

    expect(app.device.isLocked).toBe(false)
  })
})

it.each([
  ["before", [TAP, ...createDrawing("X")]],
  ["after", [...createDrawing("X"), TAP]],
])("unlocks with a tap 100 dp away %s an X", async (_, drawing) => {
  const app = await renderLockScreen({ shapes: ["X"] })

  await drawStrokes(drawing)
  await advanceTime(STROKE_TIMEOUT_MS)

  expect(app.device.isLocked).toBe(false)
})

describe("with a Z and an X enrolled", () => {
  it("unlocks with a Z 0.4 s after a wrong stroke", async () => {
    const app = await renderLockScreen({ shapes: ["Z", "X"] })

    await drawStroke(Z_STROKE.slice(0, 15))
    await advanceTime(400)
    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })

  it("counts a failure at the fourth stroke without waiting", async () => {
    const app = await renderLockScreen({ shapes: ["Z", "X"] })

    await drawStrokes(Array(4).fill(createDrawing("O")[0]))

    expect(app.unlockStore.failedCount).toBe(1)
  })
})

it.each([
  [1, false],
  [8, true],
])("after a signature at %i times its duration, isLocked is %s", async (factor, isLocked) => {
  const app = await renderLockScreen({ shapes: [], signatureShapes: ["loops"] })
  const [stroke] = createDrawing("loops")

  await drawStroke(stroke.map((point) => ({ ...point, t: factor * point.t })))

  expect(app.device.isLocked).toBe(isLocked)
})
