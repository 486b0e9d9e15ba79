import type { ComponentType } from "react"

export type LinearGradientProps = {
  colors: string[]
  /** The position of each colour, from 0 to 1. */
  locations: number[]
  /** Degrees clockwise, as in CSS: 0 points up and 180 points down. */
  angle: number
}

/** A gradient that fills its parent. */
export type LinearGradient = ComponentType<LinearGradientProps>
