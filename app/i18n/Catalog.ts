import type { en } from "./en"

/** Spanish, French and Portuguese have a plural form for millions, which English lacks. */
type ManyForms<Strings> = {
  [Key in keyof Strings as Key extends `${infer Name}_other` ? `${Name}_many` : never]?: string
}

type Translation<Strings> = ManyForms<Strings> & {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>
}

/** Every string of one language, under the keys that English defines. */
export type Catalog = Translation<typeof en>
