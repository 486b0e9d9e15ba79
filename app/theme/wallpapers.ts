import type { Gradient } from "@core/wallpaper/gradient"

export const GRADIENT_PRESETS = [
  { name: "sunset", gradient: { from: "#3A1C71", to: "#D76D77", angle: 160 } },
  { name: "pine", gradient: { from: "#04141F", to: "#2F8A6E", angle: 160 } },
  { name: "tide", gradient: { from: "#050F2B", to: "#58A6D8", angle: 160 } },
  { name: "amber", gradient: { from: "#6B2416", to: "#F0A04B", angle: 160 } },
  { name: "slate", gradient: { from: "#1B2127", to: "#A9B8BF", angle: 160 } },
  { name: "violet", gradient: { from: "#160F2E", to: "#6D5BD0", angle: 160 } },
  { name: "blossom", gradient: { from: "#FBC2EB", to: "#A6C1EE", angle: 160 } },
  { name: "peach", gradient: { from: "#FFECD2", to: "#FCB69F", angle: 160 } },
  { name: "meadow", gradient: { from: "#F4F9D8", to: "#A8E6CF", angle: 160 } },
  { name: "frost", gradient: { from: "#E8F6FF", to: "#A1C4FD", angle: 160 } },
] as const satisfies { name: string; gradient: Gradient }[]
