import { useEffect } from "react"
import { reaction } from "mobx"
import { observer } from "mobx-react-lite"

import { type AppProps, AppProviders } from "./AppProviders"
import { ErrorBoundary, showToast, ThemedStatusBar, ToastHost } from "./components/base"
import { i18n } from "./i18n"
import { AppNavigator } from "./navigators/AppNavigator"
import { ErrorScreen } from "./screens/error/ErrorScreen"

type SettingsAppProps = AppProps & {
  /** Called once there is a screen to show. */
  onReady?: () => void
}

/** The root of MainActivity. */
export const SettingsApp = observer(function SettingsApp({
  rootStore,
  services,
  onReady,
}: SettingsAppProps) {
  const { loadStatus, storageStatusStore } = rootStore

  useEffect(() => {
    if (loadStatus !== "loading") onReady?.()
  }, [loadStatus, onReady])

  useEffect(
    () => reaction(() => storageStatusStore.failedFlushCount, reportFailedFlush),
    [storageStatusStore]
  )

  return (
    <AppProviders rootStore={rootStore} services={services}>
      <ThemedStatusBar />
      {loadStatus === "failed" && <ErrorScreen />}
      {loadStatus === "ready" && (
        <ErrorBoundary fallback={<ErrorScreen />}>
          <AppNavigator />
        </ErrorBoundary>
      )}
      <ToastHost />
    </AppProviders>
  )
})

function reportFailedFlush(failedFlushCount: number): void {
  if (failedFlushCount > 0) showToast("error", i18n.t("storage.writeFailedToast"))
}
