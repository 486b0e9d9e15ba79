import { getEnv, type Instance, types } from "mobx-state-tree"

import type { Alarm } from "@core/widgets/nextAlarm"
import type { BatteryStatus } from "@/services/battery/Battery"

import { createLiveValue } from "./liveValue"
import type { WidgetDependencies } from "./widgetDependencies"

const StatusLineModel = types.model("StatusLineStore").views((self) => {
  const dependencies = getEnv<WidgetDependencies>(self)
  const { battery, nextAlarm, widgetSettings } = dependencies

  // The owner may have hidden the line, so its default does not apply before it has loaded.
  function isEnabled(): boolean {
    return widgetSettings.isLoaded && widgetSettings.value.isStatusLineEnabled
  }

  const batteryStatus = createLiveValue(dependencies, {
    name: "battery",
    source: battery,
    isEnabled,
    readValue: () => battery.getStatus(),
  })
  const alarm = createLiveValue(dependencies, {
    name: "next alarm",
    source: nextAlarm,
    isEnabled,
    readValue: () => nextAlarm.getAlarm(),
  })

  return {
    get batteryStatus(): BatteryStatus | null {
      return batteryStatus.get()
    },
    get alarm(): Alarm | null {
      return alarm.get()
    },
  }
})

export type StatusLineStore = Instance<typeof StatusLineModel>

export function createStatusLineStore(dependencies: WidgetDependencies): StatusLineStore {
  return StatusLineModel.create({}, dependencies)
}
