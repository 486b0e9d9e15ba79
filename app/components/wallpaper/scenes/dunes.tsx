import type { ReactNode } from "react"
import { Path, Rect } from "react-native-svg"

import type { ColorStop } from "@core/wallpaper/gradient"

import { GradientGroup } from "./GradientGroup"
import { type Scene, SCENE_SIZES, type ShapesProps } from "./Scene"

const SKY_OFFSETS = [0, 0.4, 0.72]

/** Far to near, in the portrait box. Below `coverOffset`, a dune hides everything behind it. */
const DUNES = [
  { coverOffset: 0.72, path: "M0 540C50 506 100 504 152 528C215 558 280 560 360 495V780H0Z" },
  { coverOffset: 0.77, path: "M0 575C45 595 95 602 150 580C215 552 275 545 360 590V780H0Z" },
  { coverOffset: 0.84, path: "M0 650C55 618 115 618 180 642C245 664 300 660 360 628V780H0Z" },
  { coverOffset: 0.92, path: "M0 702C60 720 125 712 190 688C250 666 305 670 360 698V780H0Z" },
]

/** `skyColors` run from top to bottom, and `duneColors` from far to near. */
function createDunes(skyColors: string[], duneColors: string[]): Scene {
  const skyStops = skyColors.map((color, index): ColorStop => [SKY_OFFSETS[index], color])
  const duneStops = duneColors.flatMap((color, index): ColorStop[] => [
    [DUNES[index].coverOffset, color],
    [DUNES[index + 1]?.coverOffset ?? 1, color],
  ])

  function DunesShapes({ orientation }: ShapesProps): ReactNode {
    const { width, height } = SCENE_SIZES[orientation]
    const { portrait } = SCENE_SIZES
    const transform = `scale(${width / portrait.width} ${height / portrait.height})`
    return (
      <>
        <GradientGroup stops={skyStops}>
          <Rect width={width} height={height} />
        </GradientGroup>
        {DUNES.map(({ path }, index) => (
          <Path key={path} d={path} fill={duneColors[index]} transform={transform} />
        ))}
      </>
    )
  }

  return { Shapes: DunesShapes, isLight: false, profile: [...skyStops, ...duneStops] }
}

export const dunes = {
  forest: createDunes(
    ["#04141F", "#0B3B44", "#2F8A6E"],
    ["#1B6A5C", "#11504B", "#0A3538", "#051E25"]
  ),
  dusk: createDunes(
    ["#160F2E", "#4A2560", "#D9776A"],
    ["#8A4470", "#5C2D5E", "#371D47", "#1B102C"]
  ),
  ocean: createDunes(
    ["#050F2B", "#12357A", "#58A6D8"],
    ["#2B68AD", "#1B4A8A", "#102F62", "#08183A"]
  ),
  ember: createDunes(
    ["#1F0C0A", "#6B2416", "#F0A04B"],
    ["#B9552B", "#87361F", "#552016", "#2A0F0C"]
  ),
  mist: createDunes(
    ["#1B2127", "#3D4A55", "#A9B8BF"],
    ["#73858F", "#55656F", "#37444D", "#1E272D"]
  ),
}
