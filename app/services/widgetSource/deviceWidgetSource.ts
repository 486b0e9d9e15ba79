import { logRejection } from "@/utils/logger"
import NativeWidgets from "@specs/NativeWidgets"

type SourceName = "battery" | "nextAlarm" | "torch" | "music" | "notifications"

let lastSubscriptionId = 0

/** Implements WidgetSource.addChangeListener for `source`. */
export function addSourceListener(source: SourceName, listener: () => void): () => void {
  lastSubscriptionId += 1
  const subscriptionId = lastSubscriptionId
  const subscription = NativeWidgets.onSourceChanged((changedId) => {
    if (changedId === subscriptionId) listener()
  })
  void logRejection(`Observing ${source}`, NativeWidgets.startObserving(subscriptionId, source))
  return () => {
    subscription.remove()
    void logRejection(`Releasing ${source}`, NativeWidgets.stopObserving(subscriptionId))
  }
}
