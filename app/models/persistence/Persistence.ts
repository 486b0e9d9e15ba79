import {
  applySnapshot,
  getSnapshot,
  getType,
  type IAnyStateTreeNode,
  onSnapshot,
} from "mobx-state-tree"

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"

import type { CollectionName, StoreKey } from "./storageKeys"
import { StorageReader } from "./StorageReader"
import { StorageWriter } from "./StorageWriter"

type Entry = { id: string }

export type Collection<T extends Entry> = {
  name: CollectionName
  isEntry: (value: unknown) => value is T
}

/** Entries are read in batches, so that touches are handled while a long collection loads. */
const READ_BATCH_SIZE = 50

/** Maps stores and collection entries to storage keys. */
export class Persistence {
  readonly reader: StorageReader
  readonly writer: StorageWriter

  constructor(storage: KeyValueStorage) {
    this.reader = new StorageReader(storage)
    this.writer = new StorageWriter(storage, (key) => this.reader.protectedKeys.has(key))
  }

  /** Restores `store` from `key`, and from then on writes each of its snapshots there. */
  async bindStore(key: StoreKey, store: IAnyStateTreeNode): Promise<void> {
    const values = await this.reader.readValues([key], (value) => isCompleteSnapshot(store, value))
    if (values.has(key)) applySnapshot(store, values.get(key))
    onSnapshot(store, (snapshot) => this.writer.enqueueWrite(key, snapshot))
  }

  async readEntry<T extends Entry>(collection: Collection<T>, id: string): Promise<T | undefined> {
    const [entry] = await this.readEntriesByKey(collection, [getEntryKey(collection.name, id)])
    return entry
  }

  async readEntries<T extends Entry>(collection: Collection<T>): Promise<T[]> {
    return this.readEntriesByKey(collection, await this.reader.listKeys(`${collection.name}/`))
  }

  private async readEntriesByKey<T extends Entry>(
    collection: Collection<T>,
    keys: string[]
  ): Promise<T[]> {
    const entries: T[] = []
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const values = await this.reader.readValues(
        keys.slice(start, start + READ_BATCH_SIZE),
        (value, key) => collection.isEntry(value) && key === getEntryKey(collection.name, value.id)
      )
      entries.push(...(values.values() as Iterable<T>))
    }
    return entries
  }

  writeEntry<T extends Entry>(collection: Collection<T>, entry: T): void {
    this.writer.enqueueWrite(getEntryKey(collection.name, entry.id), entry)
  }

  removeEntry<T extends Entry>(collection: Collection<T>, id: string): void {
    this.writer.enqueueWrite(getEntryKey(collection.name, id), undefined)
  }
}

function getEntryKey(collectionName: CollectionName, id: string): string {
  return `${collectionName}/${id}`
}

/** A model's defaults would hide a missing property, so every property has to be present. */
function isCompleteSnapshot(store: IAnyStateTreeNode, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false
  const propertyNames = Object.keys(getSnapshot<object>(store))
  return propertyNames.every((name) => name in value) && getType(store).is(value)
}
