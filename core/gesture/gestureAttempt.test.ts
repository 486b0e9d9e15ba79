import { createDrawing, createSamples, createSignatureSamples } from "@dev/samples/drawings"

import { evaluateStrokeEnd, evaluateTimeout } from "./gestureAttempt"
import { createProfile } from "./profile"

function createGesture(samples, isMotionChecked = false) {
  const strokeMode = samples[0].length > 1 ? "multi" : "single"
  return { name: "Gesture", strokeMode, profile: createProfile(samples, { isMotionChecked }) }
}

const createDot = (x, y) => [{ x, y, t: 0 }]

const [Z_STROKE] = createDrawing("Z")
const [WRONG_STROKE] = createDrawing("O")
const [FIRST_X_STROKE, SECOND_X_STROKE] = createDrawing("X")
const TAP = createDot(280, 100)
const Z = createGesture(createSamples("Z"))
const X = createGesture(createSamples("X"))

describe("evaluateStrokeEnd with a Z and an X enrolled", () => {
  it.each([
    ["first", [Z_STROKE]],
    ["after a wrong stroke", [WRONG_STROKE, Z_STROKE]],
    ["after taps and a wrong stroke", [TAP, WRONG_STROKE, TAP, TAP, Z_STROKE]],
  ])("matches a Z drawn %s", (_, drawing) => {
    expect(evaluateStrokeEnd(drawing, [Z, X])).toMatchObject({ kind: "match", strokes: [Z_STROKE] })
  })

  it("does not compare a third stroke with the Z", () => {
    expect(evaluateStrokeEnd([WRONG_STROKE, WRONG_STROKE, Z_STROKE], [Z, X]).kind).toBe("pending")
  })

  it("ends the attempt at a fourth stroke", () => {
    expect(evaluateStrokeEnd(Array(4).fill(WRONG_STROKE), [Z, X]).kind).toBe("mismatch")
  })

  it.each([
    ["a tap", [TAP], false],
    ["a wrong stroke", [WRONG_STROKE], true],
    ["a wrong stroke and then a tap", [WRONG_STROKE, TAP], true],
    ["three wrong strokes", Array(3).fill(WRONG_STROKE), true],
  ])("reports whether %s has been compared", (_, drawing, isCompared) => {
    expect(evaluateStrokeEnd(drawing, [Z, X])).toEqual({ kind: "pending", isCompared })
  })
})

it("compares nothing before the timeout when only an X is enrolled", () => {
  expect(evaluateStrokeEnd([WRONG_STROKE], [X])).toEqual({ kind: "pending", isCompared: false })
})

it("names the signature whose motion check failed", () => {
  const signature = createGesture(createSignatureSamples("Z"), true)
  const slowStroke = Z_STROKE.map((point) => ({ ...point, t: 8 * point.t }))

  expect(evaluateStrokeEnd([slowStroke], [signature]).failedSignature).toBe(signature)
})

describe("evaluateTimeout", () => {
  it.each([
    ["before it", [TAP, FIRST_X_STROKE, SECOND_X_STROKE]],
    ["between its strokes", [FIRST_X_STROKE, TAP, SECOND_X_STROKE]],
    ["after it", [FIRST_X_STROKE, SECOND_X_STROKE, TAP]],
    ["inside its bounds", [FIRST_X_STROKE, SECOND_X_STROKE, createDot(100, 25)]],
  ])("matches an X with a tap %s", (_, drawing) => {
    const expected = { kind: "match", strokes: [FIRST_X_STROKE, SECOND_X_STROKE] }

    expect(evaluateTimeout(drawing, [Z, X])).toMatchObject(expected)
  })

  it("rejects an X with an extra stroke", () => {
    const drawing = [FIRST_X_STROKE, SECOND_X_STROKE, WRONG_STROKE]

    expect(evaluateTimeout(drawing, [Z, X]).kind).toBe("mismatch")
  })

  describe("for a gesture that has a dot", () => {
    const dot = createDot(100, 250)
    const gesture = createGesture(createSamples("Z").map((sample) => [...sample, dot]))

    it("keeps the dot and removes a tap", () => {
      const result = evaluateTimeout([createDot(330, 0), Z_STROKE, dot], [gesture])

      expect(result).toMatchObject({ kind: "match", strokes: [Z_STROKE, dot] })
    })

    it("requires the dot", () => {
      expect(evaluateTimeout([Z_STROKE], [gesture]).kind).toBe("mismatch")
    })
  })
})
