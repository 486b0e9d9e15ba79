import { MIGRATIONS } from "@core/storage/migrations"
import type { Instant } from "@core/time/deadline"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"

import { decodeStoredJson, QUARANTINE_PREFIX } from "./storageKeys"

/** The current name of each renamed key, by its old name. */
export const RENAMED_KEYS = new Map(
  MIGRATIONS.flatMap((migration) => Object.entries(migration.renamedKeys))
)

/** `json` is null when targetKey already has its value, and only sourceKey remains to be removed. */
export type KeyMove = { sourceKey: string; targetKey: string; json: string | null }

/** Whether `key` is an old name or in quarantine, so that its value may need a move. */
export function isDisplacedKey(key: string): boolean {
  return RENAMED_KEYS.has(key) || key.startsWith(QUARANTINE_PREFIX)
}

/**
 * Finds the values that an older release has left under another key: renamed keys, and valid values
 * in quarantine, where release 1.0.0 puts everything of a newer format.
 */
export async function findKeyMoves(
  storage: KeyValueStorage,
  storedKeys: string[],
  now: Instant
): Promise<KeyMove[]> {
  // Renamed keys come first, because a value in use takes precedence over a quarantined one.
  const sourceKeys = [
    ...[...RENAMED_KEYS.keys()].filter((key) => storedKeys.includes(key)),
    ...storedKeys.filter((key) => key.startsWith(QUARANTINE_PREFIX)),
  ]
  const moves: KeyMove[] = []
  for (const sourceKey of sourceKeys) {
    const targetKey = RENAMED_KEYS.get(sourceKey) ?? getOriginalKey(sourceKey)
    const values = await storage.getMany([sourceKey, targetKey])
    const { [sourceKey]: json, [targetKey]: targetJson } = values
    if (json === null || moves.some((move) => move.targetKey === targetKey)) continue
    const isRenamed = RENAMED_KEYS.has(sourceKey)
    // The original of an invalid copy may still exist, but its removal can be in progress.
    if (!isRenamed && decodeStoredJson(targetKey, json, now).status !== "valid") continue
    if (targetJson === null) moves.push({ sourceKey, targetKey, json })
    else if (isRenamed || targetJson === json) moves.push({ sourceKey, targetKey, json: null })
  }
  return moves
}

/** Writes before it removes, so that a process killed in between loses nothing. */
export async function applyKeyMove(
  storage: KeyValueStorage,
  { sourceKey, targetKey, json }: KeyMove
): Promise<void> {
  if (json !== null) await storage.setItem(targetKey, json)
  await storage.removeItem(sourceKey)
}

function getOriginalKey(quarantinedKey: string): string {
  return quarantinedKey.slice(QUARANTINE_PREFIX.length, quarantinedKey.lastIndexOf("/"))
}
