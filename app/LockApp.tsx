import { type ReactNode, useEffect } from "react"
import { observer } from "mobx-react-lite"

import { type AppProps, AppProviders } from "./AppProviders"
import { ErrorBoundary } from "./components/base"
import { LockScreen } from "./screens/lock/LockScreen"
import type { LockService } from "./services/lock/LockService"

/** The root of LockActivity. */
export const LockApp = observer(function LockApp({ rootStore, services }: AppProps) {
  const { latestLockId } = rootStore.lockStore
  const failureReporter = <FailureReporter lock={services.lock} />

  // The overlay's Reload button mounts this root again.
  useEffect(() => {
    if (rootStore.loadStatus === "failed") void rootStore.loadStores()
  }, [rootStore])

  if (rootStore.loadStatus === "failed") return failureReporter
  if (rootStore.loadStatus === "loading" || latestLockId === null) return null
  return (
    <ErrorBoundary key={latestLockId} fallback={failureReporter}>
      <AppProviders rootStore={rootStore} services={services}>
        <LockScreen lockId={latestLockId} />
      </AppProviders>
    </ErrorBoundary>
  )
})

/** Asks the native overlay for its recovery keypad. */
function FailureReporter({ lock }: { lock: LockService }): ReactNode {
  useEffect(() => {
    lock.reportJavaScriptFailure()
  }, [lock])
  return null
}
