import { countPoints, type Drawing } from "./drawing"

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
