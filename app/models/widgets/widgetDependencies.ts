import type { LockStatus } from "@core/unlock/lockStatus"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { WidgetSettings } from "./widgetSettings"

/** What the widgets read from the other domains. Each result is observable. */
export type WidgetQueries = {
  getLockStatus(): LockStatus
  hasNotificationAccess(): boolean
  isVibrationEnabled(): boolean
}

export type WidgetDependencies = Environment & {
  queries: WidgetQueries
  widgetSettings: StoredValue<WidgetSettings>
}
