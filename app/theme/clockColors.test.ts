import { CLOCK_COLOR_NAMES } from "@/config/appearance"

import { findReadableClockColor } from "./clockColors"

function createRegion(textShade, level) {
  return { textShade, background: { min: level, max: level, mean: level } }
}

it.each([
  ["white", createRegion("dark", 255), ["blue", "green", "pink", "orange", "neutral"]],
  ["black", createRegion("light", 0), ["blue", "green", "pink", "orange", "neutral"]],
  ["mid-grey", createRegion("dark", 132), ["blue", "neutral"]],
])("offers the colours that are readable on %s", (_name, region, expectedNames) => {
  expect(CLOCK_COLOR_NAMES.filter((name) => findReadableClockColor(name, region))).toEqual(
    expectedNames
  )
})
