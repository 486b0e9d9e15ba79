import { createDrawing } from "@dev/samples/drawings"
import { INTERRUPTIONS, TestMachine } from "@test/support/unlockMachine"

import { STROKE_TIMEOUT_MS } from "../gesture/gestureAttempt"

describe.each([
  ...INTERRUPTIONS,
  ["a cancelled touch", (machine) => machine.sendEvent({ type: "strokeCancelled" })],
])("an attempt that is ended by %s", (_name, interruptAttempt) => {
  function interruptSecondStroke(machine: TestMachine) {
    machine.drawShape("O")
    machine.sendEvent({ type: "strokeStarted" })
    interruptAttempt(machine)
    machine.advanceTime(STROKE_TIMEOUT_MS)
  }

  it("is one failure if its first stroke was compared", () => {
    const machine = new TestMachine({ shapes: ["Z", "X"] })

    interruptSecondStroke(machine)

    expect(machine.failures).toMatchObject([{ method: "gesture", failedCount: 1 }])
  })

  it("is no failure if nothing was compared", () => {
    const machine = new TestMachine({ shapes: ["X"] })

    interruptSecondStroke(machine)

    expect(machine.failures).toEqual([])
  })
})

it("does not time out while a finger is down", () => {
  const machine = new TestMachine()
  machine.drawShape("O")

  machine.sendEvent({ type: "strokeStarted" })
  machine.advanceTime(10 * STROKE_TIMEOUT_MS)

  expect(machine.failures).toEqual([])
})

it("does not unlock with a drawing whose timeout follows the screen turning off", () => {
  const machine = new TestMachine()
  machine.drawShape("X")

  machine.changeStatus({ isScreenOn: false })
  machine.advanceTime(STROKE_TIMEOUT_MS)

  expect(machine.isAuthenticated).toBe(false)
})

it("ignores a stroke that began before the method changed", () => {
  const machine = new TestMachine()
  machine.sendEvent({ type: "strokeStarted" })
  machine.selectMethod("recovery")

  machine.sendEvent({ type: "strokeEnded", stroke: createDrawing("Z")[0] })

  expect(machine.isAuthenticated).toBe(false)
})

it("ignores a gesture in Time PIN mode", () => {
  const machine = new TestMachine({ activeMethods: ["timePin"] })
  machine.selectMethod("gesture")

  machine.drawShape("Z")

  expect(machine.isAuthenticated).toBe(false)
})

it("reports the drawing of a failure", () => {
  const machine = new TestMachine({ shapes: ["Z"] })

  machine.drawShape("O")

  expect(machine.failures).toMatchObject([{ drawing: createDrawing("O") }])
})
