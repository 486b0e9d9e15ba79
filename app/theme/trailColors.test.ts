import { computeContrast } from "@core/color/color"

import { applyTrailShade, TRAIL_COLORS } from "./trailColors"

describe.each(TRAIL_COLORS)("the preset $name", ({ light }) => {
  it.each([
    ["dark", "#BBBBBB"],
    ["light", "#555555"],
  ])("has 3:1 in its %s shade on %s", (shade, background) => {
    expect(computeContrast(applyTrailShade(light, shade), background)).toBeGreaterThanOrEqual(3)
  })
})

it("leaves a custom colour unchanged on a light wallpaper", () => {
  expect(applyTrailShade("#FF8800", "dark")).toBe("#FF8800")
})
