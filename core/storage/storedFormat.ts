import { z } from "zod"

import type { Instant } from "../time/deadline"
import { MIGRATIONS } from "./migrations"

export const FORMAT_VERSION = MIGRATIONS[MIGRATIONS.length - 1].version

const EnvelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() })

/** `kind` selects the migration steps: it is a key, or the part of a key before its "/". */
export type ValueType<T> = { kind: string; schema: z.ZodType<T> }

export type DecodingResult<T> =
  | { status: "valid"; value: T; isMigrated: boolean }
  | { status: "newerFormat" }
  /** `error` names the invalid fields, and contains none of their values. */
  | { status: "invalid"; error: Error }

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value })
}

/** Parses `json`, migrates it to FORMAT_VERSION and validates it. */
export function decodeValue<T>(
  json: string,
  { kind, schema }: ValueType<T>,
  now: Instant
): DecodingResult<T> {
  try {
    const { version, value } = EnvelopeSchema.parse(JSON.parse(json))
    if (version > FORMAT_VERSION) return { status: "newerFormat" }
    const migratedValue = MIGRATIONS.filter((migration) => migration.version > version)
      .flatMap((migration) => migration.steps[kind] ?? [])
      .reduce((previousValue, migrateValue) => migrateValue(previousValue, now), value)
    const isMigrated = version < FORMAT_VERSION
    return { status: "valid", value: schema.parse(migratedValue), isMigrated }
  } catch (error) {
    return { status: "invalid", error: new TypeError(`"${kind}" has ${describeFault(error)}`) }
  }
}

/** The message of a SyntaxError quotes the JSON, which can hold a secret. */
function describeFault(error: unknown): string {
  if (error instanceof SyntaxError) return "malformed JSON"
  if (!(error instanceof z.ZodError)) return `failed to migrate: ${error}`
  return error.issues.map(({ code, path }) => `${code} at "${path.join(".")}"`).join(", ")
}
