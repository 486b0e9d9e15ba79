import { addCounts, listMethods, subtractCounts, sumAttempts } from "./attemptCounts"

it("sums the attempts of every method", () => {
  expect(sumAttempts({ gesture: 5, recovery: 1 })).toBe(6)
})

it("adds counts by method", () => {
  expect(addCounts({ gesture: 2 }, { gesture: 1, timePin: 1 })).toEqual({ gesture: 3, timePin: 1 })
})

it("omits a method whose count falls to zero", () => {
  expect(subtractCounts({ gesture: 3, timePin: 1 }, { timePin: 1 })).toStrictEqual({ gesture: 3 })
})

it("lists methods in a fixed order", () => {
  expect(listMethods({ recovery: 1, gesture: 5 })).toEqual(["gesture", "recovery"])
})
