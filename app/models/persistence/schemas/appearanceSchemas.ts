import { z } from "zod"

import { parseHexColor } from "@core/color/color"
import {
  BUNDLED_WALLPAPER_NAMES,
  CLOCK_POSITIONS,
  DATE_STYLES,
  MAX_GRADIENT_ANGLE,
  MAX_TRAIL_WIDTH,
  MIN_TRAIL_WIDTH,
  UNLOCK_ANIMATIONS,
} from "@/config/appearance"
import { SOUND_EVENTS } from "@/config/sounds"

const HexColorSchema = z.string().refine((color) => parseHexColor(color) === color)

export const APPEARANCE_SCHEMAS = {
  appearance: z.object({
    /** "default" shows `bundledWallpaper`. "gallery" and "unsplash" show `wallpaperPath`. */
    wallpaperType: z.enum(["default", "gallery", "gradient", "unsplash"]),
    bundledWallpaper: z.enum(BUNDLED_WALLPAPER_NAMES),
    wallpaperPath: z.string().nullable(),
    gradient: z.object({
      from: HexColorSchema,
      to: HexColorSchema,
      angle: z.int().min(0).max(MAX_GRADIENT_ANGLE),
    }),
    unsplashCredit: z
      .object({ name: z.string(), photoId: z.string(), profileUrl: z.string() })
      .nullable(),
    /** null is an invisible trail. */
    trailColor: HexColorSchema.nullable(),
    trailWidth: z.int().min(MIN_TRAIL_WIDTH).max(MAX_TRAIL_WIDTH),
    clock: z.object({
      h24: z.boolean(),
      showSeconds: z.boolean(),
      dateStyle: z.enum(DATE_STYLES),
      position: z.enum(CLOCK_POSITIONS),
    }),
    animation: z.enum(UNLOCK_ANIMATIONS),
    /** For each event: a bundled sound, the path of its entry in `soundFiles`, or null for none. */
    sounds: z.record(z.enum(SOUND_EVENTS), z.string().nullable()),
    /** The device file last imported for each event. It remains an option while another plays. */
    soundFiles: z.record(
      z.enum(SOUND_EVENTS),
      z.object({ name: z.string(), path: z.string() }).nullable()
    ),
    vibration: z.boolean(),
    message: z.string(),
  }),
}
