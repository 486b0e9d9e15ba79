import { buildScrimGradient } from "./scrim"

const SCREEN_HEIGHT = 800

function createRegion(top, textShade, scrimOpacity) {
  return { area: { left: 0, top, width: 360, height: 160 }, textShade, scrimOpacity }
}

function getColorAt(regions, y) {
  const { colors, locations } = buildScrimGradient(regions, SCREEN_HEIGHT)
  return colors[locations.indexOf(y / SCREEN_HEIGHT)]
}

it("returns null when no region needs a scrim", () => {
  expect(buildScrimGradient([createRegion(40, "dark", 0)], SCREEN_HEIGHT)).toBeNull()
})

it.each([
  [40, "rgba(255, 255, 255, 0.300)"],
  [200, "rgba(255, 255, 255, 0.300)"],
  [600, "rgba(0, 0, 0, 0.500)"],
  [760, "rgba(0, 0, 0, 0.500)"],
])("has a region's full scrim at its edge %d", (y, expectedColor) => {
  const regions = [createRegion(40, "dark", 0.3), createRegion(600, "light", 0.5)]

  expect(getColorAt(regions, y)).toBe(expectedColor)
})

it("fades a white scrim to transparent white", () => {
  expect(getColorAt([createRegion(40, "dark", 0.3)], 296)).toBe("rgba(255, 255, 255, 0.000)")
})

it("applies the stronger of two overlapping scrims", () => {
  const regions = [createRegion(40, "light", 0.2), createRegion(200, "light", 0.5)]

  expect(getColorAt(regions, 200)).toBe("rgba(0, 0, 0, 0.500)")
})

it("keeps the full opacity between two regions that are 96 dp apart", () => {
  const regions = [createRegion(40, "light", 0.5), createRegion(296, "light", 0.5)]

  expect(getColorAt(regions, 248)).toBe("rgba(0, 0, 0, 0.500)")
})
