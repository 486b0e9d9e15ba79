import { screen } from "@testing-library/react-native"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { createDrawing, type ShapeName } from "@dev/samples/drawings"

import {
  advanceTime,
  drawShape,
  drawStrokes,
  pressButtons,
  pressControl,
  recordSamples,
  turnScreenOffAndOn,
} from "../support/input"
import { renderHome, renderLockScreen } from "../support/renderApp"
import type { TestApp } from "../support/stores"

async function enrollGesture(shape: ShapeName, strokeModeLabel: string) {
  const app = await renderHome({ shapes: [], isLockEnabled: false })
  await pressButtons("Gestures", "Add gesture")
  await pressControl("radio", strokeModeLabel)
  await recordSamples(shape, shape, shape)
  return app
}

async function enableAndLock(app: TestApp) {
  await pressButtons("Back")
  await pressControl("switch", "Lock enabled")
  await turnScreenOffAndOn(app)
}

describe("acceptance check 2: gesture enrolment", () => {
  it("lists a Z that was recorded three times", async () => {
    await enrollGesture("Z", "One stroke")

    expect(screen.getByRole("button", { name: "Options for Gesture 1" })).toBeOnTheScreen()
  })

  it("unlocks when that Z is drawn", async () => {
    const app = await enrollGesture("Z", "One stroke")
    await enableAndLock(app)

    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })
})

describe("acceptance check 3: wrong gesture", () => {
  async function drawWrongGesture() {
    const app = await renderLockScreen({ shapes: ["Z"] })
    await drawShape("O")
    return app
  }

  it("plays the error sound", async () => {
    const app = await drawWrongGesture()

    expect(app.device.playedSounds).toEqual(["error_knock"])
  })

  it("stays locked", async () => {
    const app = await drawWrongGesture()

    expect(screen.getByText("Not recognised. Try again.")).toBeOnTheScreen()
    expect(app.device.isLocked).toBe(true)
  })

  it("counts one failure", async () => {
    const app = await drawWrongGesture()

    expect(app.unlockStore.failedCount).toBe(1)
  })
})

describe("acceptance check 4: multi-stroke", () => {
  it("unlocks when the strokes of an X are drawn in reverse order", async () => {
    const app = await enrollGesture("X", "Several strokes")
    await enableAndLock(app)

    await drawStrokes(createDrawing("X").reverse())
    await advanceTime(STROKE_TIMEOUT_MS)

    expect(app.device.isLocked).toBe(false)
  })
})

describe("acceptance check 12: delete gesture", () => {
  async function deleteOnlyGesture() {
    await renderHome({ shapes: ["Z"] })
    await pressButtons("Gestures", "Options for Z", "Delete", "Delete")
  }

  it("turns the lock off", async () => {
    await deleteOnlyGesture()

    await pressButtons("Close", "Back")

    expect(screen.getByRole("switch", { name: "Lock enabled" })).not.toBeChecked()
  })

  it("prompts for a gesture or Time PIN", async () => {
    await deleteOnlyGesture()

    expect(screen.getByRole("button", { name: "Add a gesture" })).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Choose Time PIN" })).toBeOnTheScreen()
  })
})
