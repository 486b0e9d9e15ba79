import { getRoot, types } from "mobx-state-tree"

import { getEnvironment } from "./helpers/environment"
import type { SettingsStore } from "./SettingsStore"

/** The storage failures that the owner has to be told about. */
export const StorageStatusStoreModel = types.model("StorageStatusStore").extend((self) => {
  const { settingsStore } = getRoot<{ settingsStore: SettingsStore }>(self)
  const { reader, writer } = getEnvironment(self).persistence

  return {
    views: {
      get failedFlushCount(): number {
        return writer.status.failedFlushCount
      },
      get protectedKeys(): string[] {
        return [...reader.protectedKeys]
      },
      get unacknowledgedKeys(): string[] {
        const { acknowledgedKeys } = settingsStore
        return [...reader.quarantinedKeys].filter((key) => !acknowledgedKeys.includes(key))
      },
    },
    actions: {
      acknowledgeQuarantinedKeys(): void {
        settingsStore.setAcknowledgedKeys([...reader.quarantinedKeys])
      },
      flushWrites(): Promise<boolean> {
        return writer.flushWrites()
      },
    },
  }
})
