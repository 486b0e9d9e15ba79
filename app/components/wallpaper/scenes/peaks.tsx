import type { ReactNode } from "react"
import { Ellipse, Path, Rect } from "react-native-svg"

import { GradientGroup, type GradientStop } from "./GradientGroup"
import { type Orientation, type Scene, SCENE_SIZES, type ShapesProps } from "./Scene"

const SKY: GradientStop[] = [
  [0, "#DCEBFA"],
  [0.45, "#FDE9DA"],
  [0.65, "#FFD2B8"],
]

const SUNS = {
  portrait: { x: 250, y: 452, radius: 52 },
  landscape: { x: 612, y: 196, radius: 44 },
}

/** Far to near. */
const RIDGES: ({ stops: GradientStop[] } & Record<Orientation, string>)[] = [
  {
    stops: [
      [0, "#C5B8E0"],
      [0.5, "#F7D9D2"],
    ],
    portrait: "M0 500l54 -44 40 30 62 -74 66 84 44 -30 94 72V780H0Z",
    landscape:
      "M0 262l70 -26 62 18 84 -24 92 28 84 -50 44 24 76 -70 72 70 52 -24 84 46 60 -24V360H0Z",
  },
  {
    stops: [
      [0, "#A6AADB"],
      [0.6, "#E6D3E4"],
    ],
    portrait: "M0 590l84 -74 58 58 52 -36 84 70 82 -56V780H0Z",
    landscape: "M0 282l52 14 96 -36 88 34 74 -22 58 18 86 -56 70 48 58 -28 82 42 116 -58V360H0Z",
  },
  {
    stops: [
      [0, "#9FB0DE"],
      [1, "#DAD9F0"],
    ],
    portrait: "M0 680l60 -44 76 46 92 -70 132 90V780H0Z",
    landscape: "M0 326l84 -26 104 28 98 -22 122 30 112 -34 60 20 78 -36 122 46V360H0Z",
  },
]

function PeaksShapes({ orientation, radiusScaleX }: ShapesProps): ReactNode {
  const { x, y, radius } = SUNS[orientation]
  return (
    <>
      <GradientGroup stops={SKY}>
        <Rect {...SCENE_SIZES[orientation]} />
      </GradientGroup>
      <Ellipse cx={x} cy={y} rx={radius * radiusScaleX} ry={radius} fill="#FFF8EC" />
      {RIDGES.map((ridge) => (
        <GradientGroup key={ridge[orientation]} stops={ridge.stops}>
          <Path d={ridge[orientation]} />
        </GradientGroup>
      ))}
    </>
  )
}

export const peaks: Scene = { Shapes: PeaksShapes, isLight: true, profile: [[0, "#A6AADB"]] }
