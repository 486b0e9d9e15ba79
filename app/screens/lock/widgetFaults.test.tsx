import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { createNotification, createNotifications } from "@dev/samples/notifications"
import { WIDGET_SERVICES } from "@dev/standIns/widgetState"
import { advanceTime, changeDevice, drawShape, pressButtons } from "@test/support/input"
import { renderMeasuredLockScreen } from "@test/support/lockLayout"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import { renderApp } from "@test/support/renderApp"
import { createPendingPromise, createTestApp, flushPromises } from "@test/support/stores"

const widgets = { isMusicEnabled: true, notificationMode: "text" }

beforeEach(() => {
  captureLoggedErrors()
})

describe.each(["fail", "hang"])("with every widget's service set to %s", (behavior) => {
  const behaviors = Object.fromEntries(WIDGET_SERVICES.map((service) => [service, behavior]))

  it("unlocks without any time passing", async () => {
    const app = await renderMeasuredLockScreen({ widgets, behaviors })

    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })

  it("opens Call", async () => {
    const app = await renderMeasuredLockScreen({ widgets, behaviors })

    await pressButtons(/call$/i)

    expect(app.device.openShortcut).toBe("call")
  })

  it("dismisses the lock although the tapped notification does not open", async () => {
    const app = await renderMeasuredLockScreen({ widgets, notifications: createNotifications(1) })
    await pressButtons(/^Messages/)
    await changeDevice(app, { behaviors })

    await drawShape("Z")
    await advanceTime(durationsMs.unlock)

    expect(app.device.isLockVisible).toBe(false)
  })
})

it.each([
  ["an alarm", { nextAlarm: { triggerTime: NaN, isFromAlarmApp: true } }],
  ["a notification", { notifications: [createNotification(0, { postTime: NaN })] }],
])("keeps the canvas when %s cannot be rendered", async (_name, deviceState) => {
  await renderMeasuredLockScreen({ widgets, ...deviceState })

  expect(screen.getByRole("img", { name: "Drawing area" })).toBeOnTheScreen()
})

it("unlocks while the widget settings never load", async () => {
  const app = createTestApp(createOwnerState())
  jest.spyOn(app.widgetSettings, "loadValue").mockReturnValue(createPendingPromise())
  void app.rootStore.startup.loadStores()
  await flushPromises()
  await renderApp(app)

  await drawShape("Z")

  expect(app.device.isLocked).toBe(false)
})
