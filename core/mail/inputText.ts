/** Soft hyphens, zero-width characters, direction marks and the like, which pasted text can carry. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g

export function removeInvisibleCharacters(input: string): string {
  return input.replace(INVISIBLE_PATTERN, "")
}

/**
 * Removes invisible characters and outer whitespace, and converts full-width forms to ASCII. Inner
 * whitespace stays, because removing it could turn one address into another.
 */
export function normalizeInput(input: string): string {
  return removeInvisibleCharacters(input)
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize("NFKC"))
    .trim()
}
