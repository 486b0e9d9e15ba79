import { buildDrawingPath, buildSegmentPath } from "./trailPath"

const POINTS = [0, 10, 20, 30].map((x) => ({ x, y: 0, t: x }))

it("draws a dot as a line of zero length", () => {
  expect(buildDrawingPath([[{ x: 5, y: 6, t: 0 }]])).toBe("M5.0 6.0L5.0 6.0")
})

it("starts a segment at the midpoint where the previous one ends", () => {
  const firstPath = buildSegmentPath(POINTS.slice(0, 3), {
    isStrokeStart: true,
    isStrokeEnd: false,
  })
  const secondPath = buildSegmentPath(POINTS.slice(1), { isStrokeStart: false, isStrokeEnd: true })

  expect([firstPath, secondPath]).toEqual([
    "M0.0 0.0Q10.0 0.0 15.0 0.0",
    "M15.0 0.0Q20.0 0.0 25.0 0.0L30.0 0.0",
  ])
})
