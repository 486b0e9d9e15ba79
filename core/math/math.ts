type GetValue<Item> = (item: Item, index: number) => number

export function computeSum<Item>(items: Item[], getValue: GetValue<Item>): number {
  let sum = 0
  for (let index = 0; index < items.length; index++) sum += getValue(items[index], index)
  return sum
}

export function computeMean<Item>(items: Item[], getValue: GetValue<Item>): number {
  return computeSum(items, getValue) / items.length
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}
