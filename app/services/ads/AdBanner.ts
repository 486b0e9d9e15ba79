import type { ComponentType } from "react"

export type PromotedScreen = "TimePin" | "WallpaperPicker" | "GestureManager"

export type AdBannerProps = {
  /** The index of the Home tab that shows the banner. */
  slotIndex: number
  onOpenScreen: (screen: PromotedScreen) => void
}

export type AdBanner = ComponentType<AdBannerProps>
