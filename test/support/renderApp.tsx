import { View } from "react-native"
import { render } from "@testing-library/react-native"
import { observer } from "mobx-react-lite"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { LockApp } from "@/LockApp"
import { SettingsApp } from "@/SettingsApp"
import { FontScaleContext } from "@/utils/useIsTextLarge"
import type { PersistentState } from "@dev/device"

import { advanceTime } from "./input"
import type { OwnerOptions } from "./ownerState"
import { createTestApp, loadTestApp, startStores, type TestApp } from "./stores"

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 780 },
  insets: { top: 32, right: 0, bottom: 20, left: 0 },
}

const Activities = observer(function Activities({ app }: { app: TestApp }) {
  const { device, rootStore, services } = app
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <FontScaleContext value={device.fontScale}>
        <View aria-hidden={device.isLockVisible}>
          <SettingsApp rootStore={rootStore} services={services} />
        </View>
        {device.isLockVisible && <LockApp rootStore={rootStore} services={services} />}
      </FontScaleContext>
    </SafeAreaProvider>
  )
})

/** Renders both roots. Queries find only the one that is in front. */
export async function renderApp(app: TestApp) {
  render(<Activities app={app} />)
  await advanceTime(0)
  return app
}

export async function renderFirstRun(state: Partial<PersistentState> = {}) {
  return renderApp(await loadTestApp(createTestApp(state)))
}

export async function renderLockScreen(options?: OwnerOptions) {
  return renderApp(await startStores(options))
}

export async function renderHome(options?: OwnerOptions) {
  const app = await startStores(options)
  app.updateDevice({ isLocked: false, isLockVisible: false })
  return renderApp(app)
}
