import { createPolyline } from "./commonShapes"
import { downsampleDrawing, rotateDrawing } from "./transforms"

const createLine = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => ({ x: index, y: 0, t: index }))

describe("rotateDrawing", () => {
  it("rotates clockwise when y points down", () => {
    const [[point]] = rotateDrawing([createPolyline(10, 0)], 90)

    expect(point).toEqual({ x: expect.closeTo(0), y: 10, t: 0 })
  })
})

describe("downsampleDrawing", () => {
  it("keeps a drawing within the limit unchanged", () => {
    expect(downsampleDrawing([createLine(5)], 5)).toEqual([createLine(5)])
  })

  it("keeps both ends of each stroke", () => {
    const drawing = downsampleDrawing([createLine(11), createLine(1)], 4)

    expect(drawing.map((stroke) => stroke.map(({ x }) => x))).toEqual([[0, 3, 6, 9, 10], [0]])
  })
})
