import { type Instance, types } from "mobx-state-tree"

import { MAX_CAPTURE_THRESHOLD, MIN_CAPTURE_THRESHOLD } from "@core/intruder/intruderEvent"
import { normalizeAddress } from "@core/mail/address"

import { createIntegerRange } from "./helpers/propertyTypes"

export const IntruderSettingsStoreModel = types
  .model("IntruderSettingsStore", {
    enabled: true,
    threshold: types.optional(createIntegerRange(MIN_CAPTURE_THRESHOLD, MAX_CAPTURE_THRESHOLD), 3),
    emailEnabled: false,
    email: "",
    notifyOnUnlock: true,
  })
  .actions((self) => ({
    setEnabled(enabled: boolean): void {
      self.enabled = enabled
    },
    setThreshold(threshold: number): void {
      self.threshold = threshold
    },
    setEmailEnabled(emailEnabled: boolean): void {
      self.emailEnabled = emailEnabled
    },
    setEmail(address: string): void {
      self.email = normalizeAddress(address)
    },
    setNotifyOnUnlock(notifyOnUnlock: boolean): void {
      self.notifyOnUnlock = notifyOnUnlock
    },
  }))

export type IntruderSettingsStore = Instance<typeof IntruderSettingsStoreModel>
