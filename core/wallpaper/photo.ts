import { z } from "zod"

import { blendBrightness, type Brightness, UNKNOWN_BRIGHTNESS } from "./brightness"
import { BrightnessMapSchema, getMapBrightness } from "./brightnessMap"
import { computePictureRect, type Framing } from "./framing"
import { normalizeRect, type Rect, type Size } from "./geometry"

export const PhotoMeasurementSchema = z.object({
  /** In pixels. */
  size: z.object({ width: z.int().positive(), height: z.int().positive() }),
  brightnessMap: BrightnessMapSchema,
})

export type PhotoMeasurement = z.infer<typeof PhotoMeasurementSchema>

/** `measurement` is null until a photo that format 1 stored has been measured. */
export type Photo = { path: string; measurement: PhotoMeasurement | null; framing: Framing }

/** Returns the brightness of `area` when `photo` is framed on `screen`. */
export function computePhotoBrightness(photo: Photo, area: Rect, screen: Size): Brightness {
  const { measurement, framing } = photo
  if (!measurement) return UNKNOWN_BRIGHTNESS
  const pictureRect = computePictureRect(measurement.size, framing, screen)
  const brightness = getMapBrightness(measurement.brightnessMap, normalizeRect(area, pictureRect))
  return blendBrightness(brightness, 0, framing.dim)
}
