import { z } from "zod"

import { HexColorSchema } from "@core/color/color"
import { DEFAULT_FRAMING, FramingSchema } from "@core/wallpaper/framing"
import { GradientSchema } from "@core/wallpaper/gradient"
import { PhotoMeasurementSchema } from "@core/wallpaper/photo"
import {
  BUNDLED_WALLPAPER_NAMES,
  CLOCK_COLOR_NAMES,
  CLOCK_POSITIONS,
  CLOCK_STYLES,
  DATE_STYLES,
  MAX_TRAIL_WIDTH,
  MIN_TRAIL_WIDTH,
  UNLOCK_ANIMATIONS,
} from "@/config/appearance"
import { SOUND_EVENTS } from "@/config/sounds"

export const APPEARANCE_SCHEMAS = {
  appearance: z.object({
    /** "default" shows `bundledWallpaper`. "gallery" and "unsplash" show `wallpaperPath`. */
    wallpaperType: z.enum(["default", "gallery", "gradient", "unsplash"]),
    bundledWallpaper: z.enum(BUNDLED_WALLPAPER_NAMES),
    /** The last photo. It stays, with its framing and credit, while another wallpaper is shown. */
    wallpaperPath: z.string().nullable(),
    photoFraming: FramingSchema.default(DEFAULT_FRAMING),
    /** Derived from the file, so an absent or invalid one is measured again. */
    photoMeasurement: PhotoMeasurementSchema.nullable().catch(null),
    gradient: GradientSchema,
    unsplashCredit: z
      .object({ name: z.string(), photoId: z.string(), profileUrl: z.string() })
      .nullable(),
    /** null is an invisible trail. */
    trailColor: HexColorSchema.nullable(),
    /** The colour last mixed for the trail. It remains an option while another is chosen. */
    customTrailColor: HexColorSchema.nullable().default(null),
    trailWidth: z.int().min(MIN_TRAIL_WIDTH).max(MAX_TRAIL_WIDTH),
    clock: z.object({
      /** null until the owner chooses. LocaleStore has the format in effect. */
      h24: z.boolean().nullable(),
      showSeconds: z.boolean(),
      dateStyle: z.enum(DATE_STYLES),
      position: z.enum(CLOCK_POSITIONS),
    }),
    clockStyle: z.enum(CLOCK_STYLES).default("classic"),
    /** null follows the wallpaper. */
    clockColor: z.enum(CLOCK_COLOR_NAMES).nullable().default(null),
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
