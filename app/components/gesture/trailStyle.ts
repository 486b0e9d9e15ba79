export const ROUND_STROKE = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const

export const HALO_OPACITY = 0.16
/** How much wider than the trail its halo is, in dp. */
export const HALO_EXTRA_WIDTH = 12
