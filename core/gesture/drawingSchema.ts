import { z } from "zod"

import type { Drawing } from "./drawing"

/**
 * At least one stroke, each with at least one finite point. An object schema for each of thousands
 * of points would delay the lock's start.
 */
export const DrawingSchema = z.custom<Drawing>(
  (value) => Array.isArray(value) && value.length > 0 && value.every(isStroke)
)

function isStroke(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every(
      (point) => Number.isFinite(point?.x) && Number.isFinite(point.y) && Number.isFinite(point.t)
    )
  )
}
