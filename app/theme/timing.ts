export const durationsMs = {
  gestureResult: 700,
  transition: 160,
  unlock: 240,
  shake: 300,
  flourish: 1400,
} as const
