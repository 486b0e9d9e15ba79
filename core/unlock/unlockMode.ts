export const UNLOCK_MODES = ["gesture", "timePin", "both"] as const
export type UnlockMode = (typeof UNLOCK_MODES)[number]
export type UnlockMethod = Exclude<UnlockMode, "both">

/** Returns the methods of `mode`. Any one of them unlocks. */
export function getUnlockMethods(mode: UnlockMode): UnlockMethod[] {
  return mode === "both" ? ["gesture", "timePin"] : [mode]
}
