import type { CollectionKind } from "./storageKeys"
import type { StorageReader } from "./StorageReader"
import type { StorageWriter } from "./StorageWriter"

/** Reads and writes the entries of one collection. Its store keeps them in memory. */
export class StoredCollection<Entry extends { id: string }> {
  constructor(
    private readonly kind: CollectionKind,
    private readonly reader: StorageReader,
    private readonly writer: StorageWriter
  ) {}

  /** Lists every key in storage, so it is slow with a long log. */
  async listIds(): Promise<string[]> {
    const prefix = this.getKey("")
    return (await this.reader.listKeys(prefix)).map((key) => key.slice(prefix.length))
  }

  /** Leaves out absent and unreadable entries. It decodes all of `ids` in one task. */
  async readEntries(ids: string[]): Promise<Entry[]> {
    const results = await this.reader.readValues(ids.map((id) => this.getKey(id)))
    return results.map(({ value }) => value as Entry)
  }

  /** Writes in the background, and retries with later writes. */
  writeEntry(entry: Entry): void {
    this.writer.enqueueWrite(this.getKey(entry.id), entry)
  }

  /** Removes in the background, and retries with later writes. */
  removeEntry(id: string): void {
    this.writer.enqueueWrite(this.getKey(id), undefined)
  }

  /** Resolves once `entry` is stored. Otherwise it rejects, and storage keeps `previousEntry`. */
  saveEntry(entry: Entry, previousEntry: Entry | undefined): Promise<void> {
    const key = this.getKey(entry.id)
    return this.writer.commitChange({ key, value: entry, previousValue: previousEntry })
  }

  /** Resolves once `entry` is removed. Otherwise it rejects, and storage keeps it. */
  deleteEntry(entry: Entry): Promise<void> {
    const key = this.getKey(entry.id)
    return this.writer.commitChange({ key, value: undefined, previousValue: entry })
  }

  private getKey(id: string): string {
    return `${this.kind}/${id}`
  }
}
