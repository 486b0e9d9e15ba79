import { observable, runInAction } from "mobx"
import { nanoid } from "nanoid"

import type { Clock } from "@/services/clock/Clock"
import { filterInSlices } from "@/services/clock/slicedIteration"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { logError, logRejection } from "@/utils/logger"

import { applyKeyMove, KeyMover, UPGRADE_MARKER_KEY } from "./KeyMover"
import {
  decodeStoredJson,
  getCurrentKey,
  getKeyKind,
  type KeyKind,
  QUARANTINE_PREFIX,
  RENAMED_KEYS,
} from "./storageKeys"

export type ReadResult = { value: object; isMigrated: boolean }
export type WriteProtectionReason = "readFailed" | "newerFormat"

/** Reads, migrates and validates values. No read rejects, waits for a write or discards a value. */
export class StorageReader {
  /** Keys of the copies of values that failed validation. */
  readonly quarantinedKeys = observable.set<string>()
  /** Keys whose values were not read and must not be overwritten, and prefixes not listed. */
  readonly protectedKeys = observable.map<string, WriteProtectionReason>()

  private keyListing: Promise<string[] | null> | null = null
  private upgradeCheck: Promise<void> | null = null
  private readonly keyMover: KeyMover
  /** Each move to quarantine, by its source key. None rejects. */
  private readonly quarantineMoves = new Map<string, Promise<void>>()

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock
  ) {
    this.keyMover = new KeyMover(storage)
  }

  /** Resolves with the valid values among `keys`. Absent and unreadable values are left out. */
  async readValues(keys: string[]): Promise<ReadResult[]> {
    this.upgradeCheck ??= this.checkForUpgrade()
    await this.upgradeCheck
    const now = this.clock.getInstant()
    const results: ReadResult[] = []
    // A move can finish during the read, whose result may then predate it.
    const pendingJson = new Map(keys.map((key) => [key, this.keyMover.findPendingJson(key)]))
    for (const [key, storedJson] of Object.entries(await this.readJson(keys))) {
      const json = pendingJson.get(key) ?? storedJson
      if (json === null || this.protectedKeys.has(key)) continue
      const result = decodeStoredJson(key, json, now)
      if (result.status === "valid") results.push(result)
      else if (result.status === "newerFormat") this.protectKey(key, "newerFormat")
      else this.quarantineValue(key, json, result.error)
    }
    return results
  }

  /** Lists the keys with `prefix` that existed at the first call. It is slow with a long log. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.listAllKeys()
    if (keys === null) this.protectKey(prefix, "readFailed")
    return filterInSlices(keys ?? [], (key) => key.startsWith(prefix), this.clock)
  }

  /** Whether a read of `key` in this process failed, or found an invalid value or a newer format. */
  hasReadFailed(key: string): boolean {
    return this.protectedKeys.has(key) || this.quarantineMoves.has(key)
  }

  /** Lists every key, so it is slow with a long log. */
  async hasUnreadableValues(kind: KeyKind): Promise<boolean> {
    if ((await this.listAllKeys()) === null) return true
    const keys = [...this.protectedKeys.keys(), ...this.quarantinedKeys]
    return keys.some((key) => getKeyKind(key) === kind)
  }

  /** Resolves once no move from or to `key` could undo a write. It rejects if one fails again. */
  async finishMoves(key: string): Promise<void> {
    await this.quarantineMoves.get(key)
    await this.keyMover.finishMove(key)
  }

  /** Only after an older release has run can a value be under another key, and need a listing. */
  private async checkForUpgrade(): Promise<void> {
    const values = await this.readJson([UPGRADE_MARKER_KEY, ...RENAMED_KEYS.keys()])
    // No write precedes the move to its key, so a value under an old name is always the later one.
    const moves = Array.from(RENAMED_KEYS, ([sourceKey, targetKey]) => ({
      sourceKey,
      targetKey,
      json: values[sourceKey] ?? null,
    }))
    this.keyMover.startMoves(moves.filter(({ json }) => json !== null))

    const json = values[UPGRADE_MARKER_KEY]
    const result = json ? decodeStoredJson(UPGRADE_MARKER_KEY, json, this.clock.getInstant()) : null
    if (result?.status !== "valid" || result.isMigrated) await this.listAllKeys()
  }

  /** Resolves with null when the keys cannot be listed. */
  private listAllKeys(): Promise<string[] | null> {
    this.keyListing ??= this.listAndRestoreKeys().catch((error) => {
      logError("Listing the stored keys", error)
      return null
    })
    return this.keyListing
  }

  /** Starts to restore the valid values in quarantine. The result includes their original keys. */
  private async listAndRestoreKeys(): Promise<string[]> {
    const storedKeys = await this.storage.getAllKeys()
    const isQuarantined = (key: string): boolean => key.startsWith(QUARANTINE_PREFIX)
    const quarantinedKeys = await filterInSlices(storedKeys, isQuarantined, this.clock)
    const moves = await this.keyMover.findRestoringMoves(quarantinedKeys, this.clock.getInstant())
    this.keyMover.startMoves(moves)
    runInAction(() => {
      for (const key of quarantinedKeys) this.quarantinedKeys.add(key)
      for (const { sourceKey } of moves) this.quarantinedKeys.delete(sourceKey)
    })
    return storedKeys.concat(moves.flatMap((move) => (move.json === null ? [] : move.targetKey)))
  }

  private async readJson(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys)
    } catch (error) {
      logError(`Reading ${keys.length} keys from "${keys[0]}"`, error)
      if (keys.length === 1) {
        this.protectKey(getCurrentKey(keys[0]), "readFailed")
        return {}
      }
      // One unreadable row must not hide the rest of its batch.
      return Object.assign({}, ...(await Promise.all(keys.map((key) => this.readJson([key])))))
    }
  }

  /** `key` stays protected unless its value has been moved. */
  private quarantineValue(key: string, json: string, cause: Error): void {
    logError(`Decoding "${key}"`, cause)
    this.protectKey(key, "readFailed")
    const move = logRejection(`Quarantining "${key}"`, this.moveToQuarantine(key, json))
    this.quarantineMoves.set(key, move)
  }

  private async moveToQuarantine(key: string, json: string): Promise<void> {
    await this.keyMover.finishMove(key)
    const targetKey = `${QUARANTINE_PREFIX}${key}/${nanoid()}`
    await applyKeyMove(this.storage, { sourceKey: key, targetKey, json })
    runInAction(() => {
      this.protectedKeys.delete(key)
      this.quarantinedKeys.add(targetKey)
    })
  }

  private protectKey(key: string, reason: WriteProtectionReason): void {
    runInAction(() => this.protectedKeys.set(key, reason))
  }
}
