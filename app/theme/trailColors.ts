export const TRAIL_COLORS = [
  { name: "mint", color: "#8CF5B0" },
  { name: "sky", color: "#7CC7FF" },
  { name: "lilac", color: "#C9A7FF" },
  { name: "pink", color: "#FF9EC7" },
  { name: "gold", color: "#FFD479" },
  { name: "white", color: "#FFFFFF" },
] as const

/** The fill of the swatch that opens the colour picker. */
export const CUSTOM_COLOR_GRADIENT = {
  colors: ["#FF6B6B", "#FFD479", "#6BE39A", "#5AB4FF", "#B583FF"],
  locations: [0.15, 0.35, 0.5, 0.65, 0.85],
  angle: 135,
}
