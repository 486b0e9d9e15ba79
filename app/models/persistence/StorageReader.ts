import { observable, runInAction } from "mobx"
import { nanoid } from "nanoid"

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { decodeValue } from "@/services/storage/storedFormat"

import { QUARANTINE_PREFIX } from "./storageKeys"

/** Reads and validates values. It never rejects, and it never discards an unreadable value. */
export class StorageReader {
  /** Keys of the copies of values that failed validation. */
  readonly quarantinedKeys = observable.set<string>()
  /**
   * Keys that could be neither read nor copied, which are not written until the next start, and
   * prefixes that could not be listed. A new entry has a new id, so it overwrites nothing there.
   */
  readonly protectedKeys = observable.set<string>()

  private storedKeys: Promise<string[]> | null = null

  constructor(private readonly storage: KeyValueStorage) {}

  /** Lists the keys with `prefix` that existed when the app started. */
  async listKeys(prefix: string): Promise<string[]> {
    this.storedKeys ??= this.storage.getAllKeys()
    try {
      return (await this.storedKeys).filter((key) => key.startsWith(prefix))
    } catch {
      this.protectKey(prefix)
      return []
    }
  }

  async loadQuarantinedKeys(): Promise<void> {
    const keys = await this.listKeys(QUARANTINE_PREFIX)
    runInAction(() => keys.forEach((key) => this.quarantinedKeys.add(key)))
  }

  /** Resolves with the valid values by key. Absent and unreadable values are left out. */
  async readValues(
    keys: string[],
    isValid: (value: unknown, key: string) => boolean
  ): Promise<Map<string, unknown>> {
    const values = new Map<string, unknown>()
    for (const [key, json] of Object.entries(await this.readJson(keys))) {
      if (json === null) continue
      const value = decodeValue(json)
      if (isValid(value, key)) values.set(key, value)
      else await this.quarantineValue(key, json)
    }
    return values
  }

  private async readJson(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys)
    } catch {
      if (keys.length === 1) {
        this.protectKey(keys[0])
        return {}
      }
      // One unreadable row must not hide the rest of its batch.
      return Object.assign({}, ...(await Promise.all(keys.map((key) => this.readJson([key])))))
    }
  }

  private async quarantineValue(key: string, json: string): Promise<void> {
    const quarantinedKey = `${QUARANTINE_PREFIX}${key}/${nanoid()}`
    try {
      await this.storage.setItem(quarantinedKey, json)
      await this.storage.removeItem(key)
      runInAction(() => this.quarantinedKeys.add(quarantinedKey))
    } catch {
      this.protectKey(key)
    }
  }

  private protectKey(key: string): void {
    runInAction(() => this.protectedKeys.add(key))
  }
}
