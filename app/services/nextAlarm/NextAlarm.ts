import type { Alarm } from "@core/widgets/nextAlarm"

import type { WidgetSource } from "../widgetSource/WidgetSource"

export interface NextAlarm extends WidgetSource {
  getAlarm(): Promise<Alarm | null>
}
