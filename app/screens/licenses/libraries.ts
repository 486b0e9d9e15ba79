// scripts/generate-licenses.mjs writes this file.
import licenses from "./licenses.json"

export type Library = {
  name: string
  category: "design" | "android" | "javaScript"
  /** An SPDX expression. */
  license: string
  /** Indexes into the paragraphs that all license texts share. */
  paragraphIndexes: number[]
}

/** Sorted by category, then by name. Each name is unique. */
export const LIBRARIES = licenses.libraries as Library[]

export function getLicenseParagraphs(library: Library): string[] {
  return library.paragraphIndexes.map((index) => licenses.paragraphs[index])
}
