import { type Instance, types } from "mobx-state-tree"

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@core/pin/pin"
import {
  computeSubmitLength,
  FIXED_PRESETS,
  isTimePinAccepted,
  TIME_PIN_PARTS,
  type TimePinConfig,
} from "@core/timePin/timePin"

import { getEnvironment } from "./helpers/environment"
import { createFrozenType, createIntegerRange } from "./helpers/propertyTypes"

const ConfigSchema = types.model({
  preset: types.enumeration([...FIXED_PRESETS, "custom"]),
  use24h: types.boolean,
  parts: types.refinement(types.array(types.enumeration(TIME_PIN_PARTS)), (parts) =>
    Boolean(parts?.some((part) => part !== "F"))
  ),
  fillerDigit: types.refinement(types.string, (digit) => /^\d$/.test(digit)),
  padding: types.boolean,
  length: createIntegerRange(MIN_PIN_LENGTH, MAX_PIN_LENGTH),
})

export const TimePinStoreModel = types
  .model("TimePinStore", {
    /** It has no default: a rule that the owner has not saved must never unlock. */
    config: types.maybeNull(createFrozenType<TimePinConfig>(ConfigSchema)),
  })
  .views((self) => {
    const { clock } = getEnvironment(self)
    return {
      isPinAccepted(pin: string): boolean {
        return (
          self.config !== null && isTimePinAccepted(self.config, pin, new Date(clock.getTime()))
        )
      },
      getSubmitLength(): number {
        if (!self.config) return MAX_PIN_LENGTH
        return computeSubmitLength(self.config, new Date(clock.getTime()))
      },
    }
  })
  .actions((self) => ({
    setConfig(config: TimePinConfig): void {
      self.config = config
    },
  }))

export type TimePinStore = Instance<typeof TimePinStoreModel>
