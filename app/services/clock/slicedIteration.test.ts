import { filterInSlices } from "./slicedIteration"

const NUMBERS = Array.from({ length: 10_001 }, (_, index) => index)
const clock = { waitFor: jest.fn(async () => undefined) }

function isEven(number) {
  return number % 2 === 0
}

it("gives the result of Array's filter", async () => {
  expect(await filterInSlices(NUMBERS, isEven, clock)).toEqual(NUMBERS.filter(isEven))
})

it.each([
  [100, 0],
  [10_001, 3],
])("for %i items, yields the thread %i times", async (itemCount, yieldCount) => {
  await filterInSlices(NUMBERS.slice(0, itemCount), isEven, clock)

  expect(clock.waitFor).toHaveBeenCalledTimes(yieldCount)
})
