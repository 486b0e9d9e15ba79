import type { Device } from "@dev/device"
import { createNotification } from "@dev/samples/notifications"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import { lockPhone } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

const LAST_POST_TIME = Date.parse("2027-01-08T21:32:00Z")
const POST_INTERVAL_MS = 47 * 60_000

const NOTIFICATIONS = [0, 1, 2, 3, 4].map((index) =>
  createNotification(index, { postTime: LAST_POST_TIME - index * POST_INTERVAL_MS })
)

/** A phone that has something for every widget to show. */
export const BUSY_DEVICE: Partial<Device> = {
  battery: { levelPercent: 82, isCharging: true },
  nextAlarm: { triggerTime: Date.parse("2027-01-09T06:30:00Z"), isFromAlarmApp: true },
  player: { trackIndex: 0, playback: "playing" },
  notifications: NOTIFICATIONS,
}

const NO_ACCESS: Partial<Device> = { grants: { ...ALL_GRANTS, notificationAccess: false } }

function openSettings(phone: Phone) {
  return phone.openTab("Appearance", "On the lock screen")
}

function enableMusic(...buttonNames: string[]) {
  return async (phone: Phone) => {
    await openSettings(phone)
    await phone.tapControl("Music controls", "switch")
    await phone.tapButtons(...buttonNames)
  }
}

export const widgetStates: ScreenState[] = [
  { name: "widgets-settings", navigate: openSettings, expectedText: "Battery and next alarm" },
  {
    name: "widgets-permission",
    device: NO_ACCESS,
    navigate: enableMusic(),
    expectedText: "Agree and continue",
  },
  {
    name: "widgets-no-access",
    device: NO_ACCESS,
    navigate: enableMusic("Not now"),
    expectedText: "Notification access is off",
  },
  {
    name: "lock-widgets-icons",
    device: BUSY_DEVICE,
    prepare() {
      const { lock, widgets } = preview.rootStore
      lock.lockSettings.updateValue({ unlockMode: "gesture" })
      widgets.widgetSettings.updateValue({ isMusicEnabled: true, notificationMode: "icons" })
    },
    navigate: lockPhone(),
    expectedText: "Night Ferry",
  },
  {
    name: "lock-widgets-text",
    device: {
      battery: { levelPercent: 9, isCharging: false },
      notifications: NOTIFICATIONS.with(1, { ...NOTIFICATIONS[1], visibilityOverride: "private" }),
    },
    prepare() {
      const { lock, widgets } = preview.rootStore
      lock.lockSettings.updateValue({ unlockMode: "gesture" })
      widgets.widgetSettings.updateValue({ notificationMode: "text" })
    },
    navigate: lockPhone("Messages, Maya"),
    expectedText: "Unlock to open it",
  },
  {
    name: "lock-widgets-crowded",
    device: { ...BUSY_DEVICE, player: { trackIndex: 1, playback: "paused" } },
    prepare() {
      const { appearance, widgets } = preview.rootStore
      widgets.widgetSettings.updateValue({ isMusicEnabled: true, notificationMode: "text" })
      appearance.appearanceSettings.updateValue({
        message: "If found, please call Wilhelmina on 020 7946 0018. There is a reward. Thank you!",
      })
    },
    navigate: lockPhone(),
    expectedText: /^If found/,
  },
  {
    name: "lock-widgets-keypad",
    device: { ...BUSY_DEVICE, player: { trackIndex: 2, playback: "playing" } },
    prepare() {
      const { lock, widgets } = preview.rootStore
      lock.lockSettings.updateValue({ unlockMode: "timePin" })
      widgets.widgetSettings.updateValue({ isMusicEnabled: true, notificationMode: "icons" })
    },
    navigate: lockPhone("1"),
    expectedText: /^82%/,
  },
  {
    name: "lock-widgets-torch-on",
    device: {
      battery: { levelPercent: 100, isCharging: true },
      nextAlarm: { triggerTime: Date.parse("2027-01-11T06:30:00Z"), isFromAlarmApp: true },
      torch: { isPresent: true, isOn: true },
    },
    async navigate(phone) {
      await phone.tapControl("Lock now")
      await phone.tapControl("Torch", "switch")
    },
    expectedText: "Hold to turn it off",
  },
]
