import { z } from "zod"

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../pin/pin"

export const FIXED_PRESETS = ["normal", "swap", "revHour", "revMinute", "revAll", "h24"] as const
export type FixedPreset = (typeof FIXED_PRESETS)[number]

/** Hour, minute and filler. */
export const TIME_PIN_PARTS = ["H", "M", "F"] as const
export type TimePinPart = (typeof TIME_PIN_PARTS)[number]

/** `parts`, `fillerDigit`, `padding` and `length` apply to the "custom" preset only. */
export const TimePinConfigSchema = z.object({
  preset: z.enum([...FIXED_PRESETS, "custom"]),
  use24h: z.boolean(),
  parts: z.array(z.enum(TIME_PIN_PARTS)).refine((parts) => parts.some((part) => part !== "F")),
  fillerDigit: z.string().regex(/^\d$/),
  padding: z.boolean(),
  length: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
})
export type TimePinConfig = z.infer<typeof TimePinConfigSchema>

export const INITIAL_TIME_PIN_CONFIG: TimePinConfig = {
  preset: "normal",
  use24h: false,
  parts: ["H", "M"],
  fillerDigit: "0",
  padding: true,
  length: 4,
}

const MINUTE_MS = 60_000

/** Returns the PIN for `date` in the device's time zone. */
export function computeTimePin(config: TimePinConfig, date: Date): string {
  const hour = padDigits(getHour(config, date))
  const minute = padDigits(date.getMinutes())
  switch (config.preset) {
    case "normal":
    case "h24":
      return hour + minute
    case "swap":
      return minute + hour
    case "revHour":
      return reverseDigits(hour) + minute
    case "revMinute":
      return hour + reverseDigits(minute)
    case "revAll":
      return reverseDigits(hour + minute)
    case "custom":
      return config.parts.map((part) => computePartDigits(part, config, date)).join("")
  }
}

export function computePartDigits(part: TimePinPart, config: TimePinConfig, date: Date): string {
  if (part === "F") return config.fillerDigit.repeat(config.padding ? 2 : 1)
  const value = part === "H" ? getHour(config, date) : date.getMinutes()
  return config.padding ? padDigits(value) : String(value)
}

/** The previous minute is an instant, so it is correct across midnight and daylight saving. */
export function computeAcceptedPins(config: TimePinConfig, date: Date): string[] {
  const previousMinute = new Date(date.getTime() - MINUTE_MS)
  return [computeTimePin(config, date), computeTimePin(config, previousMinute)]
}

export function is24Hour(config: TimePinConfig): boolean {
  return config.use24h || config.preset === "h24"
}

/** "h24" is "normal" in 24-hour form, so the hour form chooses between those two presets. */
export function applyHourForm(config: TimePinConfig, use24h: boolean): TimePinConfig {
  if (config.preset !== "normal" && config.preset !== "h24") return { ...config, use24h }
  return { ...config, use24h, preset: use24h ? "h24" : "normal" }
}

/** "normal" and "h24" set the hour form. Every other preset keeps it. */
export function applyPreset(config: TimePinConfig, preset: FixedPreset): TimePinConfig {
  const use24h = preset === "h24" || (preset !== "normal" && is24Hour(config))
  return { ...config, preset, use24h }
}

function getHour(config: TimePinConfig, date: Date): number {
  return is24Hour(config) ? date.getHours() : date.getHours() % 12 || 12
}

function padDigits(value: number): string {
  return String(value).padStart(2, "0")
}

function reverseDigits(digits: string): string {
  return digits.split("").reverse().join("")
}
