import type { StoredData } from "../persistence/storageKeys"

export type WidgetSettings = StoredData<"widgets">

/** By default a stranger sees nothing personal. */
export const DEFAULT_WIDGET_SETTINGS: WidgetSettings = {
  isStatusLineEnabled: true,
  isTorchEnabled: true,
  isMusicEnabled: false,
  notificationMode: "off",
}

/** The cards, music and notifications, are the widgets that need notification access. */
export function areCardsEnabled({ isMusicEnabled, notificationMode }: WidgetSettings): boolean {
  return isMusicEnabled || notificationMode !== "off"
}
