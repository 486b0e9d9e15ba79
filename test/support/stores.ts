import { toJS } from "mobx"

import { createRootStore, type RootStore } from "@/models/RootStore"
import { bootDevice, type Device, type PersistentState, updateDevice } from "@dev/device"
import { createStandIns } from "@dev/standIns/createStandIns"

import { EmptyAdBanner } from "../fakes/EmptyAdBanner"
import { FakeWallpaperSearch } from "../fakes/FakeWallpaperSearch"
import { createOwnerState, type OwnerOptions, START_TIME } from "./ownerState"

export type TestApp = ReturnType<typeof createTestApp>

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))
afterEach(() => jest.clearAllTimers())

/** Boots a simulated phone and creates the real stores on it, without loading them. */
export function createTestApp(state: Partial<PersistentState>) {
  const device = bootDevice(state)
  const services = {
    ...createStandIns(device, () => rootStore.mailQueueStore.processQueue()),
    wallpaperSearch: new FakeWallpaperSearch(),
    AdBanner: EmptyAdBanner,
  }
  const rootStore: RootStore = createRootStore(services)
  return {
    ...rootStore,
    rootStore,
    services,
    device,
    updateDevice: (changes: Partial<Device>) => updateDevice(device, changes),
  }
}

export async function loadTestApp(app: TestApp) {
  await app.rootStore.loadStores()
  await flushPromises()
  return app
}

/** Starts the stores of a configured phone. It is locked, as it is after any boot. */
export function startStores(options?: OwnerOptions) {
  return loadTestApp(createTestApp(createOwnerState(options)))
}

/** Simulates process death: new stores start from only what `app` has written so far. */
export function restartStores(app: TestApp, changes?: Partial<PersistentState>) {
  return loadTestApp(createTestApp({ ...toJS(app.device), behaviors: {}, ...changes }))
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

export async function failAttempts(app: TestApp, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    app.unlockStore.submitGesture({ kind: "mismatch" })
  }
  await flushPromises()
}

export function createPendingPromise() {
  return new Promise<never>(() => undefined)
}
