import fc from "fast-check"

import { createDrawing, createSamples, createSignatureSamples } from "@dev/samples/drawings"

import { COMMON_SHAPES, createPolyline } from "./commonShapes"
import { countPoints } from "./drawing"
import {
  compareAttempt,
  createProfile,
  isAttemptAccepted,
  MAX_LEARNED_SAMPLE_COUNT,
  updateProfile,
} from "./profile"
import { createVariants } from "./shapeSearch"
import { rotateDrawing } from "./transforms"

const createShapeProfile = (samples) => createProfile(samples, { isMotionChecked: false })

/** Returns the polyline that is `fraction` of the way from the coordinates `start` to `end`. */
function interpolatePolyline(start, end, fraction) {
  return [createPolyline(...start.map((value, index) => value + fraction * (end[index] - value)))]
}

function submitDrawings(profile, drawings) {
  return drawings.reduce(
    (current, drawing) =>
      isAttemptAccepted(drawing, current) ? updateProfile(current, drawing) : current,
    profile
  )
}

describe("createProfile", () => {
  it.each([
    ["no sample", []],
    ["a sample without points", [COMMON_SHAPES.Z, [[]]]],
  ])("throws for %s", (_, samples) => {
    expect(() => createShapeProfile(samples)).toThrow(RangeError)
  })
})

describe.each(["Z", "X", "loops"])("isAttemptAccepted for the shape %s", (shape) => {
  const profile = createShapeProfile(createSamples(shape))

  it.each([-20, -10, 0, 10, 20])("accepts a tilt of %i degrees", (degrees) => {
    expect(isAttemptAccepted(rotateDrawing(createDrawing(shape), degrees), profile)).toBe(true)
  })

  it.each([-45, 45])("rejects a tilt of %i degrees", (degrees) => {
    expect(isAttemptAccepted(rotateDrawing(createDrawing(shape), degrees), profile)).toBe(false)
  })

  it("accepts the reverse stroke order and direction", () => {
    const attempt = createDrawing(shape).map((stroke) => stroke.toReversed())

    expect(isAttemptAccepted(attempt.toReversed(), profile)).toBe(true)
  })

  it.each([
    ["another shape", createDrawing("O")],
    ["a drawing without strokes", []],
    ["an empty stroke", [[]]],
    ["a NaN coordinate", [createPolyline(0, 0, NaN, 0, 0, 10, 10, 10)]],
  ])("rejects %s", (_, attempt) => {
    expect(isAttemptAccepted(attempt, profile)).toBe(false)
  })
})

describe("isAttemptAccepted for an arc of 60 degrees", () => {
  const arc = Array.from({ length: 41 }, (_, index) => {
    const radians = (Math.PI / 3) * (index / 40 - 0.5)
    return { x: 200 * Math.cos(radians), y: 200 * Math.sin(radians), t: 10 * index }
  })
  const profile = createShapeProfile([[arc]])

  it("accepts a tilt of 20 degrees", () => {
    expect(isAttemptAccepted(rotateDrawing([arc], 20), profile)).toBe(true)
  })

  it("rejects its first half", () => {
    expect(isAttemptAccepted([arc.slice(0, 21)], profile)).toBe(false)
  })
})

describe("isAttemptAccepted at 99% of the shape threshold", () => {
  const [first, second] = createDrawing("X")

  it.each([
    ["accepts the recorded stroke count", [first, second], true],
    ["rejects a surplus stroke", [first, second.slice(0, 6), second.slice(5)], false],
  ])("%s", (_, attempt, expected) => {
    const profile = createShapeProfile(createSamples("X").slice(0, 1))
    const { shapeDistance } = compareAttempt(createVariants(attempt), {
      ...profile,
      shapeThreshold: 1,
    })

    const shapeThreshold = shapeDistance / 0.99

    expect(isAttemptAccepted(attempt, { ...profile, shapeThreshold })).toBe(expected)
  })
})

