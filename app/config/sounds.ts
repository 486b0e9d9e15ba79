export const SOUND_EVENTS = ["lock", "unlock", "error"] as const
export type SoundEvent = (typeof SOUND_EVENTS)[number]

/** Names of the files in android/app/src/main/res/raw. The first of each list is the default. */
export const BUNDLED_SOUNDS = {
  lock: ["lock_click", "lock_latch", "lock_thud"],
  unlock: ["unlock_chime", "unlock_sparkle", "unlock_bubble"],
  error: ["error_knock", "error_buzz", "error_drop"],
} as const
