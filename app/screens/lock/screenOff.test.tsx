import { screen } from "@testing-library/react-native"

import { DEFAULT_APPEARANCE } from "@/models/appearance/appearanceSettings"
import { pressPowerButton } from "@dev/device"
import { createNotifications } from "@dev/samples/notifications"
import { advanceTime, changeDevice, runAndSettle } from "@test/support/input"
import { renderMeasuredLockScreen } from "@test/support/lockLayout"
import { MINUTE_MS, START_TIME } from "@test/support/ownerState"
import { renderApp } from "@test/support/renderApp"
import { failAttempts, startStores, type TestApp } from "@test/support/stores"

function toggleScreen(app: TestApp) {
  return runAndSettle(() => pressPowerButton(app.device))
}

async function renderWithScreenOff() {
  const app = await renderMeasuredLockScreen({
    appearance: { clock: { ...DEFAULT_APPEARANCE.clock, showSeconds: true } },
    widgets: { isMusicEnabled: true, notificationMode: "text" },
    player: { trackIndex: 0, playback: "playing" },
    notifications: createNotifications(2),
  })
  await toggleScreen(app)
  return app
}

it("leaves no timer or animation running", async () => {
  await renderWithScreenOff()

  await advanceTime(MINUTE_MS)

  expect(jest.getTimerCount()).toBe(0)
})

it.each([
  ["battery", "getStatus", { battery: { levelPercent: 5, isCharging: true } }],
  ["nextAlarm", "getAlarm", { nextAlarm: { triggerTime: START_TIME, isFromAlarmApp: true } }],
  ["torch", "getStatus", { torch: { isPresent: true, isOn: true } }],
  ["music", "getSessions", { player: null }],
  ["notifications", "getNotifications", { notifications: [] }],
])("does not call %s.%s", async (service, method, changes) => {
  const app = await renderWithScreenOff()
  const readValue = jest.spyOn(app.services[service], method)

  await changeDevice(app, changes)
  await advanceTime(MINUTE_MS)

  expect(readValue).not.toHaveBeenCalled()
})

it("holds no notification in memory", async () => {
  const app = await renderWithScreenOff()

  expect(app.notificationStore.summary.notifications).toEqual([])
})

describe("a lockout", () => {
  async function renderLockoutWithScreenOff() {
    const app = await startStores()
    await failAttempts(app, 10)
    await renderApp(app)
    await toggleScreen(app)
    return app
  }

  it("does not update its countdown", async () => {
    await renderLockoutWithScreenOff()

    await advanceTime(12_000)

    expect(screen.getByRole("timer")).toHaveTextContent("0:30")
  })

  it("shows the remaining time at wake", async () => {
    const app = await renderLockoutWithScreenOff()
    await advanceTime(12_000)

    await toggleScreen(app)

    expect(screen.getByRole("timer")).toHaveTextContent("0:18")
  })
})
