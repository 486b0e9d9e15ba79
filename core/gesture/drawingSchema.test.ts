import { DrawingSchema } from "./drawingSchema"

it("accepts a drawing of one point", () => {
  expect(DrawingSchema.safeParse([[{ x: 1, y: 2, t: 0 }]]).success).toBe(true)
})

it.each(["null", "[]", "[[]]", "[[null]]", '[[{"x":1,"y":2}]]', '[[{"x":"1","y":2,"t":0}]]'])(
  "rejects %s",
  (json) => {
    expect(DrawingSchema.safeParse(JSON.parse(json)).success).toBe(false)
  }
)
