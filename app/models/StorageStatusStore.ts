import { getEnv, type Instance, types } from "mobx-state-tree"

import type { Environment } from "./environment"
import type { WriteProtectionReason } from "./persistence/StorageReader"
import type { StoredValue } from "./persistence/StoredValue"

type Dependencies = Environment & { settings: StoredValue<{ acknowledgedKeys: string[] }> }

/** The storage failures that the owner has to be told about. */
const StorageStatusModel = types.model("StorageStatusStore").extend((self) => {
  const { persistence, settings } = getEnv<Dependencies>(self)
  const { reader, writer } = persistence

  return {
    views: {
      get writeFailureCount(): number {
        return writer.failureCount.get()
      },
      /** A protected key cannot be written either, but that has its own message. */
      get hasUnsavedChanges(): boolean {
        return [...writer.failedKeys].some((key) => !reader.protectedKeys.has(key))
      },
      get unacknowledgedKeys(): string[] {
        const { acknowledgedKeys } = settings.value
        return [...reader.quarantinedKeys].filter((key) => !acknowledgedKeys.includes(key))
      },
      getProtectedKeys(reason: WriteProtectionReason): string[] {
        const { protectedKeys } = reader
        return [...protectedKeys.keys()].filter((key) => protectedKeys.get(key) === reason)
      },
    },
    actions: {
      acknowledgeQuarantinedKeys(): void {
        settings.updateValue({ acknowledgedKeys: [...reader.quarantinedKeys] })
      },
      flushWrites(): Promise<boolean> {
        return writer.flushWrites()
      },
    },
  }
})

export type StorageStatusStore = Instance<typeof StorageStatusModel>

export function createStorageStatusStore(dependencies: Dependencies): StorageStatusStore {
  return StorageStatusModel.create({}, dependencies)
}
