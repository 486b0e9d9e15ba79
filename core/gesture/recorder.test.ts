import { createDrawing } from "@dev/samples/drawings"

import { createRecorderState, setDrawing } from "./recorder"

describe.each(["multi", "signature"])("setDrawing for the kind %s", (kind) => {
  const dot = [{ x: 250, y: 250, t: 0 }]
  const createStroke = (startMs) =>
    createDrawing("Z")[0].map((point) => ({ ...point, t: point.t + startMs }))

  it("removes a tap that precedes the first stroke by 1 s", () => {
    const stroke = createStroke(1_000)

    expect(setDrawing(createRecorderState(kind), [dot, stroke]).drawing).toEqual([stroke])
  })

  it("keeps a dot that precedes the first stroke by 0.3 s", () => {
    const stroke = createStroke(300)

    expect(setDrawing(createRecorderState(kind), [dot, stroke]).drawing).toEqual([dot, stroke])
  })
})
