import type { Instant } from "../time/deadline"
import { migrateAttempts } from "./format2/attempts"
import { migrateCapture } from "./format2/capture"
import { migrateIntruderEvent } from "./format2/intruderEvent"

type Migration = {
  /** The format that it produces from the previous one. */
  version: number
  /** The new name of each renamed key, by its old name. */
  renamedKeys: Record<string, string>
  /** A step for each kind of key whose shape changed. It throws if `value` is invalid. */
  steps: Partial<Record<string, (value: unknown, now: Instant) => unknown>>
}

/** In ascending order. docs/stored-format.md says when a change needs a migration. */
export const MIGRATIONS: Migration[] = [
  {
    version: 2,
    renamedKeys: { timePassword: "timePin" },
    steps: {
      attempts: migrateAttempts,
      capture: migrateCapture,
      intruderEvent: migrateIntruderEvent,
    },
  },
]
