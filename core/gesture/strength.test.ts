import { COMMON_SHAPES, createPolyline } from "./commonShapes"
import { rateStrength } from "./strength"

function createCurve(getCoordinates) {
  return createPolyline(
    ...Array.from({ length: 101 }, (_, index) => getCoordinates(index / 100)).flat()
  )
}

const UNEVEN_O = createCurve((fraction) => [
  80 * Math.sin(6.6 * fraction) + 10 * fraction + Math.sin(200 * fraction),
  -100 * Math.cos(6.6 * fraction),
])
const LOOPS = createCurve((fraction) => [
  200 * fraction + 30 * Math.sin(20 * fraction),
  (70 - 40 * fraction) * Math.cos(20 * fraction),
])
const FLOURISH = [
  ...createPolyline(8, 72, 22, 63, 34, 50, 44, 35, 48, 20, 46, 12, 40, 11),
  ...createPolyline(34, 16, 31, 28, 31, 46, 33, 64, 38, 77, 46, 80, 53, 75),
  ...createPolyline(59, 65, 68, 52, 71, 62, 76, 72, 85, 67, 94, 58),
]

describe("rateStrength", () => {
  it.each([
    ["an uneven Z", [createPolyline(5, 6, 92, 0, 0, 104, 110, 97)]],
    ["an uneven X", [createPolyline(0, 5, 90, 100), createPolyline(80, 0, 10, 110)]],
    ["an uneven O", [UNEVEN_O]],
    ["an uneven L", [createPolyline(4, 0, 0, 100, 60, 96)]],
    ["an uneven star", [createPolyline(15, 100, 52, 0, 85, 95, 0, 42, 100, 35, 20, 98)]],
    ["a tick", [createPolyline(0, 50, 20, 80, 90, 0)]],
    ["a line", [createPolyline(0, 0, 200, 70)]],
    ["a dot", [createPolyline(5, 5)]],
    ["an empty drawing", []],
  ])("rates %s weak", (_, drawing) => {
    expect(rateStrength(drawing)).toBe("weak")
  })

  it("rates every common shape weak", () => {
    expect(new Set(Object.values(COMMON_SHAPES).map(rateStrength))).toEqual(new Set(["weak"]))
  })

  it("rates a common shape weak when it is drawn with more strokes", () => {
    const drawing = [
      createPolyline(0, 0, 9, 0),
      createPolyline(9, 0, 0, 9),
      createPolyline(0, 9, 9, 9),
    ]

    expect(rateStrength(drawing)).toBe("weak")
  })

  it("rates a simple uncommon shape fair", () => {
    expect(rateStrength([createPolyline(0, 0, 0, 10, 5, 10, 5, 5, 10, 5, 10, 10)])).toBe("fair")
  })

  it("rates a complex variation of a common shape fair", () => {
    expect(rateStrength([...COMMON_SHAPES.square, createPolyline(0, 10, 4, 6)])).toBe("fair")
  })

  it.each([
    ["the logo flourish", [FLOURISH]],
    ["an underlined row of loops", [LOOPS, createPolyline(0, 90, 220, 70)]],
  ])("rates %s strong", (_, drawing) => {
    expect(rateStrength(drawing)).toBe("strong")
  })
})
