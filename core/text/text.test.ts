import { collapseWhitespace, countCharacters, removeWhitespace } from "./text"

describe("countCharacters", () => {
  it.each(["a", "❤️", "👍🏽", "👨‍👩‍👧‍👦", "🇬🇧", "1️⃣", "e\u0301", "कि"])("counts %j once", (character) => {
    expect(countCharacters(character.repeat(16))).toBe(16)
  })

  it("counts a subdivision flag once", () => {
    expect(countCharacters("🏴\u{E0067}\u{E0062}\u{E0077}\u{E006C}\u{E0073}\u{E007F}")).toBe(1)
  })

  it("counts an empty text as 0", () => {
    expect(countCharacters("")).toBe(0)
  })

  it("counts a letter with thousands of marks as many characters", () => {
    expect(countCharacters(`a${"\u0301".repeat(5_000)}`)).toBeGreaterThan(80)
  })
})

describe("collapseWhitespace", () => {
  it("replaces each run of whitespace with one space", () => {
    expect(collapseWhitespace(" If found,\n\tcall ")).toBe("If found, call")
  })

  it.each(["\u200B", " \u200D\u2060 ", "\u00AD", "\uFE0F", "\u3164", "\u2800"])(
    "reads the invisible text %j as empty",
    (text) => {
      expect(collapseWhitespace(text)).toBe("")
    }
  )

  it.each(["👨‍👩‍👧", "می\u200Cروم"])("keeps the joiners of %j", (text) => {
    expect(collapseWhitespace(text)).toBe(text)
  })
})

describe("removeWhitespace", () => {
  it.each([" ", "\u00A0", "\u00AD", "\u200B", "\u202A", "\u2060"])("removes %j", (character) => {
    expect(removeWhitespace(`a${character}b`)).toBe("ab")
  })
})
