import { selectHeaderSize } from "./headerSize"

const HEIGHTS = { large: 190, medium: 120, small: 100, compact: 60, timeOnly: 40 }

function createSpace(availableHeight: number, changes = {}) {
  return { maxSize: "large", availableHeight, minCardsHeight: 0, ...changes }
}

it.each([
  ["large", 190],
  ["medium", 189],
  ["small", 100],
  ["compact", 99],
  ["timeOnly", 59],
  ["minimal", 39],
])("selects %s in a height of %d", (expectedSize, availableHeight) => {
  expect(selectHeaderSize(createSpace(availableHeight), HEIGHTS)).toBe(expectedSize)
})

it("does not exceed maxSize", () => {
  expect(selectHeaderSize(createSpace(500, { maxSize: "small" }), HEIGHTS)).toBe("small")
})

it("tries the next size that has not been measured", () => {
  expect(selectHeaderSize(createSpace(50), { large: 190 })).toBe("medium")
})

it("shrinks to leave room for the cards", () => {
  expect(selectHeaderSize(createSpace(200, { minCardsHeight: 56 }), HEIGHTS)).toBe("medium")
})

it("does not shrink for cards that fit beside no size", () => {
  expect(selectHeaderSize(createSpace(130, { minCardsHeight: 56 }), HEIGHTS)).toBe("medium")
})

it.each([
  ["compact", 116],
  ["timeOnly", 115],
])("shrinks to %s to leave room for music in a height of %d", (expectedSize, availableHeight) => {
  const space = createSpace(availableHeight, { minCardsHeight: 56, hasMusic: true })

  expect(selectHeaderSize(space, HEIGHTS)).toBe(expectedSize)
})
