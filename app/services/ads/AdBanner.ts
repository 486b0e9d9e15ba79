import type { ComponentType } from "react"

export type PromotedRoute =
  | { name: "TimePin" | "WallpaperPicker" | "GestureManager"; params?: undefined }
  | { name: "GestureRecorder"; params: { kind: "signature" } }

export type AdBannerProps = {
  /** The index of the Home tab that shows the banner. */
  slotIndex: number
  onOpenScreen: (route: PromotedRoute) => void
}

export type AdBanner = ComponentType<AdBannerProps>
