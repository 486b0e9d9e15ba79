import { z } from "zod"

import { removeWhitespace } from "../text/text"

/** sRGB channels from 0 to 255. */
export type Rgb = [red: number, green: number, blue: number]

export const LUMINANCE_WEIGHTS = { red: 0.2126, green: 0.7152, blue: 0.0722 }

export const HexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/)

/** Returns `input` as "#RRGGBB", or null. It accepts 3 or 6 digits, any case and an optional #. */
export function parseHexColor(input: string): string | null {
  const digits = removeWhitespace(input).replace(/^#/, "").toUpperCase()
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) return null
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`
}

export function convertHexToRgb(color: string): Rgb {
  const value = parseInt(color.slice(1), 16)
  return [value >> 16, (value >> 8) & 255, value & 255]
}

/** Returns the WCAG contrast ratio of two "#RRGGBB" colours, from 1 to 21. */
export function computeContrast(firstColor: string, secondColor: string): number {
  return computeLuminanceRatio(
    computeLuminance(convertHexToRgb(firstColor)),
    computeLuminance(convertHexToRgb(secondColor))
  )
}

export function computeLuminanceRatio(first: number, second: number): number {
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05)
}

/** Returns the WCAG relative luminance, from 0 to 1. */
export function computeLuminance([red, green, blue]: Rgb): number {
  return (
    LUMINANCE_WEIGHTS.red * decodeGamma(red) +
    LUMINANCE_WEIGHTS.green * decodeGamma(green) +
    LUMINANCE_WEIGHTS.blue * decodeGamma(blue)
  )
}

/** Converts an sRGB channel (0 to 255) to linear light (0 to 1). */
export function decodeGamma(channel: number): number {
  const value = channel / 255
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
}

/** The inverse of decodeGamma. */
export function encodeGamma(linear: number): number {
  return 255 * (linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055)
}
