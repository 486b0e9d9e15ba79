import type { WidgetSource } from "../widgetSource/WidgetSource"

export type BatteryStatus = {
  /** An integer from 0 to 100. */
  levelPercent: number
  /** Also true while the phone is plugged in and full. */
  isCharging: boolean
}

export interface Battery extends WidgetSource {
  getStatus(): Promise<BatteryStatus>
}
