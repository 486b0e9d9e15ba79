import { formatDate } from "@/utils/formatDate"
import { createDrawing } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState, START_TIME } from "@test/support/ownerState"
import {
  createTestApp,
  flushPromises,
  loadTestApp,
  restartStores,
  sendDrawing,
  startStores,
  type TestApp,
} from "@test/support/stores"

function updateClock({ appearanceSettings }: TestApp, changes: object) {
  appearanceSettings.updateValue({ clock: { ...appearanceSettings.value.clock, ...changes } })
  return flushPromises()
}

describe("the hour format of a new install", () => {
  it.each([true, false])("follows a phone whose is24Hour is %s", async (is24Hour) => {
    const app = await loadTestApp(createTestApp({ is24Hour }))

    expect(app.rootStore.localeStore.is24Hour).toBe(is24Hour)
  })

  it("follows a change on the phone without a restart", async () => {
    const app = await loadTestApp(createTestApp({ is24Hour: false }))

    app.updateDevice({ is24Hour: true })

    expect(app.rootStore.localeStore.is24Hour).toBe(true)
  })

  it("still follows the phone after other settings have been stored", async () => {
    const app = await loadTestApp(createTestApp({ is24Hour: false }))
    app.lockSettings.updateValue({ isOnboardingComplete: true })
    await updateClock(app, { showSeconds: true })

    const restartedApp = await restartStores(app, { is24Hour: true })

    expect(restartedApp.rootStore.localeStore.is24Hour).toBe(true)
  })

  it.each([true, false])("keeps the owner's choice of h24 = %s", async (h24) => {
    const app = await loadTestApp(createTestApp({ is24Hour: h24 }))
    await updateClock(app, { h24 })

    const restartedApp = await restartStores(app, { is24Hour: !h24 })

    expect(restartedApp.rootStore.localeStore.is24Hour).toBe(h24)
  })
})

describe("the hour format after an upgrade from release 1.0.0", () => {
  it("stays 12-hour when no appearance setting was ever stored", async () => {
    const storage = { settings: formatV1.storage.settings }
    const app = await loadTestApp(createTestApp({ storage, is24Hour: true }))

    const restartedApp = await restartStores(app)

    expect(restartedApp.rootStore.localeStore.is24Hour).toBe(false)
  })

  it.each([true, false])("stays at the stored h24 = %s", async (h24) => {
    const { settings, appearance } = formatV1.storage
    const storage = { settings, appearance: appearance.replace(/"h24":\w+/, `"h24":${h24}`) }

    const app = await loadTestApp(createTestApp({ storage, is24Hour: !h24 }))

    expect(app.rootStore.localeStore.is24Hour).toBe(h24)
  })
})

it("passes the owner's hour format to the native overlay", async () => {
  const app = await startStores()
  const setOverlayHourFormat = jest.spyOn(app.services.locale, "setOverlayHourFormat")

  await updateClock(app, { h24: true })

  expect(setOverlayHourFormat).toHaveBeenLastCalledWith(true)
})

it("applies the language before any store has loaded", async () => {
  const app = createTestApp({ languageTag: "en-US" })

  const loading = app.rootStore.startup.loadStores()

  expect(formatDate(START_TIME, "short")).toBe("Jan 8")
  await loading
})

it.each(["getLanguageTags", "is24Hour", "addChangeListener"] as const)(
  "unlocks when %s throws",
  async (methodName) => {
    captureLoggedErrors()
    const app = createTestApp(createOwnerState())
    jest.spyOn(app.services.locale, methodName).mockImplementation(() => {
      throw new Error("simulated failure")
    })
    await loadTestApp(app)

    await sendDrawing(app, createDrawing("Z"))

    expect(app.device.isLocked).toBe(false)
  }
)
