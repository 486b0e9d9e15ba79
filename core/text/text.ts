/** Whitespace, control characters, the blank Braille cell, and code points that have no glyph. */
const INVISIBLE_PATTERN = /[\s\p{Cc}\u2800\p{Default_Ignorable_Code_Point}]/gu

/**
 * A flag, or a code point with its marks, skin tone, tags and joined emoji. Hermes has no
 * Intl.Segmenter. The repetition is bounded, so that a limit on the count also limits the size.
 */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u200C\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?){0,12}/gsu

/**
 * Trims `text` and replaces each run of whitespace, line breaks included, with one space. Returns ""
 * when no character of `text` is visible.
 */
export function collapseWhitespace(text: string): string {
  return removeWhitespace(text) === "" ? "" : text.trim().replace(/\s+/g, " ")
}

/** Removes whitespace, and the invisible characters that pasted text can carry. */
export function removeWhitespace(text: string): string {
  return text.replace(INVISIBLE_PATTERN, "")
}

/** Counts grapheme clusters, so that an emoji or an accented letter counts once. */
export function countCharacters(text: string): number {
  return text.match(GRAPHEME_PATTERN)?.length ?? 0
}
