import { BUNDLED_SOUNDS } from "@/config/sounds"
import { TRAIL_COLORS } from "@/theme/trailColors"
import { GRADIENT_PRESETS } from "@/theme/wallpapers"

import type { StoredData } from "../persistence/storageKeys"

export type Appearance = StoredData<"appearance">
export type UnsplashCredit = NonNullable<Appearance["unsplashCredit"]>

export const DEFAULT_APPEARANCE: Appearance = {
  wallpaperType: "default",
  bundledWallpaper: "forest",
  wallpaperPath: null,
  gradient: GRADIENT_PRESETS[0].gradient,
  unsplashCredit: null,
  trailColor: TRAIL_COLORS[0].color,
  trailWidth: 6,
  clock: { h24: false, showSeconds: false, dateStyle: "long", position: "top" },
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
