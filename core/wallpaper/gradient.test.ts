import { computeGradientBrightness, computeStopsBrightness } from "./gradient"

const SCREEN = { width: 400, height: 800 }
const TOP_LEFT_AREA = { left: 0, top: 0, width: 200, height: 160 }

it.each([
  [180, 0, 51],
  [0, 204, 255],
  [90, 0, 127.5],
  [270, 127.5, 255],
])("measures the top left of black to white at %d degrees", (angle, min, max) => {
  const gradient = { from: "#000000", to: "#FFFFFF", angle }

  expect(computeGradientBrightness(gradient, TOP_LEFT_AREA, SCREEN)).toMatchObject({
    min: expect.closeTo(min),
    max: expect.closeTo(max),
  })
})

it("includes a stop that lies between two samples", () => {
  const stops = [
    [0.3, "#000000"],
    [0.31, "#FFFFFF"],
    [0.32, "#000000"],
  ]

  expect(computeStopsBrightness(stops, 0, 1).max).toBeCloseTo(255)
})
