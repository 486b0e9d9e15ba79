import { buildTaperPath, StrokeTrail } from "./strokeTrail"

function drawLine(length: number, step = 5) {
  const trail = new StrokeTrail({ x: 0, y: 0 })
  const segments = []
  for (let x = step; x <= length; x += step) segments.push(trail.addTouch({ x, y: 0 }))
  return [...segments.filter(Boolean), trail.buildActiveSegment()]
}

function parsePositions(path: string) {
  return [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }))
}

it("draws a dot as a body of zero length with no taper", () => {
  expect(drawLine(0)).toMatchObject([{ bodyPath: "M0 0L0 0", tapers: [] }])
})

it.each([
  ["slow", 0.25],
  ["fast", 100],
])("tapers only the two ends of a long, %s stroke", (_speed, step) => {
  const tapers = drawLine(2_000, step).flatMap((segment) => segment.tapers)

  expect(tapers.map(([tip]) => tip.x)).toEqual([0, expect.closeTo(2_000, -0.7)])
})

it("widens a taper from its tip to the trail's width", () => {
  const [{ tapers }] = drawLine(200)

  const outline = parsePositions(buildTaperPath(tapers[0], 10))

  expect([outline[0].y, outline[tapers[0].length - 1].y]).toEqual([1, 5])
})

it("starts a segment where the previous one ends", () => {
  const [first, second] = drawLine(2_000).map((segment) => parsePositions(segment.bodyPath))

  expect(second[0]).toEqual(first.at(-1))
})

it("keeps the active segment short in a long stroke", () => {
  const activeSegment = drawLine(20_000).at(-1)

  expect(parsePositions(activeSegment.bodyPath).length).toBeLessThan(130)
})

it.each([1, 3, 5, 9, 30])("has only finite coordinates in a stroke of %d dp", (length) => {
  const [{ bodyPath, tapers }] = drawLine(length, 1)

  const paths = [bodyPath, ...tapers.map((taper) => buildTaperPath(taper, 6))]

  expect(paths.join("")).toMatch(/^[MLZ\d. -]+$/)
})
