import { computeBrightnessMap, getMapBrightness, SAMPLE_SIZE } from "./brightnessMap"

function createMap(getLevel: (x: number, y: number) => number) {
  const pixels = new Uint8Array(SAMPLE_SIZE ** 2 * 4).map((_, offset) => {
    const pixelIndex = Math.floor(offset / 4)
    return getLevel(pixelIndex % SAMPLE_SIZE, Math.floor(pixelIndex / SAMPLE_SIZE))
  })
  return computeBrightnessMap(pixels)
}

it.each([
  [
    { left: 0, top: 0, width: 1, height: 0.5 },
    { min: 255, max: 255 },
  ],
  [
    { left: 0, top: 0.5, width: 1, height: 0.5 },
    { min: 0, max: 0 },
  ],
  [
    { left: 0, top: 0.4, width: 1, height: 0.2 },
    { min: 0, max: 255 },
  ],
  [
    { left: -1, top: 2, width: 0, height: 0 },
    { min: 0, max: 0 },
  ],
])("measures the area %j of white above black as %j", (area, expectedBrightness) => {
  const map = createMap((_x, y) => (y < SAMPLE_SIZE / 2 ? 255 : 0))

  expect(getMapBrightness(map, area)).toMatchObject(expectedBrightness)
})

it("keeps the extremes of a fine pattern", () => {
  const map = createMap((x, y) => ((x + y) % 2) * 255)

  const brightness = getMapBrightness(map, { left: 0.5, top: 0.5, width: 0.01, height: 0.01 })

  expect(brightness).toMatchObject({ min: 0, max: 255 })
})

it("widens the range of a pattern that sampling has blurred", () => {
  const map = createMap((x) => (x % 2 === 0 ? 100 : 200))

  expect([map.min[0], map.max[0]]).toEqual([70, 230])
})

it("rejects pixels of another size", () => {
  expect(() => computeBrightnessMap(new Uint8Array(12))).toThrow("received 12")
})
