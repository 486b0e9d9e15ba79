import type { Haptic } from "@/services/haptics/Haptics"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import { createMusicStore, type MusicStore } from "./MusicStore"
import { createNotificationStore, type NotificationStore } from "./NotificationStore"
import { createStatusLineStore, type StatusLineStore } from "./StatusLineStore"
import { createTorchStore, type TorchStore } from "./TorchStore"
import type { WidgetQueries } from "./widgetDependencies"
import { DEFAULT_WIDGET_SETTINGS, type WidgetSettings } from "./widgetSettings"

export type WidgetsDomain = {
  widgetSettings: StoredValue<WidgetSettings>
  statusLineStore: StatusLineStore
  torchStore: TorchStore
  musicStore: MusicStore
  notificationStore: NotificationStore
  /** Does nothing while the owner has vibration off. */
  playHaptic(haptic: Haptic): void
}

export function createWidgetsDomain(
  environment: Environment,
  queries: WidgetQueries
): WidgetsDomain {
  const widgetSettings = environment.persistence.openValue("widgets", DEFAULT_WIDGET_SETTINGS)
  const dependencies = { ...environment, queries, widgetSettings }

  return {
    widgetSettings,
    statusLineStore: createStatusLineStore(dependencies),
    torchStore: createTorchStore(dependencies),
    musicStore: createMusicStore(dependencies),
    notificationStore: createNotificationStore(dependencies),
    playHaptic(haptic) {
      if (queries.isVibrationEnabled()) environment.haptics.playHaptic(haptic)
    },
  }
}
