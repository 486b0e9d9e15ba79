import { useEffect } from "react"
import { reaction } from "mobx"
import { observer } from "mobx-react-lite"
import { KeyboardProvider } from "react-native-keyboard-controller"

import { type AppProps, AppProviders } from "./AppProviders"
import {
  ErrorBoundary,
  hideToastWithCause,
  showToast,
  ThemedStatusBar,
  ToastHost,
} from "./components/base"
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
  const { startup, storageStatusStore } = rootStore
  const { status } = startup

  useEffect(() => {
    if (status !== "loading") onReady?.()
  }, [status, onReady])

  useEffect(
    () => reaction(() => storageStatusStore.writeFailureCount, reportWriteFailure),
    [storageStatusStore]
  )

  // The error of a failed save stays: its rollback also leaves no unsaved changes.
  useEffect(
    () =>
      reaction(
        () => storageStatusStore.hasUnsavedChanges,
        (hasUnsavedChanges) => hasUnsavedChanges || hideToastWithCause("unsavedChanges")
      ),
    [storageStatusStore]
  )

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

function reportWriteFailure(): void {
  showToast("error", i18n.t("storage.writeFailedToast"), "unsavedChanges")
}
