import type { ReactNode } from "react"
import { Path } from "react-native-svg"

import type { Size } from "@core/wallpaper/geometry"

import { computeNoise } from "./computeNoise"

const LAYERS = [
  { seed: 0, count: 34, diameter: 1.1, opacity: 0.35 },
  { seed: 100, count: 24, diameter: 1.6, opacity: 0.5 },
  { seed: 200, count: 12, diameter: 2.1, opacity: 0.7 },
]

/** Each layer is one path of round dots, so that the sky costs three native views. */
export function Stars({ width, height }: Size): ReactNode {
  return LAYERS.map(({ seed, count, diameter, opacity }) => {
    const dots = Array.from({ length: count }, (_, index) => {
      const x = Math.round(computeNoise(seed + 2 * index) * width)
      const y = Math.round(computeNoise(seed + 2 * index + 1) * height)
      return `M${x} ${y}h0.01`
    })
    return (
      <Path
        key={seed}
        d={dots.join("")}
        stroke="#FFFFFF"
        strokeLinecap="round"
        strokeWidth={diameter}
        strokeOpacity={opacity}
      />
    )
  })
}
