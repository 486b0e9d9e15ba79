import type { TextStyle } from "react-native"

/** Android selects a bundled font by file name, so each weight is a family and none sets fontWeight. */
export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
}

/** By clock style. Fraunces has no tabular figures, so its seconds would shift the time. */
export const clockFonts = {
  classic: { digits: fonts.semiBold, seconds: fonts.semiBold },
  light: { digits: fonts.regular, seconds: fonts.regular },
  stacked: { digits: fonts.bold, seconds: fonts.bold },
  serif: { digits: "Fraunces-SemiBold", seconds: fonts.semiBold },
}

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  header: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>

/** Caps on the system font scale, for text in a layout that can neither grow nor scroll. */
export const maxFontScales = { small: 1.25, medium: 1.4 } as const

/** A heading grows less than other text, as on Android 14, but stays above body text at 200%. */
export const maxHeadingScales: Partial<Record<keyof typeof typography, number>> = {
  display: 1.25,
  title: 1.3,
  headline: 1.4,
  header: 1.8,
}
