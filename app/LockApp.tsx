import { type ReactNode, useEffect } from "react"
import { when } from "mobx"
import { observer } from "mobx-react-lite"

import { type AppProps, AppProviders } from "./AppProviders"
import { ErrorBoundary } from "./components/base"
import { LockScreen } from "./screens/lock/LockScreen"
import type { LockService } from "./services/lock/LockService"

/** The root of LockActivity. */
export const LockApp = observer(function LockApp({ rootStore, services }: AppProps) {
  const { latestLockId } = rootStore.lock.lockStore

  // The overlay's Reload button mounts this root again, which retries a failed start.
  useEffect(() => {
    if (rootStore.startup.status === "failed") void rootStore.startup.loadLock()
    return when(
      () => rootStore.startup.status === "failed",
      () => services.lock.reportJavaScriptFailure()
    )
  }, [rootStore, services])

  if (rootStore.startup.status !== "ready" || latestLockId === null) return null
  return (
    <ErrorBoundary key={latestLockId} fallback={<FailureReporter lock={services.lock} />}>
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
