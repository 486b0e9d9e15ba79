import NativeWidgets from "@specs/NativeWidgets"

import { addSourceListener } from "../widgetSource/deviceWidgetSource"
import type { Battery } from "./Battery"

export const deviceBattery: Battery = {
  getStatus: () => NativeWidgets.getBatteryStatus(),
  addChangeListener: (listener) => addSourceListener("battery", listener),
}
