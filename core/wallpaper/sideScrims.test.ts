import { buildSideScrims } from "./sideScrims"

const SCREEN = { width: 800, height: 400 }

function createRegion(left, top, scrimOpacity = 0.5) {
  return { area: { left, top, width: 200, height: 100 }, textShade: "light", scrimOpacity }
}

it.each([
  [[], "a region that needs no scrim", [createRegion(100, 40, 0)]],
  [["left"], "two regions in one half", [createRegion(100, 40), createRegion(60, 200)]],
  [["left", "right"], "a region in each half", [createRegion(100, 40), createRegion(500, 200)]],
])("covers the sides %j for %s", (expectedSides, _name, regions) => {
  expect(buildSideScrims(regions, SCREEN).map(({ side }) => side)).toEqual(expectedSides)
})

it("has the region's opacity from its top to its bottom", () => {
  const [{ verticalStops }] = buildSideScrims([createRegion(100, 100)], SCREEN)

  const fullStops = verticalStops.filter(({ opacity }) => opacity === 0.5)
  expect(fullStops.map(({ location }) => location)).toEqual([0.25, 0.5])
})

it.each([
  [100, 300],
  [550, 250],
])("for a region at x = %i, starts to fade %i dp from its side", (left, expectedDistance) => {
  const [{ width, maskStops }] = buildSideScrims([createRegion(left, 100)], SCREEN)

  const { location } = maskStops.findLast(({ opacity }) => opacity === 1)
  expect(location * width).toBeCloseTo(expectedDistance)
})

it("is transparent at its inner edge", () => {
  const [{ maskStops }] = buildSideScrims([createRegion(100, 100)], SCREEN)

  expect(maskStops.at(-1)).toMatchObject({ location: expect.closeTo(1), opacity: 0 })
})
