import { observable, runInAction } from "mobx"

import { encodeValue } from "@core/storage/storedFormat"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"
import type { Clock } from "@/services/clock/Clock"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { logError, logRejection } from "@/utils/logger"

import type { StorageReader } from "./StorageReader"

export const WRITE_TIMEOUT_MS = 3_000

/** An undefined value is an absent key. */
type Change = { key: string; value: unknown; previousValue: unknown }

/**
 * Writes the latest value of each key. Keys are written independently, so that a write that hangs
 * delays no other. A failed write stays pending, and the next flush retries it.
 */
export class StorageWriter {
  /** Keys whose latest write failed or timed out. */
  readonly failedKeys = observable.set<string>()
  /** Increases with every failed write, also of a key that has failed before. */
  readonly failureCount = observable.box(0)

  private readonly latestValues = new Map<string, unknown>()
  private readonly pendingKeys = new Set<string>()
  private readonly activeWrites = new Map<string, Promise<boolean>>()
  private isFlushScheduled = false

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    private readonly reader: StorageReader
  ) {}

  /** Writes in the background. Several values for `key` in one task result in one write. */
  enqueueWrite(key: string, value: unknown): void {
    this.setLatestValue(key, value)
    if (this.isFlushScheduled) return
    this.isFlushScheduled = true
    void Promise.resolve().then(() => {
      this.isFlushScheduled = false
      return this.flushWrites()
    })
  }

  /**
   * Resolves once `value` is stored. Otherwise it restores `previousValue` and rejects. Commits of
   * different values to one key must not overlap, because each repeats until it is the last write.
   */
  async commitChange({ key, value, previousValue }: Change): Promise<void> {
    if (await this.commitValue(key, value)) return

    if (this.latestValues.get(key) === value) this.enqueueWrite(key, previousValue)
    throw new Error(`key "${key}" was not written`)
  }

  /** Resolves with whether every pending value was written. It never rejects. */
  async flushWrites(): Promise<boolean> {
    const keys = new Set([...this.pendingKeys, ...this.activeWrites.keys()])
    const results = await Promise.all(Array.from(keys, (key) => this.flushKey(key)))
    return results.every(Boolean)
  }

  /** Resolves with whether the latest value of `key` is stored. It never rejects. */
  flushKey(key: string): Promise<boolean> {
    const activeWrite = this.activeWrites.get(key)
    if (activeWrite) return activeWrite
    if (!this.pendingKeys.has(key)) return Promise.resolve(!this.failedKeys.has(key))
    const write = this.writeLatestValue(key)
    this.activeWrites.set(key, write)
    return write
  }

  /** A background write that started meanwhile lacks the change, so `value` is written again. */
  private async commitValue(key: string, value: unknown): Promise<boolean> {
    do {
      this.setLatestValue(key, value)
      if (!(await this.flushKey(key))) return false
    } while (this.latestValues.get(key) !== value)
    return true
  }

  private setLatestValue(key: string, value: unknown): void {
    this.latestValues.set(key, value)
    this.pendingKeys.add(key)
  }

  /** Repeats for as long as a new value for `key` arrives during the write. */
  private async writeLatestValue(key: string): Promise<boolean> {
    let isWritten = false
    while (this.pendingKeys.delete(key)) {
      isWritten = await this.writeWithinTimeout(key)
      this.recordResult(key, isWritten)
    }
    // A retry of a protected key would fail, and be reported, with every write of another key.
    if (!isWritten && !this.reader.protectedKeys.has(key)) this.pendingKeys.add(key)
    this.activeWrites.delete(key)
    return isWritten
  }

  private async writeWithinTimeout(key: string): Promise<boolean> {
    const write = this.writeValue(key, this.latestValues.get(key))
    try {
      await applyTimeout(write, WRITE_TIMEOUT_MS, this.clock)
      return true
    } catch (error) {
      logError(`Writing "${key}"`, error)
      if (error instanceof TimeoutError) {
        // If the write completes late, it may overwrite a newer value.
        const rewrite = write.then(() => this.enqueueWrite(key, this.latestValues.get(key)))
        void logRejection(`Writing "${key}" after its timeout`, rewrite)
      }
      return false
    }
  }

  private async writeValue(key: string, value: unknown): Promise<void> {
    await this.reader.finishMoves(key)
    if (this.reader.protectedKeys.has(key)) {
      throw new Error(`key "${key}" holds a value that was not read`)
    }
    if (value === undefined) await this.storage.removeItem(key)
    else await this.storage.setItem(key, encodeValue(value))
  }

  private recordResult(key: string, isWritten: boolean): void {
    runInAction(() => {
      if (isWritten) {
        this.failedKeys.delete(key)
      } else {
        this.failedKeys.add(key)
        this.failureCount.set(this.failureCount.get() + 1)
      }
    })
  }
}
