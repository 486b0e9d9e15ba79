import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../pin/pin"
import { computeTimePin, type TimePinConfig } from "./timePin"

type PinMeasurement = { date: Date; digitCount: number }

export type CustomConfigError =
  { kind: "noTimePart" } | ({ kind: "tooShort" | "tooLong" | "lengthMismatch" } & PinMeasurement)

/** Returns the reason why the builder cannot save `config`, as previewed at `previewDate`. */
export function findCustomConfigError(
  config: TimePinConfig,
  previewDate: Date
): CustomConfigError | null {
  if (config.parts.every((part) => part === "F")) return { kind: "noTimePart" }

  const { shortest, longest } = measurePinRange(config)
  const preview = measurePin(config, previewDate)

  if (shortest.digitCount < MIN_PIN_LENGTH) return { kind: "tooShort", ...shortest }
  if (longest.digitCount > MAX_PIN_LENGTH) return { kind: "tooLong", ...longest }
  if (preview.digitCount !== config.length) return { kind: "lengthMismatch", ...preview }
  return null
}

/** In either hour form, no PIN is shorter than that of 1:05 or longer than that of 10:10. */
export function measurePinRange(
  config: TimePinConfig
): Record<"shortest" | "longest", PinMeasurement> {
  return {
    shortest: measurePin(config, new Date(2001, 0, 1, 1, 5)),
    longest: measurePin(config, new Date(2001, 0, 1, 10, 10)),
  }
}

function measurePin(config: TimePinConfig, date: Date): PinMeasurement {
  return { date, digitCount: computeTimePin(config, date).length }
}
