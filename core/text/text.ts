/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ")
}

/** Removes whitespace, and the zero-width and direction marks that pasted text can carry. */
export function removeWhitespace(text: string): string {
  return text.replace(/[\s\u200B-\u200F\u202A-\u202E]/g, "")
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}
