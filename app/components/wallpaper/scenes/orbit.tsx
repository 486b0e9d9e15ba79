import type { ReactNode } from "react"
import { Ellipse, G, Rect } from "react-native-svg"

import { GradientGroup, type GradientStop } from "./GradientGroup"
import { type Scene, SCENE_SIZES, type ShapesProps } from "./Scene"
import { Stars } from "./Stars"

type Circle = { x: number; y: number; radius: number }

const SKY: GradientStop[] = [
  [0, "#0A0614"],
  [1, "#24103A"],
]
const PLANET: GradientStop[] = [
  [0, "#FF9D6C"],
  [0.14, "#B8386E"],
  [0.36, "#2A0F40"],
]
const MOON: GradientStop[] = [
  [0, "#FFE3C2"],
  [1, "#8A4470"],
]

const COMPOSITIONS = {
  portrait: { planet: { x: 270, y: 800, radius: 268 }, moon: { x: 74, y: 452, radius: 15 } },
  landscape: { planet: { x: 660, y: 470, radius: 226 }, moon: { x: 390, y: 168, radius: 12 } },
}

/** In radii of the planet. */
const RING_RADII = [1.23, 1.49, 1.79]

function OrbitShapes({ orientation, radiusScaleX }: ShapesProps): ReactNode {
  const size = SCENE_SIZES[orientation]
  const { planet, moon } = COMPOSITIONS[orientation]

  function renderCircle({ x, y, radius }: Circle): ReactNode {
    return <Ellipse key={radius} cx={x} cy={y} rx={radius * radiusScaleX} ry={radius} />
  }

  return (
    <>
      <GradientGroup stops={SKY}>
        <Rect {...size} />
      </GradientGroup>
      <G fill="none" stroke="#FFB48A" strokeOpacity={0.16}>
        {RING_RADII.map((radius) => renderCircle({ ...planet, radius: radius * planet.radius }))}
      </G>
      <Stars width={size.width} height={size.height * 0.77} />
      <GradientGroup stops={PLANET} slant={0.25}>
        {renderCircle(planet)}
      </GradientGroup>
      <GradientGroup stops={MOON} slant={1}>
        {renderCircle(moon)}
      </GradientGroup>
    </>
  )
}

export const orbit: Scene = {
  Shapes: OrbitShapes,
  isLight: false,
  profile: [
    [0, "#312227"],
    [0.67, "#40283C"],
    [0.68, "#D05A6E"],
    [0.78, "#D05A6E"],
    [0.9, "#882A5E"],
    [1, "#46184A"],
  ],
  highlight: {
    color: "#EECCB6",
    areas: {
      portrait: { left: 0.15, top: 0.56, width: 0.11, height: 0.04 },
      landscape: { left: 0.475, top: 0.43, width: 0.05, height: 0.07 },
    },
  },
}
