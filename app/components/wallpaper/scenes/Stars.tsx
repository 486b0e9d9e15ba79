import type { ReactNode } from "react"
import { Path } from "react-native-svg"

import type { Size } from "@core/wallpaper/geometry"

import { computeNoise } from "./computeNoise"

/** White text has 4.5:1 on this colour, under a control's fill too. */
const STAR_COLOR = "#565D7E"

const LAYERS = [
  { seed: 0, count: 34, diameter: 1.4 },
  { seed: 100, count: 24, diameter: 2 },
  { seed: 200, count: 12, diameter: 2.8 },
]

/** Each layer is one path of round dots, so that the sky costs three native views. */
export function Stars({ width, height }: Size): ReactNode {
  return LAYERS.map(({ seed, count, diameter }) => {
    const dots = Array.from({ length: count }, (_, index) => {
      const x = Math.round(computeNoise(seed + 2 * index) * width)
      const y = Math.round(computeNoise(seed + 2 * index + 1) * height)
      return `M${x} ${y}h0.01`
    })
    return (
      <Path
        key={seed}
        d={dots.join("")}
        stroke={STAR_COLOR}
        strokeLinecap="round"
        strokeWidth={diameter}
      />
    )
  })
}
