import { computeCoverSize } from "./computeCoverSize"

const PORTRAIT_SCREEN = { width: 1440, height: 3200 }

it.each([9 / 16, 3 / 4, 1, 16 / 9])("covers the screen at aspect ratio %d", (aspectRatio) => {
  expect(computeCoverSize(PORTRAIT_SCREEN, aspectRatio)).toEqual(PORTRAIT_SCREEN)
})

it("returns the portrait size for a screen in landscape", () => {
  expect(computeCoverSize({ width: 3200, height: 1440 }, 1)).toEqual(PORTRAIT_SCREEN)
})

it("limits a horizontal panorama to 10,000 × 2,000 pixels", () => {
  expect(computeCoverSize(PORTRAIT_SCREEN, 5).height).toBe(2000)
})

it("limits a scrolling screenshot to 1,000 × 20,000 pixels", () => {
  expect(computeCoverSize(PORTRAIT_SCREEN, 1 / 20).width).toBe(1000)
})
