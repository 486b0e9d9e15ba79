import type { StoredData } from "../persistence/storageKeys"

export type IntruderSettings = StoredData<"intruderSettings">

export const DEFAULT_INTRUDER_SETTINGS: IntruderSettings = {
  enabled: true,
  threshold: 3,
  emailEnabled: false,
  email: "",
  lastSendResult: null,
  notifyOnUnlock: true,
  locationEnabled: false,
}

/** Applies when the stored settings are unreadable, because they may have had capture turned off. */
export const FALLBACK_INTRUDER_SETTINGS: Partial<IntruderSettings> = { enabled: false }
