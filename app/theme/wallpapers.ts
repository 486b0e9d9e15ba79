import type { BundledWallpaperName, Gradient } from "@/config/appearance"

/** `sky` runs from top to bottom, and `dunes` from far to near. */
export const BUNDLED_WALLPAPERS: Record<BundledWallpaperName, { sky: string[]; dunes: string[] }> =
  {
    forest: {
      sky: ["#04141F", "#0B3B44", "#2F8A6E"],
      dunes: ["#1B6A5C", "#11504B", "#0A3538", "#051E25"],
    },
    dusk: {
      sky: ["#160F2E", "#4A2560", "#D9776A"],
      dunes: ["#8A4470", "#5C2D5E", "#371D47", "#1B102C"],
    },
    ocean: {
      sky: ["#050F2B", "#12357A", "#58A6D8"],
      dunes: ["#2B68AD", "#1B4A8A", "#102F62", "#08183A"],
    },
    ember: {
      sky: ["#1F0C0A", "#6B2416", "#F0A04B"],
      dunes: ["#B9552B", "#87361F", "#552016", "#2A0F0C"],
    },
    mist: {
      sky: ["#1B2127", "#3D4A55", "#A9B8BF"],
      dunes: ["#73858F", "#55656F", "#37444D", "#1E272D"],
    },
  }

export const GRADIENT_PRESETS = [
  { name: "sunset", gradient: { from: "#3A1C71", to: "#D76D77", angle: 160 } },
  { name: "pine", gradient: { from: "#04141F", to: "#2F8A6E", angle: 160 } },
  { name: "tide", gradient: { from: "#050F2B", to: "#58A6D8", angle: 160 } },
  { name: "amber", gradient: { from: "#6B2416", to: "#F0A04B", angle: 160 } },
  { name: "slate", gradient: { from: "#1B2127", to: "#A9B8BF", angle: 160 } },
  { name: "violet", gradient: { from: "#160F2E", to: "#6D5BD0", angle: 160 } },
] as const satisfies { name: string; gradient: Gradient }[]
