import { computeContrast } from "@core/color/color"

import { TRAIL_COLORS } from "./trailColors"

describe.each(TRAIL_COLORS)("the preset $name", (preset) => {
  it.each([
    ["dark", "#BBBBBB"],
    ["light", "#555555"],
  ])("has 3:1 in its %s shade on %s", (shade, background) => {
    expect(computeContrast(preset[shade], background)).toBeGreaterThanOrEqual(3)
  })
})
