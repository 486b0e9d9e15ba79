import { removeWhitespace } from "../text/text"

const MIN_TEXT_CONTRAST = 4.5

/** Returns `input` as "#RRGGBB", or null. It accepts 3 or 6 digits, any case and an optional #. */
export function parseHexColor(input: string): string | null {
  const digits = removeWhitespace(input).replace(/^#/, "").toUpperCase()
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) return null
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`
}

/** Returns the WCAG contrast ratio of two "#RRGGBB" colours, from 1 to 21. */
export function computeContrast(firstColor: string, secondColor: string): number {
  return computeLuminanceRatio(computeLuminance(firstColor), computeLuminance(secondColor))
}

/** Returns the lowest opacity of black over `backgroundColor` that keeps white text readable. */
export function computeScrimOpacity(backgroundColor: string): number {
  for (let percent = 0; percent < 100; percent++) {
    const luminance = computeLuminance(backgroundColor, 1 - percent / 100)
    if (computeLuminanceRatio(1, luminance) >= MIN_TEXT_CONTRAST) return percent / 100
  }
  return 1
}

function computeLuminanceRatio(first: number, second: number): number {
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05)
}

/** WCAG relative luminance, after multiplying each sRGB channel by `brightness`. */
function computeLuminance(color: string, brightness = 1): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = (parseInt(color.slice(offset, offset + 2), 16) / 255) * brightness
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}
