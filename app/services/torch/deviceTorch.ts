import NativeWidgets from "@specs/NativeWidgets"

import { addSourceListener } from "../widgetSource/deviceWidgetSource"
import type { Torch } from "./Torch"

export const deviceTorch: Torch = {
  getStatus: () => NativeWidgets.getTorchStatus(),
  setOn: (isOn) => NativeWidgets.setTorchOn(isOn),
  addChangeListener: (listener) => addSourceListener("torch", listener),
}
