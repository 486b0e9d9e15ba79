import type { Clock } from "./Clock"

/** This many calls of a simple callback take a few milliseconds on an interpreter. */
const SLICE_LENGTH = 4_000

/** Like Array's forEach, but touches are handled between the slices of a long array. */
export async function forEachInSlices<T>(
  items: T[],
  visitItem: (item: T) => void,
  clock: Clock
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    items.slice(start, start + SLICE_LENGTH).forEach(visitItem)
    if (items.length > SLICE_LENGTH) await clock.waitFor(0)
  }
}

export async function filterInSlices<T>(
  items: T[],
  isIncluded: (item: T) => boolean,
  clock: Clock
): Promise<T[]> {
  const includedItems: T[] = []
  await forEachInSlices(items, (item) => isIncluded(item) && includedItems.push(item), clock)
  return includedItems
}
