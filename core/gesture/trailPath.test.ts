import { buildDrawingPath } from "./trailPath"

it("draws a dot as a line of zero length", () => {
  expect(buildDrawingPath([[{ x: 5, y: 6, t: 0 }]])).toBe("M5.0 6.0L5.0 6.0")
})

it("smooths a stroke through the midpoints of its points", () => {
  const stroke = [0, 10, 20].map((x) => ({ x, y: 0, t: x }))

  expect(buildDrawingPath([stroke])).toBe("M0.0 0.0Q10.0 0.0 15.0 0.0L20.0 0.0")
})
