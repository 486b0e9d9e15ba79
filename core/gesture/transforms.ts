import { computeBounds, countPoints, type Drawing, type Size } from "./drawing"

/** Leaves a margin for the width of the trail. */
const MAX_FILL_FRACTION = 0.9

/** Rotates clockwise about the origin. */
export function rotateDrawing(drawing: Drawing, degrees: number): Drawing {
  if (degrees === 0) return drawing
  const cosine = Math.cos((degrees * Math.PI) / 180)
  const sine = Math.sin((degrees * Math.PI) / 180)
  return drawing.map((stroke) =>
    stroke.map(({ x, y, t }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine, t }))
  )
}

/** Keeps every nth point, up to about `maxPointCount` in all, and both ends of each stroke. */
export function downsampleDrawing(drawing: Drawing, maxPointCount: number): Drawing {
  const stride = Math.ceil(countPoints(drawing) / maxPointCount)
  if (stride <= 1) return drawing
  return drawing.map((stroke) => {
    const lastIndex = stroke.length - 1
    const length = Math.min(Math.ceil(lastIndex / stride) + 1, stroke.length)
    return Array.from({ length }, (_, index) => stroke[Math.min(index * stride, lastIndex)])
  })
}

/** Rounds positions to 0.1 dp, which halves the JSON of a rotated drawing. */
export function roundDrawing(drawing: Drawing): Drawing {
  return drawing.map((stroke) =>
    stroke.map(({ x, y, t }) => ({ x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10, t }))
  )
}

/** Centres `drawing` in an area of `size`, and scales it down if it would not fit. */
export function fitDrawing(drawing: Drawing, size: Size): Drawing {
  const { left, top, width, height } = computeBounds(drawing)
  const scale = Math.min(1, MAX_FILL_FRACTION * Math.min(size.width / width, size.height / height))
  return drawing.map((stroke) =>
    stroke.map(({ x, y, t }) => ({
      x: size.width / 2 + scale * (x - left - width / 2),
      y: size.height / 2 + scale * (y - top - height / 2),
      t,
    }))
  )
}
