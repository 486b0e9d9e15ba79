import { type Instance, types } from "mobx-state-tree"

import {
  createRecoveryPinRecord,
  isRecoveryPinAccepted,
  type RecoveryPinRecord,
} from "@core/recoveryPin/recoveryPin"

import { getEnvironment } from "./helpers/environment"

/** Mirrors the record in native preferences, where the overlay's keypad also reads it. */
export const RecoveryPinStoreModel = types
  .model("RecoveryPinStore")
  .volatile(() => ({ record: null as RecoveryPinRecord | null }))
  .views((self) => ({
    get isPinSet(): boolean {
      return self.record !== null
    },
    isPinAccepted(pin: string): boolean {
      return self.record !== null && isRecoveryPinAccepted(self.record, pin)
    },
  }))
  .actions((self) => ({
    setRecord(record: RecoveryPinRecord | null): void {
      self.record = record
    },
  }))
  .actions((self) => {
    const { lock } = getEnvironment(self)
    return {
      async loadRecord(): Promise<void> {
        self.setRecord(await lock.getRecoveryPin())
      },
      /** Rejects, and keeps the previous PIN, when the record cannot be written. */
      async savePin(pin: string): Promise<void> {
        const record = createRecoveryPinRecord(pin)
        await lock.setRecoveryPin(record)
        self.setRecord(record)
      },
    }
  })

export type RecoveryPinStore = Instance<typeof RecoveryPinStoreModel>