describe("compareAttempt for a signature", () => {
  const profile = createProfile(createSignatureSamples("loops"), { isMotionChecked: true })
  const [stroke] = createDrawing("loops")
  const durationMs = stroke.at(-1).t
  const mapPoints = (transform) => [stroke.map((point) => ({ ...point, ...transform(point) }))]

  it.each([
    ["another repetition", [stroke]],
    ["half the size", mapPoints(({ x, y }) => ({ x: x / 2, y: y / 2 }))],
    ["a 25% longer duration", mapPoints(({ t }) => ({ t: 1.25 * t }))],
    ["repeated timestamps", mapPoints(({ t }) => ({ t: t - (t % 32) }))],
    ["half the sampling rate", [stroke.filter((_, index) => index % 2 === 0)]],
    ["a tilt of 10 degrees", rotateDrawing([stroke], 10)],
    ["a tilt of 20 degrees", rotateDrawing([stroke], 20)],
  ])("accepts %s", (_, attempt) => {
    expect(compareAttempt(createVariants(attempt), profile).isAccepted).toBe(true)
  })

  it.each([
    ["the reverse direction", [mapPoints(({ t }) => ({ t: durationMs - t }))[0].toReversed()]],
    ["another rhythm", mapPoints(({ t }) => ({ t: durationMs * (t / durationMs) ** 3 }))],
    ["five times the duration", mapPoints(({ t }) => ({ t: 5 * t }))],
    ["a duration of 0", mapPoints(() => ({ t: 0 }))],
  ])("fails the motion check for %s", (_, attempt) => {
    expect(compareAttempt(createVariants(attempt), profile).failedCheck).toBe("motion")
  })

  it("fails the motion check for another stroke order", () => {
    const crossProfile = createProfile(createSamples("X"), { isMotionChecked: true })
    const variants = createVariants(createDrawing("X").toReversed())

    expect(compareAttempt(variants, crossProfile).failedCheck).toBe("motion")
  })

  it("fails the shape check for another shape", () => {
    expect(compareAttempt(createVariants(createDrawing("O")), profile).failedCheck).toBe("shape")
  })
})

describe("updateProfile", () => {
  const Z = [0, 0, 100, 0, 0, 100, 100, 100]
  const N = [0, 100, 0, 0, 100, 100, 100, 0]
  const SEVEN = [0, 0, 100, 0, 40, 100, 40, 100]
  const BRACKET = [0, 0, 100, 0, 100, 100, 0, 100]
  const profile = createShapeProfile(createSamples("Z"))

  it("accepts a variation that is near a learned drawing", () => {
    const [learned, attempt] = [0.45, 0.62].map((step) => interpolatePolyline(Z, SEVEN, step))

    const updatedProfile = submitDrawings(profile, [learned])

    expect(isAttemptAccepted(attempt, profile)).toBe(false)
    expect(isAttemptAccepted(attempt, updatedProfile)).toBe(true)
  })

  it("does not mutate its argument", () => {
    updateProfile(profile, createDrawing("Z"))

    expect(profile.learnedSamples).toEqual([])
  })

  it("keeps the five latest drawings", () => {
    const drawings = [3, 4, 5, 6, 7, 8, 9].map((variant) => createDrawing("Z", variant))

    const { learnedSamples } = submitDrawings(profile, drawings)

    expect(learnedSamples.map(({ drawing }) => drawing)).toEqual(
      drawings.slice(-MAX_LEARNED_SAMPLE_COUNT)
    )
  })

  it("never replaces a recorded sample", () => {
    const updatedProfile = submitDrawings(profile, Array(8).fill(createDrawing("Z")))

    expect(updatedProfile.recordedSamples).toBe(profile.recordedSamples)
  })

  it("does not learn a drawing that is far from the recorded samples", () => {
    expect(updateProfile(profile, createDrawing("O")).learnedSamples).toEqual([])
  })

  it("downsamples a long drawing", () => {
    const attempt = [createDrawing("Z")[0].flatMap((point) => Array(100).fill(point))]

    const [{ drawing }] = updateProfile(profile, attempt).learnedSamples

    expect(countPoints(drawing)).toBeLessThanOrEqual(501)
  })

  it.each([
    ["an N", N],
    ["a 7", SEVEN],
    ["a bracket", BRACKET],
  ])("cannot be moved from a Z to %s by a chain of accepted drawings", (_, target) => {
    const stepSizes = fc.array(fc.integer({ min: 20, max: 80 }), { minLength: 50, maxLength: 50 })
    const property = fc.property(stepSizes, (permilleSteps) => {
      let current = profile
      let fraction = 0
      for (const permilleStep of permilleSteps) {
        const nextFraction = Math.min(fraction + permilleStep / 1_000, 1)
        const drawing = interpolatePolyline(Z, target, nextFraction)
        if (!isAttemptAccepted(drawing, current)) continue
        current = updateProfile(current, drawing)
        fraction = nextFraction
      }

      expect(current.learnedSamples).not.toEqual([])
      expect(isAttemptAccepted([createPolyline(...target)], current)).toBe(false)
    })

    fc.assert(property, { seed: 1, numRuns: 2 })
  })

  it("cannot be rotated from an X to a plus by a chain of accepted drawings", () => {
    const drawings = Array.from({ length: 46 }, (_, degrees) =>
      rotateDrawing(createDrawing("X"), degrees)
    )

    const updatedProfile = submitDrawings(createShapeProfile(createSamples("X")), drawings)

    expect(isAttemptAccepted(drawings[45], updatedProfile)).toBe(false)
  })
})
