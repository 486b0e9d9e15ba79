import type { ReactNode } from "react"
import { Path, Rect } from "react-native-svg"

import type { Size } from "@core/wallpaper/geometry"

import { computeNoise } from "./computeNoise"
import { GradientGroup, type GradientStop } from "./GradientGroup"
import { type Scene, SCENE_SIZES, type ShapesProps } from "./Scene"
import { Stars } from "./Stars"

const SKY: GradientStop[] = [
  [0, "#050818"],
  [0.55, "#0B1F3F"],
  [0.85, "#12465A"],
]
const FAR_CURTAIN: GradientStop[] = [
  [0, "#7B5CFF", 0],
  [0.55, "#7B5CFF", 0.12],
  [1, "#5CF2C0", 0.55],
]
const NEAR_CURTAIN: GradientStop[] = [
  [0, "#37D6FF", 0],
  [1, "#63FFB4", 0.42],
]

const PATHS = {
  portrait: {
    farCurtain: "M-10 260C90 330 200 160 370 120V420C250 430 130 580 -10 520Z",
    nearCurtain: "M-10 380C110 420 230 300 370 280V520C260 520 120 630 -10 590Z",
    mountains: "M0 640l60 -50 46 34 70 -70 70 72 44 -32 70 56V780H0Z",
  },
  landscape: {
    farCurtain:
      "M-10 96C110 150 250 140 400 92S670 44 790 64V186C680 160 570 176 450 214S130 262 -10 216Z",
    nearCurtain:
      "M-10 150C130 196 300 190 450 150S700 124 790 140V246C690 226 590 236 470 262S130 288 -10 258Z",
    mountains:
      "M0 300l64 -26 58 22 78 -18 86 26 74 -20 52 16 96 -52 62 44 46 -22 70 34 52 -24 42 16V360H0Z",
  },
}

const TREE_SPACING = 14

function buildForestPath({ width, height }: Size): string {
  const groundY = height * 0.912
  const trees = Array.from({ length: Math.ceil(width / TREE_SPACING) }, (_, index) => {
    const treeHeight = height * (0.044 + 0.04 * computeNoise(index))
    const x = (index + 0.2 + 0.6 * computeNoise(index + 0.5)) * TREE_SPACING
    return `M${x} ${groundY - treeHeight + 1}l${treeHeight / 5} ${treeHeight}h${-treeHeight / 2.5}Z`
  })
  return `${trees.join("")}M0 ${groundY}H${width}V${height}H0Z`
}

function AuroraShapes({ orientation }: ShapesProps): ReactNode {
  const size = SCENE_SIZES[orientation]
  const paths = PATHS[orientation]
  return (
    <>
      <GradientGroup stops={SKY}>
        <Rect {...size} />
      </GradientGroup>
      <GradientGroup stops={FAR_CURTAIN}>
        <Path d={paths.farCurtain} />
      </GradientGroup>
      <GradientGroup stops={NEAR_CURTAIN}>
        <Path d={paths.nearCurtain} />
      </GradientGroup>
      <Stars width={size.width} height={size.height * 0.42} />
      <Path d={paths.mountains} fill="#0A1C30" />
      <Path d={buildForestPath(size)} fill="#040B16" />
    </>
  )
}

export const aurora: Scene = {
  Shapes: AuroraShapes,
  isLight: false,
  profile: [
    [0, "#050818"],
    [0.45, "#1A2858"],
    [0.55, "#2B5C7C"],
    [0.68, "#47C0A0"],
    [0.7, "#47C0A0"],
    [0.705, "#33957D"],
    [0.78, "#33957D"],
    [0.785, "#12465A"],
    [0.85, "#12465A"],
    [0.86, "#0A1C30"],
  ],
}
