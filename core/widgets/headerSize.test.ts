import { selectHeaderSize } from "./headerSize"

const HEIGHTS = { large: 190, medium: 120, small: 100, compact: 60 }

function createSpace(availableHeight: number, changes = {}) {
  return { maxSize: "large", availableHeight, minCardsHeight: 0, ...changes }
}

it.each([
  ["large", 190],
  ["medium", 189],
  ["small", 100],
  ["compact", 99],
  ["minimal", 59],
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
