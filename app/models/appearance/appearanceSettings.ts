import { DEFAULT_FRAMING } from "@core/wallpaper/framing"
import type { Photo, PhotoMeasurement } from "@core/wallpaper/photo"
import { BUNDLED_SOUNDS } from "@/config/sounds"
import { DEFAULT_TRAIL_COLORS } from "@/theme/trailColors"
import { GRADIENT_PRESETS } from "@/theme/wallpapers"

import type { Environment } from "../environment"
import type { StoredData } from "../persistence/storageKeys"
import type { StoredValue } from "../persistence/StoredValue"

export type Appearance = StoredData<"appearance">
export type UnsplashCredit = NonNullable<Appearance["unsplashCredit"]>
export type SoundFile = NonNullable<Appearance["soundFiles"]["lock"]>

/** A measured photo in app storage that the owner is framing. */
export type PhotoDraft = Photo & { measurement: PhotoMeasurement; credit: UnsplashCredit | null }

export type AppearanceEnvironment = Environment & { appearanceSettings: StoredValue<Appearance> }

export const DEFAULT_APPEARANCE: Appearance = {
  wallpaperType: "default",
  bundledWallpaper: "forest",
  wallpaperPath: null,
  photoFraming: DEFAULT_FRAMING,
  photoMeasurement: null,
  gradient: GRADIENT_PRESETS[0].gradient,
  unsplashCredit: null,
  trailColor: DEFAULT_TRAIL_COLORS.light,
  customTrailColor: null,
  trailWidth: 6,
  clock: { h24: null, showSeconds: false, dateStyle: "long", position: "top" },
  clockStyle: "classic",
  clockColor: null,
  animation: "fade",
  sounds: {
    lock: BUNDLED_SOUNDS.lock[0],
    unlock: BUNDLED_SOUNDS.unlock[0],
    error: BUNDLED_SOUNDS.error[0],
  },
  soundFiles: { lock: null, unlock: null, error: null },
  vibration: true,
  message: "",
}
