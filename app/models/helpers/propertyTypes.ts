import { maxTime } from "date-fns/constants"
import { type ISimpleType, type IType, types } from "mobx-state-tree"

import { parseHexColor } from "@core/color/color"

export const HexColor = types.refinement(types.string, (color) => parseHexColor(color) === color)

/** Epoch milliseconds within the range of Date. */
export const Timestamp = createIntegerRange(0, maxTime)

export const Count = createIntegerRange(0, Number.MAX_SAFE_INTEGER)

export function createIntegerRange(min: number, max: number): ISimpleType<number> {
  return types.refinement(types.integer, (value) => value >= min && value <= max)
}

/** An immutable plain value that is validated against `schema`. */
export function createFrozenType<T>(schema: { is(value: unknown): boolean }): IType<T, T, T> {
  return types.refinement(types.frozen<T>(), (value) => schema.is(value))
}
