import fc from "fast-check"

import { computeFraming, computePictureRect, DEFAULT_FRAMING } from "./framing"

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

it.each([PORTRAIT, LANDSCAPE])("keeps the chosen centre and zoom on a screen of %j", (screen) => {
  const framing = { centerX: 0.7, centerY: 0.3, zoom: 2, dim: 0 }

  const pictureRect = computePictureRect(PICTURE, framing, screen)

  expect(computeFraming(pictureRect, screen)).toEqual({
    centerX: expect.closeTo(0.7),
    centerY: expect.closeTo(0.3),
    zoom: expect.closeTo(2),
  })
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
