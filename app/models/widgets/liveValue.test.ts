import { autorun } from "mobx"

import { pressPowerButton } from "@dev/device"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { flushPromises, startStores, type TestApp } from "@test/support/stores"

import { SERVICE_TIMEOUT_MS } from "./serviceCall"

/** Observes the battery, as the status line does. */
async function observeBattery() {
  const app = await startStores()
  const stopObserving = autorun(() => app.statusLineStore.batteryStatus)
  await flushPromises()
  return { app, stopObserving, getStatus: jest.spyOn(app.services.battery, "getStatus") }
}

function setLevel(app: TestApp, levelPercent: number) {
  app.updateDevice({ battery: { levelPercent, isCharging: false } })
  return flushPromises()
}

function setBehavior(app: TestApp, behavior: string) {
  app.updateDevice({ behaviors: { battery: behavior } })
  return flushPromises()
}

function toggleScreen(app: TestApp) {
  pressPowerButton(app.device)
  return flushPromises()
}

it("reads nothing once it has no observer", async () => {
  const { app, stopObserving, getStatus } = await observeBattery()

  stopObserving()
  await setLevel(app, 50)

  expect(getStatus).not.toHaveBeenCalled()
})

it("reads a change from while the screen was off at wake", async () => {
  const { app } = await observeBattery()
  await toggleScreen(app)
  await setLevel(app, 50)

  await toggleScreen(app)

  expect(app.statusLineStore.batteryStatus.levelPercent).toBe(50)
})

it("discards a read that finishes after the screen has turned off", async () => {
  const { app } = await observeBattery()
  await setBehavior(app, "hang")
  await setLevel(app, 50)

  await toggleScreen(app)
  await setBehavior(app, "succeed")

  expect(app.statusLineStore.batteryStatus).toBeNull()
})

it("reads once more for all the changes during a read", async () => {
  const { app, getStatus } = await observeBattery()
  await setBehavior(app, "hang")

  for (let level = 1; level <= 20; level++) await setLevel(app, level)
  await setBehavior(app, "succeed")

  expect(getStatus).toHaveBeenCalledTimes(2)
})

describe.each(["fail", "hang"])("with a source that is set to %s", (behavior) => {
  async function breakSource() {
    const loggedErrors = captureLoggedErrors()
    const { app } = await observeBattery()
    await setBehavior(app, behavior)
    await setLevel(app, 50)
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS)
    return { app, loggedErrors }
  }

  it("clears the outdated value", async () => {
    const { app } = await breakSource()

    expect(app.statusLineStore.batteryStatus).toBeNull()
  })

  it("logs the error", async () => {
    const { loggedErrors } = await breakSource()

    expect(loggedErrors).toEqual([expect.stringContaining("Reading the battery failed")])
  })

  it("recovers at the next change", async () => {
    const { app } = await breakSource()

    await setBehavior(app, "succeed")
    await setLevel(app, 49)

    expect(app.statusLineStore.batteryStatus.levelPercent).toBe(49)
  })
})
