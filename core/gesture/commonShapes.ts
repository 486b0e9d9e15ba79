import type { Drawing, Stroke } from "./drawing"

const ARC_SEGMENT_COUNT = 24

/** `coordinates` alternates x and y. */
export function createPolyline(...coordinates: number[]): Stroke {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
    t: 0,
  }))
}

type Pair = [number, number]

/** Angles are in degrees, clockwise from the positive x axis. */
function createArc([x, y]: Pair, [radiusX, radiusY]: Pair, [startAngle, endAngle]: Pair): Stroke {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const degrees = startAngle + ((endAngle - startAngle) * index) / ARC_SEGMENT_COUNT
    const radians = (degrees * Math.PI) / 180
    return { x: x + radiusX * Math.cos(radians), y: y + radiusY * Math.sin(radians), t: 0 }
  })
}

const OVAL = createArc([4, 5], [4, 5], [0, 360])
const UPPER_BOWL = [
  ...createPolyline(0, 10, 0, 0),
  ...createArc([3, 2.5], [3, 2.5], [-90, 90]),
  ...createPolyline(0, 5),
]

/** The shapes that an attacker would try first, in a 10 × 10 box with y pointing down. */
export const COMMON_SHAPES = {
  horizontalLine: [createPolyline(0, 5, 10, 5)],
  verticalLine: [createPolyline(5, 0, 5, 10)],
  slash: [createPolyline(0, 10, 10, 0)],
  backslash: [createPolyline(0, 0, 10, 10)],
  tick: [createPolyline(0, 6, 3, 10, 10, 0)],
  caret: [createPolyline(0, 10, 5, 0, 10, 10)],
  lessThan: [createPolyline(10, 0, 0, 5, 10, 10)],
  greaterThan: [createPolyline(0, 0, 10, 5, 0, 10)],
  plus: [createPolyline(5, 0, 5, 10), createPolyline(0, 5, 10, 5)],
  asterisk: [createPolyline(1, 0, 9, 10), createPolyline(9, 0, 1, 10), createPolyline(0, 5, 10, 5)],
  uprightAsterisk: [
    createPolyline(0, 1, 10, 9),
    createPolyline(10, 1, 0, 9),
    createPolyline(5, 0, 5, 10),
  ],
  hash: [
    createPolyline(3, 0, 3, 10),
    createPolyline(7, 0, 7, 10),
    createPolyline(0, 3, 10, 3),
    createPolyline(0, 7, 10, 7),
  ],
  arrow: [createPolyline(0, 5, 10, 5), createPolyline(7, 2, 10, 5, 7, 8)],
  circle: [createArc([5, 5], [5, 5], [0, 360])],
  square: [createPolyline(0, 0, 10, 0, 10, 10, 0, 10, 0, 0)],
  rectangle: [createPolyline(0, 0, 10, 0, 10, 6, 0, 6, 0, 0)],
  triangle: [createPolyline(5, 0, 10, 9, 0, 9, 5, 0)],
  diamond: [createPolyline(5, 0, 10, 5, 5, 10, 0, 5, 5, 0)],
  star: [createPolyline(2, 10, 5, 0, 8, 10, 0, 4, 10, 4, 2, 10)],
  sixPointStar: [
    createPolyline(5, 0, 10, 7.5, 0, 7.5, 5, 0),
    createPolyline(5, 10, 0, 2.5, 10, 2.5, 5, 10),
  ],
  heart: [
    [
      ...createPolyline(5, 10),
      ...createArc([2.5, 2.5], [2.5, 2.5], [150, 360]),
      ...createArc([7.5, 2.5], [2.5, 2.5], [180, 390]),
      ...createPolyline(5, 10),
    ],
  ],
  infinity: [
    [...createArc([2.5, 5], [2.5, 2], [0, 360]), ...createArc([7.5, 5], [2.5, 2], [180, -180])],
  ],
  spiral: [
    [
      ...createArc([5, 5], [1, 1], [180, 360]),
      ...createArc([4, 5], [2, 2], [0, 180]),
      ...createArc([5, 5], [3, 3], [180, 360]),
      ...createArc([4, 5], [4, 4], [0, 180]),
      ...createArc([5, 5], [5, 5], [180, 360]),
    ],
  ],
  smiley: [
    createArc([5, 5], [5, 5], [0, 360]),
    createPolyline(3.5, 3.5),
    createPolyline(6.5, 3.5),
    createArc([5, 5], [3, 3], [20, 160]),
  ],
  A: [createPolyline(0, 10, 4, 0, 8, 10), createPolyline(1, 6, 7, 6)],
  B: [[...UPPER_BOWL, ...createArc([3, 7.5], [3.5, 2.5], [-90, 90]), ...createPolyline(0, 10)]],
  C: [createArc([5, 5], [5, 5], [-45, -315])],
  D: [createPolyline(0, 0, 0, 10), createArc([0, 5], [7, 5], [-90, 90])],
  E: [createPolyline(7, 0, 0, 0, 0, 10, 7, 10), createPolyline(0, 5, 6, 5)],
  F: [createPolyline(7, 0, 0, 0, 0, 10), createPolyline(0, 5, 6, 5)],
  G: [[...createArc([4, 5], [4, 5], [-50, -355]), ...createPolyline(4, 5.5)]],
  H: [createPolyline(0, 0, 0, 10), createPolyline(7, 0, 7, 10), createPolyline(0, 5, 7, 5)],
  I: [createPolyline(0, 0, 8, 0), createPolyline(4, 0, 4, 10), createPolyline(0, 10, 8, 10)],
  J: [[...createPolyline(5, 0), ...createArc([2.5, 7.5], [2.5, 2.5], [0, 180])]],
  K: [createPolyline(0, 0, 0, 10), createPolyline(6, 0, 0, 5, 6, 10)],
  L: [createPolyline(0, 0, 0, 10, 7, 10)],
  M: [createPolyline(0, 10, 1, 0, 5, 8, 9, 0, 10, 10)],
  N: [createPolyline(0, 10, 0, 0, 7, 10, 7, 0)],
  O: [OVAL],
  P: [UPPER_BOWL],
  Q: [OVAL, createPolyline(5, 7, 9, 10)],
  R: [[...UPPER_BOWL, ...createPolyline(6, 10)]],
  S: [
    [...createArc([3, 2.5], [3, 2.5], [-30, -270]), ...createArc([3, 7.5], [3, 2.5], [-90, 150])],
  ],
  T: [createPolyline(0, 0, 10, 0), createPolyline(5, 0, 5, 10)],
  U: [[...createPolyline(0, 0), ...createArc([4, 6], [4, 4], [180, 0]), ...createPolyline(8, 0)]],
  V: [createPolyline(0, 0, 4, 10, 8, 0)],
  W: [createPolyline(0, 0, 2.5, 8, 5, 1, 7.5, 8, 10, 0)],
  X: [createPolyline(0, 0, 9, 10), createPolyline(9, 0, 0, 10)],
  singleStrokeX: [createPolyline(0, 0, 9, 10, 9, 0, 0, 10)],
  Y: [createPolyline(0, 0, 4, 5, 8, 0), createPolyline(4, 5, 4, 10)],
  Z: [createPolyline(0, 0, 10, 0, 0, 10, 10, 10)],
  one: [createPolyline(0, 3, 3, 0, 3, 10)],
  two: [[...createArc([3.5, 3], [3, 3], [190, 400]), ...createPolyline(0, 10, 7, 10)]],
  three: [
    [...createArc([3, 2.5], [3, 2.5], [-150, 100]), ...createArc([3, 7.5], [3, 2.5], [-100, 150])],
  ],
  four: [createPolyline(6, 10, 6, 0, 0, 7, 8, 7)],
  five: [[...createPolyline(6, 0, 1, 0), ...createArc([3, 7], [3, 3], [-135, 150])]],
  six: [[...createArc([5, 7], [5, 7], [270, 180]), ...createArc([3, 7.5], [3, 2.5], [180, -180])]],
  seven: [createPolyline(0, 0, 7, 0, 3, 10)],
  eight: [
    [...createArc([3, 2.5], [2.5, 2.5], [90, 450]), ...createArc([3, 7.5], [3, 2.5], [270, -90])],
  ],
  nine: [[...createArc([3, 2.5], [3, 2.5], [360, 0]), ...createPolyline(5, 10)]],
} satisfies Record<string, Drawing>
