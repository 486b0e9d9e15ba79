import type { z } from "zod"

import { MIGRATIONS } from "@core/storage/migrations"
import { decodeValue, type DecodingResult } from "@core/storage/storedFormat"
import type { Instant } from "@core/time/deadline"

import { APPEARANCE_SCHEMAS } from "./schemas/appearanceSchemas"
import { INTRUDER_SCHEMAS } from "./schemas/intruderSchemas"
import { LOCK_SCHEMAS } from "./schemas/lockSchemas"
import { WIDGET_SCHEMAS } from "./schemas/widgetSchemas"

/** The schema of each kind of key, in the current format. */
const SCHEMAS = {
  ...LOCK_SCHEMAS,
  ...INTRUDER_SCHEMAS,
  ...APPEARANCE_SCHEMAS,
  ...WIDGET_SCHEMAS,
}

export type KeyKind = keyof typeof SCHEMAS
export type StoredData<Kind extends KeyKind> = z.infer<(typeof SCHEMAS)[Kind]>

/** Each entry of a collection has its own key, "<kind>/<id>". Every other kind is one key. */
export type CollectionKind = "gesture" | "intruderEvent" | "wrongDrawings"
export type ValueKey = Exclude<KeyKind, CollectionKind>

/** An invalid value moves to "quarantine/<key>/<random id>". */
export const QUARANTINE_PREFIX = "quarantine/"

/** The current name of each renamed key, by its old name. */
export const RENAMED_KEYS = new Map(
  MIGRATIONS.flatMap((migration) => Object.entries(migration.renamedKeys))
)

export function getCurrentKey(key: string): string {
  return RENAMED_KEYS.get(key) ?? key
}

export function getOriginalKey(quarantinedKey: string): string {
  const idStart = quarantinedKey.lastIndexOf("/")
  return getCurrentKey(quarantinedKey.slice(QUARANTINE_PREFIX.length, idStart))
}

/** Returns the kind of `key`, quarantined or not. A key of a newer release may have none. */
export function getKeyKind(key: string): KeyKind | undefined {
  const [firstSegment] = key.replace(QUARANTINE_PREFIX, "").split("/")
  const kind = getCurrentKey(firstSegment)
  return kind in SCHEMAS ? (kind as KeyKind) : undefined
}

/** Decodes `json` with the schema of `key`. An entry also has to have the id in its key. */
export function decodeStoredJson(key: string, json: string, now: Instant): DecodingResult<object> {
  const kind = getKeyKind(key)
  if (kind === undefined) return { status: "newerFormat" }
  const result = decodeValue<object>(json, { kind, schema: SCHEMAS[kind] }, now)
  if (result.status === "valid" && "id" in result.value && key !== `${kind}/${result.value.id}`) {
    return { status: "invalid", error: new TypeError(`key "${key}" holds another id`) }
  }
  return result
}
