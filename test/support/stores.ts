import { toJS } from "mobx"

import type { Drawing } from "@core/gesture/drawing"
import { createRootStore, type RootStore } from "@/models/RootStore"
import { bootDevice, type Device, type PersistentState, updateDevice } from "@dev/device"
import { createDrawing } from "@dev/samples/drawings"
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
    ...createStandIns(device, () => rootStore.intruder.runMailTask()),
    wallpaperSearch: new FakeWallpaperSearch(),
    AdBanner: EmptyAdBanner,
  }
  const rootStore: RootStore = createRootStore(services)
  return {
    ...rootStore.lock,
    ...rootStore.intruder,
    ...rootStore.appearance,
    ...rootStore.widgets,
    storageStatusStore: rootStore.storageStatusStore,
    rootStore,
    services,
    device,
    updateDevice: (changes: Partial<Device>) => updateDevice(device, changes),
  }
}

export async function loadTestApp(app: TestApp) {
  await app.rootStore.startup.loadStores()
  await flushPromises()
  return app
}

/** Like loadTestApp, but it does not wait for a read that the test has blocked. */
export async function startLoading(app: TestApp) {
  void app.rootStore.startup.loadStores()
  await flushPromises()
}

/** Starts the stores of a configured phone. It is locked, as it is after any boot. */
export function startStores(options?: OwnerOptions) {
  return loadTestApp(createTestApp(createOwnerState(options)))
}

/** Simulates process death: new stores start from only what `app` has written so far. */
export function restartStores(app: TestApp, changes?: Partial<PersistentState>) {
  const { bootCount, bootTimeMs } = app.device
  const restartedApp = createTestApp({ ...toJS(app.device), behaviors: {}, ...changes })
  restartedApp.updateDevice({ bootCount, bootTimeMs })
  return loadTestApp(restartedApp)
}

/** Like restartStores, but the monotonic clock starts again too. */
export function rebootDevice(app: TestApp, changes?: Partial<PersistentState>) {
  return loadTestApp(createTestApp({ ...toJS(app.device), behaviors: {}, ...changes }))
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0)
}

export function lockPhone(app: TestApp) {
  app.services.lock.requestLock()
  return flushPromises()
}

/** Sends the events that the lock screen's canvas sends for `drawing`. */
export function sendDrawing({ unlockStore }: TestApp, drawing: Drawing) {
  for (const stroke of drawing) {
    unlockStore.sendEvent({ type: "strokeStarted" })
    unlockStore.sendEvent({ type: "strokeEnded", stroke })
  }
  return flushPromises()
}

/** Opens the keypad of `method`, types `pin` and presses the arrow. */
export function sendPin({ unlockStore }: TestApp, method: "timePin" | "recovery", pin: string) {
  unlockStore.sendEvent({ type: "methodSelected", method })
  for (const digit of pin) unlockStore.sendEvent({ type: "digitPressed", digit })
  unlockStore.sendEvent({ type: "submitPressed" })
  return flushPromises()
}

/** Draws "O" `attemptCount` times, on a lock that has only single-stroke gestures. */
export async function failAttempts(app: TestApp, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await sendDrawing(app, createDrawing("O"))
}

/** Submits a PIN on the native overlay's keypad, where a correct one also releases the lock. */
export function submitFallbackPin(app: TestApp, { isAccepted }: { isAccepted: boolean }) {
  const attempt = { ...app.services.clock.getInstant(), id: crypto.randomUUID(), isAccepted }
  app.updateDevice({ fallbackAttempts: [...app.device.fallbackAttempts, attempt] })
  if (isAccepted) app.updateDevice({ isLocked: false, isLockVisible: false })
  return flushPromises()
}

export function createPendingPromise() {
  return new Promise<never>(() => undefined)
}
