import type { Instant } from "@core/time/deadline"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"
import { logRejection } from "@/utils/logger"

import { decodeStoredJson, getOriginalKey } from "./storageKeys"

/** A start that finds this key in the current format assumes that no value is left to restore. */
export const UPGRADE_MARKER_KEY = "settings"

/** `json` is null when targetKey already has its value, and only sourceKey remains to be removed. */
type KeyMove = { sourceKey: string; targetKey: string; json: string | null }

/** Moves the values that an older release has left under an old name or in quarantine. */
export class KeyMover {
  /** The moves that have not succeeded yet, by target key. */
  private readonly pendingMoves = new Map<string, KeyMove>()
  private readonly activeMoves = new Map<string, Promise<void>>()

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the JSON that a pending move is going to store under `key`. */
  findPendingJson(key: string): string | null {
    return this.pendingMoves.get(key)?.json ?? null
  }

  startMoves(moves: KeyMove[]): void {
    for (const move of moves) this.pendingMoves.set(move.targetKey, move)
    for (const { sourceKey, targetKey } of moves) {
      void logRejection(`Moving "${sourceKey}"`, this.finishMove(targetKey))
    }
  }

  /** Resolves once no move to `key` is pending. It retries one that has failed. */
  async finishMove(key: string): Promise<void> {
    if (key === UPGRADE_MARKER_KEY) {
      const otherKeys = [...this.pendingMoves.keys()].filter((otherKey) => otherKey !== key)
      await Promise.all(otherKeys.map((otherKey) => this.finishMove(otherKey)))
    }
    const move = this.pendingMoves.get(key)
    if (move && !this.activeMoves.has(key)) this.activeMoves.set(key, this.runMove(move))
    await this.activeMoves.get(key)
  }

  /**
   * Finds the valid values among `quarantinedKeys`, where release 1.0.0 puts those of a newer
   * format. A value that has been saved under the original key since then takes precedence.
   */
  async findRestoringMoves(quarantinedKeys: string[], now: Instant): Promise<KeyMove[]> {
    const moves = new Map<string, KeyMove>()
    for (const sourceKey of quarantinedKeys) {
      const targetKey = getOriginalKey(sourceKey)
      if (moves.has(targetKey) || this.pendingMoves.has(targetKey)) continue
      const values = await this.storage.getMany([sourceKey, targetKey])
      const { [sourceKey]: json, [targetKey]: targetJson } = values
      // The original of an invalid copy may still exist, but its removal can be in progress.
      if (json === null || decodeStoredJson(targetKey, json, now).status !== "valid") continue
      if (targetJson === null) moves.set(targetKey, { sourceKey, targetKey, json })
      else if (targetJson === json) moves.set(targetKey, { sourceKey, targetKey, json: null })
    }
    return [...moves.values()]
  }

  private async runMove(move: KeyMove): Promise<void> {
    try {
      await applyKeyMove(this.storage, move)
      this.pendingMoves.delete(move.targetKey)
    } finally {
      this.activeMoves.delete(move.targetKey)
    }
  }
}

/** Writes before it removes, so that a process killed in between loses nothing. */
export async function applyKeyMove(
  storage: KeyValueStorage,
  { sourceKey, targetKey, json }: KeyMove
): Promise<void> {
  if (json !== null) await storage.setItem(targetKey, json)
  await storage.removeItem(sourceKey)
}
