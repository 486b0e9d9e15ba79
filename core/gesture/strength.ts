import { createCloud } from "./cloud"
import type { Drawing } from "./drawing"

export type Strength = "weak" | "fair" | "strong"

const MIN_FAIR_LENGTH = 3.6
const MIN_STRONG_LENGTH = 5

export function rateStrength(drawing: Drawing): Strength {
  const { length } = createCloud(drawing)
  if (length < MIN_FAIR_LENGTH) return "weak"
  return length < MIN_STRONG_LENGTH ? "fair" : "strong"
}
