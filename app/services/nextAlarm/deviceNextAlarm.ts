import NativeWidgets from "@specs/NativeWidgets"

import { addSourceListener } from "../widgetSource/deviceWidgetSource"
import type { NextAlarm } from "./NextAlarm"

export const deviceNextAlarm: NextAlarm = {
  getAlarm: () => NativeWidgets.getNextAlarm(),
  addChangeListener: (listener) => addSourceListener("nextAlarm", listener),
}
