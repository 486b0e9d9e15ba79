import fc from "fast-check"

import { applyTransform, computePictureRect, computeTransform, DEFAULT_FRAMING } from "./framing"

const PORTRAIT = { width: 360, height: 780 }
const LANDSCAPE = { width: 780, height: 360 }
const PICTURE = { width: 4000, height: 3000 }

it("centres an unframed picture at the smallest size that covers the screen", () => {
  expect(computePictureRect(PICTURE, DEFAULT_FRAMING, PORTRAIT)).toEqual({
    left: -340,
    top: 0,
    width: 1040,
    height: 780,
  })
})

describe.each([PORTRAIT, LANDSCAPE])("on a screen of %j", (screen) => {
  const framing = { centerX: 0.7, centerY: 0.3, zoom: 2, dim: 0.1 }

  it("puts the chosen centre at the centre of the screen", () => {
    const { left, top, width, height } = computePictureRect(PICTURE, framing, screen)

    expect([left + 0.7 * width, top + 0.3 * height]).toEqual([screen.width / 2, screen.height / 2])
  })

  it("restores a framing from its transform", () => {
    const transform = computeTransform(PICTURE, framing, screen)

    expect(applyTransform(PICTURE, { ...DEFAULT_FRAMING, dim: 0.1 }, screen, transform)).toEqual({
      centerX: expect.closeTo(0.7),
      centerY: expect.closeTo(0.3),
      zoom: expect.closeTo(2),
      dim: 0.1,
    })
  })
})

it("keeps the zoom when a tall picture is only dragged in landscape", () => {
  const transform = { scale: 1, translateX: 0, translateY: 169 }

  const framing = applyTransform(PORTRAIT, { ...DEFAULT_FRAMING, zoom: 1.5 }, LANDSCAPE, transform)

  expect(framing).toMatchObject({ centerY: expect.closeTo(0.4), zoom: 1.5 })
})

it("covers the screen with any picture and framing", () => {
  const side = fc.integer({ min: 1, max: 8000 })
  const fraction = fc.double({ min: 0, max: 1, noNaN: true })
  const property = fc.property(
    fc.record({ width: side, height: side }),
    fc.record({ centerX: fraction, centerY: fraction, zoom: fc.integer({ min: 1, max: 4 }) }),
    fc.constantFrom(PORTRAIT, LANDSCAPE),
    (picture, framing, screen) => {
      const { left, top, width, height } = computePictureRect(picture, framing, screen)

      const gaps = [left, top, screen.width - left - width, screen.height - top - height]
      expect(Math.max(...gaps)).toBeLessThan(0.001)
    }
  )

  fc.assert(property, { seed: 1 })
})
