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
