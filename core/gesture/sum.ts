export function computeSum<Item>(
  items: Item[],
  getValue: (item: Item, index: number) => number
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0)
}
