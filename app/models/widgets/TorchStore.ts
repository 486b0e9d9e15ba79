import { getEnv, type Instance, types } from "mobx-state-tree"

import { createLiveValue } from "./liveValue"
import { settleServiceCall } from "./serviceCall"
import type { WidgetDependencies } from "./widgetDependencies"

const TorchModel = types
  .model("TorchStore")
  // Nearly every phone has a torch, so its button does not wait for the first read.
  .volatile(() => ({ isPresent: true }))
  .actions((self) => ({
    setPresent(isPresent: boolean): void {
      self.isPresent = isPresent
    },
  }))
  .extend((self) => {
    const dependencies = getEnv<WidgetDependencies>(self)
    const { clock, torch, widgetSettings } = dependencies

    const isOn = createLiveValue(dependencies, {
      name: "torch",
      source: torch,
      isEnabled: () => widgetSettings.value.isTorchEnabled,
      async readValue() {
        const status = await torch.getStatus()
        self.setPresent(status.isPresent)
        return status.isOn
      },
    })

    return {
      views: {
        get isOn(): boolean {
          return isOn.get() ?? false
        },
      },
      actions: {
        /** Resolves with whether Android accepted the change. */
        async toggleTorch(): Promise<boolean> {
          const call = torch.setOn(!isOn.get())
          return (await settleServiceCall("Switching the torch", call, clock)).isSuccess
        },
      },
    }
  })

export type TorchStore = Instance<typeof TorchModel>

export function createTorchStore(dependencies: WidgetDependencies): TorchStore {
  return TorchModel.create({}, dependencies)
}
