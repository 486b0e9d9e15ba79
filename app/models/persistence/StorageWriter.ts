import { observable, runInAction } from "mobx"
import pLimit from "p-limit"

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { encodeValue } from "@/services/storage/storedFormat"

/** Writes values in order. A value whose write fails stays pending, and the next flush retries it. */
export class StorageWriter {
  /** `failedFlushCount` counts consecutive flushes that left a value pending. */
  readonly status = observable({ failedFlushCount: 0 })

  private readonly pendingValues = new Map<string, unknown>()
  private readonly runExclusively = pLimit(1)

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly isKeyProtected: (key: string) => boolean
  ) {}

  /** An undefined `value` removes `key`. */
  enqueueWrite(key: string, value: unknown): void {
    this.pendingValues.set(key, value)
    if (this.runExclusively.pendingCount === 0) void this.flushWrites()
  }

  /** Resolves with whether every pending value was written. It never rejects. */
  flushWrites(): Promise<boolean> {
    return this.runExclusively(async () => {
      const writes = [...this.pendingValues].map(([key, value]) => this.writeValue(key, value))
      const results = await Promise.allSettled(writes)
      const isComplete = results.every((result) => result.status === "fulfilled")
      runInAction(() => {
        this.status.failedFlushCount = isComplete ? 0 : this.status.failedFlushCount + 1
      })
      return isComplete
    })
  }

  private async writeValue(key: string, value: unknown): Promise<void> {
    if (this.isKeyProtected(key)) throw new Error(`key "${key}" holds a value that was not read`)
    if (value === undefined) await this.storage.removeItem(key)
    else await this.storage.setItem(key, encodeValue(value))
    if (this.pendingValues.get(key) === value) this.pendingValues.delete(key)
  }
}
