import { computeBrightnessMap, SAMPLE_SIZE } from "@core/wallpaper/brightnessMap"
import type { PhotoMeasurement } from "@core/wallpaper/photo"
import { applyTimeout } from "@/services/clock/applyTimeout"

import type { Environment } from "../environment"

export const DECODE_TIMEOUT_MS = 15_000

/** Rejects when the file at `path` is not an image. */
export async function measurePhoto(
  { clock, imageReader }: Environment,
  path: string
): Promise<PhotoMeasurement> {
  const sample = imageReader.sampleImage(path, SAMPLE_SIZE)
  const { size, pixels } = await applyTimeout(sample, DECODE_TIMEOUT_MS, clock)
  return { size, brightnessMap: computeBrightnessMap(pixels) }
}
