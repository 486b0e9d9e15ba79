import { screen, within } from "@testing-library/react-native"

import { durationsMs } from "@/theme"

import {
  advanceTime,
  changeDevice,
  drawShape,
  openTab,
  pressButtons,
  turnScreenOffAndOn,
} from "../support/input"
import { EMAIL_SETTINGS } from "../support/ownerState"
import { renderHome, renderLockScreen } from "../support/renderApp"
import { restartStores } from "../support/stores"

async function unlockAndOpenLog() {
  await drawShape("Z")
  await pressButtons("Dismiss")
  await advanceTime(durationsMs.unlock)
  await openTab("Intruder", "All records")
}

describe("acceptance check 8: intruder capture", () => {
  it("logs an event with a photo after two failures at threshold 2", async () => {
    const app = await renderHome()
    await openTab("Intruder", "Wrong attempts: decrease")
    await turnScreenOffAndOn(app)

    await drawShape("O")
    await drawShape("O")
    await unlockAndOpenLog()

    const row = screen.getByRole("button", { name: "Gesture · 2 attempts" })
    expect(within(row).getByRole("img", { name: "Front-camera photo" })).toBeOnTheScreen()
  })
})

describe("acceptance check 9: notice on unlock", () => {
  const options = { events: [{ attemptCounts: { gesture: 2 }, isNew: true }] }

  it("shows the attempt count", async () => {
    await renderLockScreen(options)

    await drawShape("Z")

    expect(screen.getByText("Someone tried to unlock your phone (2 attempts)")).toBeOnTheScreen()
  })

  it("marks the event seen", async () => {
    const app = await renderLockScreen(options)

    await drawShape("Z")

    const restartedApp = await restartStores(app)
    expect(restartedApp.noticeStore.consumeNotice()).toBe(false)
  })
})

describe("acceptance check 10: offline e-mail", () => {
  async function captureInAirplaneMode() {
    const app = await renderLockScreen({
      intruderSettings: { ...EMAIL_SETTINGS, threshold: 1 },
      isAirplaneMode: true,
    })
    await drawShape("O")
    await unlockAndOpenLog()
    return app
  }

  it("shows the alert as queued in airplane mode", async () => {
    await captureInAirplaneMode()

    expect(screen.getByText("E-mail queued")).toBeOnTheScreen()
  })

  it("sends the alert when connectivity returns", async () => {
    const app = await captureInAirplaneMode()

    await changeDevice(app, { isAirplaneMode: false })

    expect(screen.getByText("E-mail sent")).toBeOnTheScreen()
    expect(app.device.outbox).toHaveLength(1)
  })
})
