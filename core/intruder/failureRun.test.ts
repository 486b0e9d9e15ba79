import fc from "fast-check"

import { ATTEMPT_METHODS } from "../unlock/attempt"
import { addCounts, sumAttempts } from "./attemptCounts"
import { applyFailure, EMPTY_FAILURE_RUN } from "./failureRun"

const MINUTE_MS = 60_000

/** Applies failures to a log in memory. */
function createSimulation(threshold = 3) {
  const simulation = {
    threshold,
    time: { epochMs: 0, bootCount: 1, elapsedMs: 0 },
    failedCount: 0,
    run: EMPTY_FAILURE_RUN,
    events: new Map(),
    drawings: new Map(),
    capturedEventIds: [],
    addFailures(count, method = "gesture") {
      for (let index = 0; index < count; index++) addFailure(method)
    },
    advanceTime(durationMs) {
      const { epochMs, elapsedMs } = simulation.time
      setTime({ epochMs: epochMs + durationMs, elapsedMs: elapsedMs + durationMs })
    },
    setTime,
    listTotals: () =>
      [...simulation.events.values()].map((event) => sumAttempts(event.attemptCounts)),
    /** Each drawing's x coordinate is the failedCount of its attempt. */
    listDrawingNumbers: (id) => simulation.drawings.get(id).map((drawing) => drawing[0][0].x),
  }

  function setTime(changes) {
    simulation.time = { ...simulation.time, ...changes }
  }

  function addFailure(method) {
    const failedCount = ++simulation.failedCount
    const drawing = method === "gesture" ? [[{ x: failedCount, y: 0, t: 0 }]] : null
    const attempt = { method, time: simulation.time, failedCount, isFromFallback: false, drawing }
    const { run, updates, capturedEvent } = applyFailure(simulation.run, attempt, {
      threshold: simulation.threshold,
      newEventId: `event-${simulation.capturedEventIds.length}`,
      findEvent: (id) => simulation.events.get(id),
    })
    simulation.run = run
    for (const { event, drawings } of updates) {
      simulation.events.set(event.id, event)
      simulation.drawings.set(event.id, drawings)
    }
    if (capturedEvent) simulation.capturedEventIds.push(capturedEvent.id)
  }

  return simulation
}

it("creates no event below the threshold", () => {
  const simulation = createSimulation()

  simulation.addFailures(2)

  expect(simulation.listTotals()).toEqual([])
})

it("counts each failure under its own method", () => {
  const simulation = createSimulation()

  simulation.addFailures(1, "timePin")
  simulation.addFailures(4, "gesture")
  simulation.addFailures(1, "recovery")

  const { attemptCounts } = simulation.events.get("event-0")
  expect(attemptCounts).toEqual({ gesture: 4, timePin: 1, recovery: 1 })
})

it("adds a capture to the event at a threshold multiple within 5 minutes", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.advanceTime(5 * MINUTE_MS)
  simulation.addFailures(3)

  expect(simulation.capturedEventIds).toEqual(["event-0", "event-0"])
})

it("counts late failures in the open event until a capture is due", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.advanceTime(6 * MINUTE_MS)
  simulation.addFailures(2)

  expect(simulation.listTotals()).toEqual([5])
})

it("moves late failures to the event that the next capture starts", () => {
  const simulation = createSimulation()
  simulation.addFailures(4)

  simulation.advanceTime(6 * MINUTE_MS)
  simulation.addFailures(2)

  expect(simulation.listTotals()).toEqual([4, 2])
})

it("moves the drawings of late failures with them", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.advanceTime(6 * MINUTE_MS)
  simulation.addFailures(3)

  expect(simulation.listDrawingNumbers("event-0")).toEqual([1, 2, 3])
  expect(simulation.listDrawingNumbers("event-1")).toEqual([4, 5, 6])
})

it("keeps the last ten drawings of an event", () => {
  const simulation = createSimulation()

  simulation.addFailures(12)

  expect(simulation.listDrawingNumbers("event-0")).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12])
})

it("does not end an event when the date moves forward", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.setTime({ epochMs: 60 * MINUTE_MS })
  simulation.addFailures(3)

  expect(simulation.listTotals()).toEqual([6])
})

it("does not extend an event when the date moves back", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.setTime({ elapsedMs: 6 * MINUTE_MS })
  simulation.addFailures(3)

  expect(simulation.listTotals()).toEqual([3, 3])
})

it("starts a new event at the first capture after a reboot", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.setTime({ bootCount: 2, elapsedMs: 20_000 })
  simulation.addFailures(3)

  expect(simulation.listTotals()).toEqual([3, 3])
})

it("starts a new run when the count restarts", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.failedCount = 0
  simulation.addFailures(2)

  expect(simulation.listTotals()).toEqual([3])
})

it("captures the next failure when the threshold falls below the count", () => {
  const simulation = createSimulation(10)
  simulation.addFailures(4)

  simulation.threshold = 3
  simulation.addFailures(1)

  expect(simulation.listTotals()).toEqual([5])
})

it("keeps counting when the threshold rises above the count", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.threshold = 10
  simulation.addFailures(1)

  expect(simulation.listTotals()).toEqual([4])
})

it("starts a new event at the next failure when the open event was deleted", () => {
  const simulation = createSimulation()
  simulation.addFailures(3)

  simulation.events.clear()
  simulation.addFailures(1)

  expect(simulation.listTotals()).toEqual([1])
})

it("counts every failure of a run that reached the threshold in exactly one event", () => {
  const step = fc.record({
    method: fc.constantFrom(...ATTEMPT_METHODS),
    threshold: fc.integer({ min: 1, max: 10 }),
    delayMs: fc.constantFrom(0, MINUTE_MS, 6 * MINUTE_MS),
  })

  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
      const simulation = createSimulation()

      for (const { method, threshold, delayMs } of steps) {
        simulation.threshold = threshold
        simulation.advanceTime(delayMs)
        simulation.addFailures(1, method)
      }

      const eventCounts = [...simulation.events.values()].map((event) => event.attemptCounts)
      const expectedCounts = steps.map(({ method }) => ({ [method]: 1 }))
      expect(eventCounts.reduce(addCounts)).toEqual(expectedCounts.reduce(addCounts))
    }),
    { seed: 1 }
  )
})
