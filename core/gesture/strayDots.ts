import { computeBounds, type Drawing, isDot, type Stroke } from "./drawing"

/**
 * Removes dots while `drawing` has more than `maxStrokeCount` strokes, starting with the farthest
 * from the other strokes. The dot of a recorded "!" is therefore kept, and an accidental tap is not.
 */
export function removeStrayDots(drawing: Drawing, maxStrokeCount: number): Drawing {
  const surplusCount = drawing.length - maxStrokeCount
  if (surplusCount <= 0) return drawing
  const dots = drawing.filter(isDot)
  if (dots.length === 0 || dots.length === drawing.length) return drawing

  const { left, top, width, height } = computeBounds(drawing.filter((each) => !dots.includes(each)))
  const computeDistance = ([{ x, y }]: Stroke): number =>
    Math.hypot(x - left - width / 2, y - top - height / 2)
  const strayDots = dots
    .sort((first, second) => computeDistance(second) - computeDistance(first))
    .slice(0, surplusCount)
  return drawing.filter((stroke) => !strayDots.includes(stroke))
}
