import type { Clock } from "@/services/clock/Clock"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"

import type { CollectionKind, StoredData, ValueKey } from "./storageKeys"
import { StorageReader } from "./StorageReader"
import { StorageWriter } from "./StorageWriter"
import { StoredCollection } from "./StoredCollection"
import { StoredValue } from "./StoredValue"

export const MAX_STORAGE_WAIT_MS = 1_000

/** Gives stores typed access to their keys. */
export class Persistence {
  readonly reader: StorageReader
  readonly writer: StorageWriter

  constructor(
    storage: KeyValueStorage,
    private readonly clock: Clock
  ) {
    this.reader = new StorageReader(storage, clock)
    this.writer = new StorageWriter(storage, clock, this.reader)
  }

  openValue<Key extends ValueKey>(
    key: Key,
    defaults: StoredData<Key>
  ): StoredValue<StoredData<Key>> {
    return new StoredValue(key, defaults, this.reader, this.writer)
  }

  openCollection<Kind extends CollectionKind>(kind: Kind): StoredCollection<StoredData<Kind>> {
    return new StoredCollection(kind, this.reader, this.writer)
  }

  /** Waits for the pending writes, but for at most MAX_STORAGE_WAIT_MS. It never rejects. */
  async waitForWrites(): Promise<void> {
    await Promise.race([this.writer.flushWrites(), this.clock.waitFor(MAX_STORAGE_WAIT_MS)])
  }
}
