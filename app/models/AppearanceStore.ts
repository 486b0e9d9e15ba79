import { type Instance, type SnapshotOut, types } from "mobx-state-tree"

import {
  BUNDLED_WALLPAPER_NAMES,
  CLOCK_POSITIONS,
  type ClockSettings,
  DATE_STYLES,
  type Gradient,
  MAX_GRADIENT_ANGLE,
  MAX_TRAIL_WIDTH,
  MIN_TRAIL_WIDTH,
  UNLOCK_ANIMATIONS,
} from "@/config/appearance"
import { BUNDLED_SOUNDS, type SoundEvent } from "@/config/sounds"
import { TRAIL_COLORS } from "@/theme/trailColors"
import { GRADIENT_PRESETS } from "@/theme/wallpapers"

import { createFrozenType, createIntegerRange, HexColor } from "./helpers/propertyTypes"

export type UnsplashCredit = { name: string; photoId: string; profileUrl: string }
type SoundFile = { name: string; path: string }

const GradientType = createFrozenType<Gradient>(
  types.model({ from: HexColor, to: HexColor, angle: createIntegerRange(0, MAX_GRADIENT_ANGLE) })
)

const UnsplashCreditType = createFrozenType<UnsplashCredit>(
  types.model({ name: types.string, photoId: types.string, profileUrl: types.string })
)

const ClockType = createFrozenType<ClockSettings>(
  types.model({
    h24: types.boolean,
    showSeconds: types.boolean,
    dateStyle: types.enumeration(DATE_STYLES),
    position: types.enumeration(CLOCK_POSITIONS),
  })
)

const SoundSourceType = types.union(types.null, types.string)
const SoundsType = createFrozenType<Record<SoundEvent, string | null>>(
  types.model({ lock: SoundSourceType, unlock: SoundSourceType, error: SoundSourceType })
)

const SoundFileType = types.union(
  types.null,
  types.model({ name: types.string, path: types.string })
)
const SoundFilesType = createFrozenType<Record<SoundEvent, SoundFile | null>>(
  types.model({ lock: SoundFileType, unlock: SoundFileType, error: SoundFileType })
)

export const AppearanceStoreModel = types
  .model("AppearanceStore", {
    /** "default" shows `bundledWallpaper`. "gallery" and "unsplash" show `wallpaperPath`. */
    wallpaperType: types.optional(
      types.enumeration(["default", "gallery", "gradient", "unsplash"]),
      "default"
    ),
    bundledWallpaper: types.optional(types.enumeration(BUNDLED_WALLPAPER_NAMES), "forest"),
    wallpaperPath: types.maybeNull(types.string),
    gradient: types.optional(GradientType, GRADIENT_PRESETS[0].gradient),
    unsplashCredit: types.maybeNull(UnsplashCreditType),
    /** null is an invisible trail. */
    trailColor: types.optional(types.maybeNull(HexColor), TRAIL_COLORS[0].color),
    trailWidth: types.optional(createIntegerRange(MIN_TRAIL_WIDTH, MAX_TRAIL_WIDTH), 6),
    clock: types.optional(ClockType, {
      h24: false,
      showSeconds: false,
      dateStyle: "long",
      position: "top",
    }),
    animation: types.optional(types.enumeration(UNLOCK_ANIMATIONS), "fade"),
    /** For each event: a bundled sound, the path of its entry in `soundFiles`, or null for none. */
    sounds: types.optional(SoundsType, {
      lock: BUNDLED_SOUNDS.lock[0],
      unlock: BUNDLED_SOUNDS.unlock[0],
      error: BUNDLED_SOUNDS.error[0],
    }),
    /** The device file last imported for each event. It remains an option while another plays. */
    soundFiles: types.optional(SoundFilesType, { lock: null, unlock: null, error: null }),
    vibration: true,
    message: "",
  })
  .actions((self) => ({
    updateAppearance(changes: Partial<SnapshotOut<typeof self>>): void {
      Object.assign(self, changes)
    },
  }))

export type AppearanceStore = Instance<typeof AppearanceStoreModel>
export type Appearance = SnapshotOut<typeof AppearanceStoreModel>
