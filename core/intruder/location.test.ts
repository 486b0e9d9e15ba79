import { createMapUrl, formatCoordinates, mergeLocations, selectMoreAccurate } from "./location"

const FIX = {
  kind: "found",
  latitude: 51.5007292,
  longitude: -0.1246254,
  accuracyM: 20,
  locatedAt: 1,
}
const TIMEOUT = { kind: "missing", reason: "timeout" }

it("rounds coordinates to five decimal places", () => {
  expect(formatCoordinates(FIX)).toBe("51.50073, -0.12463")
})

it("formats a coordinate near zero without an exponent", () => {
  expect(formatCoordinates({ ...FIX, longitude: 1e-7 })).toBe("51.50073, 0.00000")
})

it("puts the coordinates in the map URL's query", () => {
  expect(new URL(createMapUrl(FIX)).searchParams.get("query")).toBe("51.50073,-0.12463")
})

it("keeps a fix when a later request fails", () => {
  expect(mergeLocations(FIX, TIMEOUT)).toBe(FIX)
})

it("replaces a fix with a later one", () => {
  const laterFix = { ...FIX, latitude: 52, locatedAt: 2 }

  expect(mergeLocations(FIX, laterFix)).toBe(laterFix)
})

it.each([
  ["a less accurate fix", { ...FIX, accuracyM: 900 }],
  ["a failure", TIMEOUT],
])("prefers a fix to %s in either order", (_name, other) => {
  expect([selectMoreAccurate(FIX, other), selectMoreAccurate(other, FIX)]).toEqual([FIX, FIX])
})
