import { screen } from "@testing-library/react-native"

import { changeDevice } from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

function createAlarm(dayOfMonth: number) {
  return { triggerTime: new Date(2027, 0, dayOfMonth, 6, 30).getTime(), isFromAlarmApp: true }
}

it.each([
  [{ levelPercent: 82, isCharging: false }, "82%"],
  [{ levelPercent: 82, isCharging: true }, "82% · Charging"],
  [{ levelPercent: 100, isCharging: true }, "Charged"],
])("shows the battery %j as %s", async (battery, expectedText) => {
  await renderLockScreen({ battery })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("follows a change of the battery", async () => {
  const app = await renderLockScreen()

  await changeDevice(app, { battery: { levelPercent: 7, isCharging: false } })

  expect(screen.getByLabelText("Battery 7%")).toBeOnTheScreen()
})

it.each([
  [9, "6:30 am"],
  [11, "Mon 6:30 am"],
])("shows an alarm on %d January as %s", async (dayOfMonth, expectedText) => {
  await renderLockScreen({ nextAlarm: createAlarm(dayOfMonth) })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("omits a routine that the phone reports as an alarm", async () => {
  await renderLockScreen({ nextAlarm: { ...createAlarm(9), isFromAlarmApp: false } })

  expect(screen.queryByLabelText(/Next alarm/)).toBeNull()
})

it("is absent when the owner has turned it off", async () => {
  await renderLockScreen({ nextAlarm: createAlarm(9), widgets: { isStatusLineEnabled: false } })

  expect(screen.queryByLabelText(/Battery|Next alarm/)).toBeNull()
})
