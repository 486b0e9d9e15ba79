import { useEffect } from "react"
import { observer } from "mobx-react-lite"
import { KeyboardProvider } from "react-native-keyboard-controller"

import { type AppProps, AppProviders } from "./AppProviders"
import { ErrorBoundary, ThemedStatusBar, ToastHost } from "./components/base"
import { useWriteFailureToast } from "./components/storage/useWriteFailureToast"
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
  const { startup, storageStatusStore } = rootStore
  const { status } = startup

  useEffect(() => {
    if (status !== "loading") onReady?.()
  }, [status, onReady])

  useWriteFailureToast(storageStatusStore)

  return (
    <AppProviders rootStore={rootStore} services={services}>
      <ThemedStatusBar />
      {status === "failed" && <ErrorScreen />}
      {status === "ready" && (
        <ErrorBoundary fallback={<ErrorScreen />}>
          {/* TextInput enables it. */}
          <KeyboardProvider enabled={false} preload={false}>
            <AppNavigator />
          </KeyboardProvider>
        </ErrorBoundary>
      )}
      <ToastHost />
    </AppProviders>
  )
})
