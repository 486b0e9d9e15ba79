import { getEnv, type Instance, types } from "mobx-state-tree"

import { createRecoveryPinRecord, type RecoveryPinRecord } from "@core/recoveryPin/recoveryPin"

import type { Environment } from "../environment"

/** The record is in native preferences, because Kotlin verifies the PIN. */
const RecoveryPinModel = types
  .model("RecoveryPinStore")
  .volatile(() => ({ pinLength: null as number | null }))
  .views((self) => ({
    get isPinSet(): boolean {
      return self.pinLength !== null
    },
  }))
  .actions((self) => ({
    applyRecord(record: RecoveryPinRecord | null): void {
      self.pinLength = record?.pinLength ?? null
    },
  }))
  .actions((self) => {
    const { lock } = getEnv<Environment>(self)
    return {
      async loadRecord(): Promise<void> {
        self.applyRecord(await lock.getRecoveryPin())
      },
      /** Rejects, and keeps the previous PIN, when the record cannot be written. */
      async savePin(pin: string): Promise<void> {
        const record = createRecoveryPinRecord(pin)
        await lock.setRecoveryPin(record)
        self.applyRecord(record)
      },
    }
  })

export type RecoveryPinStore = Instance<typeof RecoveryPinModel>

export function createRecoveryPinStore(environment: Environment): RecoveryPinStore {
  return RecoveryPinModel.create({}, environment)
}
