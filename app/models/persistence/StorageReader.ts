import { observable, runInAction } from "mobx"
import { nanoid } from "nanoid"

import type { Clock } from "@/services/clock/Clock"
import { filterInSlices } from "@/services/clock/slicedIteration"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { logError, logRejection } from "@/utils/logger"

import { applyKeyMove, findKeyMoves, isDisplacedKey, RENAMED_KEYS } from "./keyMoves"
import { decodeStoredJson, getKeyKind, type KeyKind, QUARANTINE_PREFIX } from "./storageKeys"

export type ReadResult = { value: object; isMigrated: boolean }
export type ProtectionReason = "readFailed" | "newerFormat"

/** Reads, migrates and validates values. It never rejects, waits for a write or discards a value. */
export class StorageReader {
  /** Keys of the copies of values that failed validation. */
  readonly quarantinedKeys = observable.set<string>()
  /** Keys whose values were not read and must not be overwritten, and prefixes not listed. */
  readonly protectedKeys = observable.map<string, ProtectionReason>()

  private keyListing: Promise<string[] | null> | null = null
  private upgradeCheck: Promise<void> | null = null
  /** The JSON of each value that is being moved from an older release's key, by its target key. */
  private readonly movedJson = new Map<string, string | null>()

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock
  ) {}

  /** Resolves with the valid values among `keys`. Absent and unreadable values are left out. */
  async readValues(keys: string[]): Promise<ReadResult[]> {
    this.upgradeCheck ??= this.checkForUpgrade()
    await this.upgradeCheck
    const now = this.clock.getInstant()
    const results: ReadResult[] = []
    for (const [key, storedJson] of Object.entries(await this.readJson(keys))) {
      const json = storedJson ?? this.movedJson.get(key) ?? null
      if (json === null || this.protectedKeys.has(key)) continue
      const result = decodeStoredJson(key, json, now)
      if (result.status === "valid") results.push(result)
      else if (result.status === "newerFormat") this.protectKey(key, "newerFormat")
      else void logRejection(`Quarantining "${key}"`, this.quarantineValue(key, json, result.error))
    }
    return results
  }

  /** Lists the keys with `prefix` that existed at the first call. It is slow with a long log. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.listAllKeys()
    if (keys === null) this.protectKey(prefix, "readFailed")
    return filterInSlices(keys ?? [], (key) => key.startsWith(prefix), this.clock)
  }

  hasUnreadableValues(kind: KeyKind): boolean {
    const keys = [...this.protectedKeys.keys(), ...this.quarantinedKeys]
    return keys.some((key) => getKeyKind(key) === kind)
  }

  /** Only after an older release has run can a value be under another key, and need a listing. */
  private async checkForUpgrade(): Promise<void> {
    const { settings, ...renamedValues } = await this.readJson(["settings", ...RENAMED_KEYS.keys()])
    const result = settings ? decodeStoredJson("settings", settings, this.clock.getInstant()) : null
    const isCurrentFormat = result?.status === "valid" && !result.isMigrated
    const hasRenamedKey = Object.values(renamedValues).some((json) => json !== null)
    if (!isCurrentFormat || hasRenamedKey) await this.listAllKeys()
  }

  /** Resolves with null when the keys cannot be listed. */
  private listAllKeys(): Promise<string[] | null> {
    this.keyListing ??= this.listAndMoveKeys().catch((error) => {
      logError("Listing the stored keys", error)
      return null
    })
    return this.keyListing
  }

  /** Starts the moves from an older release's keys, and lists the stored keys with their targets. */
  private async listAndMoveKeys(): Promise<string[]> {
    const storedKeys = await this.storage.getAllKeys()
    const displacedKeys = await filterInSlices(storedKeys, isDisplacedKey, this.clock)
    const moves = await findKeyMoves(this.storage, displacedKeys, this.clock.getInstant())
    for (const move of moves) {
      this.movedJson.set(move.targetKey, move.json)
      void logRejection(`Moving "${move.sourceKey}"`, applyKeyMove(this.storage, move))
    }
    const movedKeys = new Set(moves.map((move) => move.sourceKey))
    const quarantinedKeys = displacedKeys.filter(
      (key) => key.startsWith(QUARANTINE_PREFIX) && !movedKeys.has(key)
    )
    runInAction(() => quarantinedKeys.forEach((key) => this.quarantinedKeys.add(key)))
    return storedKeys.concat(moves.flatMap((move) => (move.json === null ? [] : move.targetKey)))
  }

  private async readJson(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys)
    } catch (error) {
      logError(`Reading ${keys.length} keys from "${keys[0]}"`, error)
      if (keys.length === 1) {
        this.protectKey(keys[0], "readFailed")
        return {}
      }
      // One unreadable row must not hide the rest of its batch.
      return Object.assign({}, ...(await Promise.all(keys.map((key) => this.readJson([key])))))
    }
  }

  /** `key` stays protected unless its value has been moved. */
  private async quarantineValue(key: string, json: string, cause: Error): Promise<void> {
    logError(`Decoding "${key}"`, cause)
    this.protectKey(key, "readFailed")
    const targetKey = `${QUARANTINE_PREFIX}${key}/${nanoid()}`
    await applyKeyMove(this.storage, { sourceKey: key, targetKey, json })
    runInAction(() => {
      this.protectedKeys.delete(key)
      this.quarantinedKeys.add(targetKey)
    })
  }

  private protectKey(key: string, reason: ProtectionReason): void {
    runInAction(() => this.protectedKeys.set(key, reason))
  }
}
