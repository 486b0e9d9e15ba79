/** Returns a pseudo-random number from 0 to 1 that is the same for the same `seed`. */
export function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1
}
