import { StrokeTracker } from "./StrokeTracker"

const FINGER = 0
const PALM = 1

const createPoint = (x, t = 0) => ({ x, y: 0, t })
const listTypes = (events) => events.map(({ type }) => type)

/** Returns a tracker in which `pointerId` has moved `distance` dp from x = 0. */
function createTracker(pointerId, distance) {
  const tracker = new StrokeTracker()
  tracker.addPointer(pointerId, createPoint(0))
  tracker.movePointer(pointerId, createPoint(distance))
  return tracker
}

it("replaces a resting pointer's stroke with a new pointer's", () => {
  const tracker = createTracker(PALM, 5)

  expect(listTypes(tracker.addPointer(FINGER, createPoint(100)))).toEqual(["discard", "begin"])
})

it("ignores a tap during a stroke", () => {
  const tracker = createTracker(FINGER, 50)

  expect([...tracker.addPointer(PALM, createPoint(300)), ...tracker.removePointer(PALM)]).toEqual(
    []
  )
})

it("restores the start of a stroke that a resting pointer interrupted", () => {
  const tracker = createTracker(FINGER, 10)
  tracker.addPointer(PALM, createPoint(300))

  const events = tracker.movePointer(FINGER, createPoint(30))

  expect(events).toEqual([
    { type: "discard" },
    { type: "begin", point: createPoint(0) },
    { type: "move", point: createPoint(10) },
    { type: "move", point: createPoint(30) },
  ])
})

it("follows the finger once it has moved twice as far as a sliding palm", () => {
  const tracker = createTracker(PALM, 30)
  tracker.addPointer(FINGER, createPoint(100))

  expect(tracker.movePointer(FINGER, createPoint(160))).toEqual([])
  expect(listTypes(tracker.movePointer(FINGER, createPoint(161)))).toContain("begin")
})

it("starts no stroke from movement during the previous stroke", () => {
  const tracker = createTracker(FINGER, 200)
  tracker.addPointer(PALM, createPoint(300))
  tracker.movePointer(PALM, createPoint(340))
  tracker.removePointer(FINGER)

  expect(tracker.movePointer(PALM, createPoint(341))).toEqual([])
})

it("ignores a pointer after a cancellation", () => {
  const tracker = createTracker(FINGER, 50)

  tracker.cancelPointers()

  expect(tracker.movePointer(FINGER, createPoint(200))).toEqual([])
})

describe("discardRestingStroke", () => {
  it("keeps a stroke that is larger than a tap", () => {
    expect(createTracker(FINGER, 25).discardRestingStroke()).toEqual([])
  })

  it("lets the pointer begin again by moving", () => {
    const tracker = createTracker(FINGER, 5)

    tracker.discardRestingStroke()

    expect(listTypes(tracker.movePointer(FINGER, createPoint(30, 900)))).toContain("begin")
  })

  it("starts no stroke from slow drift", () => {
    const tracker = createTracker(PALM, 0)
    tracker.discardRestingStroke()

    const events = [1, 2, 3, 4, 5].flatMap((second) =>
      tracker.movePointer(PALM, createPoint(10 * second, 1_000 * second))
    )

    expect(events).toEqual([])
  })
})
