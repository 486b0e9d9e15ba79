import { DEFAULT_APPEARANCE } from "@/models/appearance/appearanceSettings"
import type { RootStore } from "@/models/RootStore"
import type { PromotedRoute } from "@/services/ads/AdBanner"

import type { IconName } from "../base/icons"

type Creative = {
  name: "signature" | "timePin" | "wallpaper" | "gestures"
  icon: IconName
  route: PromotedRoute
  /** False once the owner uses the feature, or while it cannot be set up. */
  isRelevant: (rootStore: RootStore) => boolean
}

export const CREATIVES: Creative[] = [
  {
    name: "signature",
    icon: "signature",
    route: { name: "GestureRecorder", params: { kind: "signature" } },
    isRelevant: ({ lock: { gestureStore } }) =>
      !gestureStore.isFull && !gestureStore.gestures.some((gesture) => gesture.isMotionChecked),
  },
  {
    name: "timePin",
    icon: "clockCountdown",
    route: { name: "TimePin" },
    isRelevant: ({ lock }) => lock.timePinSettings.value.config === null,
  },
  {
    name: "wallpaper",
    icon: "image",
    route: { name: "WallpaperPicker" },
    isRelevant({ appearance }) {
      const { wallpaperType, bundledWallpaper } = appearance.appearanceSettings.value
      return wallpaperType === "default" && bundledWallpaper === DEFAULT_APPEARANCE.bundledWallpaper
    },
  },
  {
    name: "gestures",
    icon: "scribbleLoop",
    route: { name: "GestureManager" },
    isRelevant: ({ lock }) => lock.gestureStore.gestures.length === 1,
  },
]
