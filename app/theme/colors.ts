const palette = {
  white: "#FFFFFF",
  gray50: "#F5F5F5",
  gray100: "#F0F0F0",
  gray150: "#EBEBEB",
  gray200: "#D9D9D9",
  gray400: "#B0B0B0",
  gray500: "#8C8C8C",
  gray600: "#696969",
  gray700: "#454545",
  gray750: "#383838",
  gray800: "#262626",
  gray900: "#141414",
  green50: "#E6F2E8",
  green200: "#8CF5B0",
  green300: "#7AD388",
  green600: "#268334",
  green700: "#1F7029",
  green900: "#1D3021",
  amber50: "#FFF3DC",
  amber200: "#F8CF8D",
  amber700: "#8F4300",
  amber900: "#442A11",
  red50: "#FDEBE5",
  red200: "#FF9C94",
  red700: "#B02F03",
  red900: "#3D1A14",
  teal950: "#04141F",
}

export const lightColors = {
  background: palette.gray50,
  card: palette.white,
  text: palette.gray800,
  textSecondary: palette.gray600,
  divider: palette.gray100,
  /** The outline of a control: 3:1 against `card` and `background`. */
  outline: palette.gray500,
  track: palette.gray200,
  controlBackground: palette.gray150,
  /** The edge of a control on a wallpaper that can have the colour of its fill. */
  controlBorder: "transparent",
  controlSelected: palette.white,
  pressed: "rgba(0, 0, 0, 0.06)",
  backdrop: "rgba(0, 0, 0, 0.45)",
  onFill: palette.white,
  onLightFill: palette.gray800,
  primaryFill: palette.green600,
  primary: palette.green700,
  primaryTint: palette.green50,
  warning: palette.amber700,
  warningTint: palette.amber50,
  errorFill: palette.red700,
  error: palette.red700,
  errorTint: palette.red50,
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

/** A colour that has a matching "Tint" background. */
export type Tone = "primary" | "warning" | "error"

export const darkColors: Colors = {
  background: palette.gray900,
  card: palette.gray800,
  text: palette.white,
  textSecondary: palette.gray400,
  divider: palette.gray750,
  outline: palette.gray500,
  track: palette.gray700,
  controlBackground: "rgba(255, 255, 255, 0.07)",
  controlBorder: "transparent",
  controlSelected: "rgba(255, 255, 255, 0.16)",
  pressed: "rgba(255, 255, 255, 0.08)",
  backdrop: "rgba(0, 0, 0, 0.65)",
  onFill: palette.white,
  onLightFill: palette.gray800,
  primaryFill: palette.green600,
  primary: palette.green300,
  primaryTint: palette.green900,
  warning: palette.amber200,
  warningTint: palette.amber900,
  errorFill: palette.red700,
  error: palette.red200,
  errorTint: palette.red900,
}

/** For content over a wallpaper, which looks the same in both system themes. */
export const wallpaperColors: Colors = {
  ...darkColors,
  background: palette.teal950,
  card: "rgba(0, 0, 0, 0.24)",
  track: "rgba(255, 255, 255, 0.24)",
  controlBackground: "rgba(255, 255, 255, 0.16)",
  pressed: "rgba(255, 255, 255, 0.24)",
  primaryFill: "#3CB04E",
  primary: palette.green200,
}
