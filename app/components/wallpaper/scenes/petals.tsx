import type { ReactNode } from "react"
import { Path, Rect } from "react-native-svg"

import { GradientGroup, type GradientStop } from "./GradientGroup"
import { type Scene, SCENE_SIZES, type ShapesProps } from "./Scene"

const SKY: GradientStop[] = [
  [0, "#F6F4E8"],
  [1, "#DDEFD9"],
]

/** Upright, with its base at the origin. */
const PETAL_PATH = "M0 0C-100 -120 -80 -300 0 -410C80 -300 100 -120 0 0Z"

const PETALS = [
  { angle: -58, color: "#9CCB9A" },
  { angle: -30, color: "#B9DBA0" },
  { angle: -4, color: "#8CC5B0" },
  { angle: 24, color: "#E6D98F" },
  { angle: 52, color: "#F2BE9B" },
]

const FLOWER_TRANSFORMS = {
  portrait: ["translate(180 820)"],
  landscape: ["translate(590 392) scale(0.76)", "translate(150 392) rotate(8) scale(0.36)"],
}

function PetalsShapes({ orientation }: ShapesProps): ReactNode {
  return (
    <>
      <GradientGroup stops={SKY}>
        <Rect {...SCENE_SIZES[orientation]} />
      </GradientGroup>
      {PETALS.map(({ angle, color }) => (
        <GradientGroup
          key={color}
          stops={[
            [0, color, 0.85],
            [1, color, 0.15],
          ]}
        >
          {FLOWER_TRANSFORMS[orientation].map((transform) => (
            <Path key={transform} d={PETAL_PATH} transform={`${transform} rotate(${angle})`} />
          ))}
        </GradientGroup>
      ))}
    </>
  )
}

export const petals: Scene = { Shapes: PetalsShapes, isLight: true, profile: [[0, "#8CC5B0"]] }
