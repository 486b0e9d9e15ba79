import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { createNotification, createNotifications } from "@dev/samples/notifications"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  advanceTime,
  changeDevice,
  doubleTapButtons,
  drawShape,
  pressButtons,
  runAndSettle,
  submitPin,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderMeasuredLockScreen } from "@test/support/lockLayout"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS } from "@test/support/ownerState"

function renderNotifications(notificationMode: string, options = {}) {
  const notifications = createNotifications(5)
  return renderMeasuredLockScreen({ notifications, widgets: { notificationMode }, ...options })
}

async function unlockByDrawing() {
  await drawShape("Z")
  await advanceTime(durationsMs.unlock)
}

it("shows no notification by default", async () => {
  await renderMeasuredLockScreen({ notifications: createNotifications(5) })

  expect(screen.queryByTestId("lock-cards")).toBeNull()
})

it.each([
  ["has the count when no row fits", 450, 1],
  ["has no count when a row fits", 500, 0],
])("the status line %s", async (_name, bodyHeight, expectedLength) => {
  const options = { notifications: createNotifications(5), widgets: { notificationMode: "icons" } }

  await renderMeasuredLockScreen(options, bodyHeight)

  expect(screen.queryAllByLabelText("5 new notifications")).toHaveLength(expectedLength)
})

describe("in the mode icons", () => {
  it("counts the notifications", async () => {
    await renderNotifications("icons")

    expect(screen.getByTestId("lock-cards")).toHaveTextContent("5 new")
  })

  it("names only the app to TalkBack", async () => {
    await renderNotifications("icons")

    expect(screen.getByRole("button", { name: "Messages" })).toBeOnTheScreen()
  })

  it("follows a new notification", async () => {
    const app = await renderNotifications("icons")

    await changeDevice(app, { notifications: createNotifications(6) })

    expect(screen.getByText("6 new")).toBeOnTheScreen()
  })
})

describe("in the mode text", () => {
  it.each(["Maya", "Your reserved book is ready", "9:21 pm", "2 more"])(
    "shows %s",
    async (text) => {
      await renderNotifications("text")

      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  )

  it("shows only the app's name for content that the owner hides in Android", async () => {
    const notifications = [createNotification(0, { visibilityOverride: "private" })]

    await renderNotifications("text", { notifications })

    expect(screen.getByRole("button", { name: "Messages" })).toHaveTextContent(/Unlock to read$/)
  })

  it("shows a notification whose sender cannot be read", async () => {
    captureLoggedErrors()
    const app = await renderNotifications("text", { notifications: [] })
    jest.spyOn(app.services.notifications, "getSender").mockRejectedValue(new Error("No icon"))

    await changeDevice(app, { notifications: createNotifications(1) })

    expect(screen.getByText("Maya")).toBeOnTheScreen()
  })

  it.each(["Maya", "+4"])("shows %s when one row fits", async (text) => {
    const options = { notifications: createNotifications(5), widgets: { notificationMode: "text" } }

    await renderMeasuredLockScreen(options, 500)

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it("collapses to a count beside the music when one row fits", async () => {
    const options = {
      notifications: createNotifications(5),
      player: { trackIndex: 2, playback: "playing" },
      widgets: { notificationMode: "text", isMusicEnabled: true },
    }

    await renderMeasuredLockScreen(options, 500)

    expect(screen.getByText("5")).toBeOnTheScreen()
  })
})

it.each([
  ["text", "icons", "Mail"],
  ["icons", "text", "Mail, City Library, Your reserved book is ready"],
])("follows a change from the mode %s to %s", async (mode, notificationMode, expectedName) => {
  const app = await renderNotifications(mode)

  await runAndSettle(() => app.widgetSettings.updateValue({ notificationMode }))

  expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen()
})

describe.each(["icons", "text"])("privacy in the mode %s", (mode) => {
  it("shows nothing of a secret notification", async () => {
    const notifications = [createNotification(0, { appVisibility: "secret" })]

    await renderNotifications(mode, { notifications })

    expect(screen.queryByTestId("lock-cards")).toBeNull()
  })

  it("removes the notifications when access is revoked", async () => {
    const app = await renderNotifications(mode)

    await changeDevice(app, { grants: { ...ALL_GRANTS, notificationAccess: false } })

    expect(screen.queryByTestId("lock-cards")).toBeNull()
  })

  it("keeps notifications out of storage and out of an alert", async () => {
    const intruderSettings = { ...EMAIL_SETTINGS, threshold: 1 }
    const { device } = await renderNotifications(mode, { intruderSettings })

    await pressButtons(/^Messages/)
    await drawShape("O")
    await advanceTime(60_000)

    expect(device.outbox).toHaveLength(1)
    expect(JSON.stringify([device.storage, device.outbox])).not.toMatch(
      /Maya|notification-0|example\.messages/
    )
  })
})

it.each([
  ["2 more", 700],
  ["+4", 500],
])("selects a notification when the count %s is tapped", async (countText, bodyHeight) => {
  const options = { notifications: createNotifications(5), widgets: { notificationMode: "text" } }
  await renderMeasuredLockScreen(options, bodyHeight)

  await pressButtons(countText)

  expect(screen.getByText("Unlock to open it")).toBeOnTheScreen()
})

describe("a tapped notification", () => {
  async function tapNotification(options = {}) {
    const app = await renderNotifications("text", options)
    await pressButtons(/^Mail/)
    return app
  }

  it("asks for the unlock", async () => {
    await tapNotification()

    expect(screen.getByText("Unlock to open it")).toBeOnTheScreen()
  })

  it("is not requested after a wrong gesture", async () => {
    const app = await renderNotifications("text")
    const openNotification = jest.spyOn(app.services.notifications, "openNotification")

    await pressButtons(/^Mail/)
    await drawShape("O")
    await advanceTime(durationsMs.unlock)

    expect(openNotification).not.toHaveBeenCalled()
  })

  it("opens after the gesture", async () => {
    const app = await tapNotification()

    await unlockByDrawing()

    expect(app.device.openedNotification.title).toBe("City Library")
  })

  it("opens after a change to the recovery keypad", async () => {
    const app = await tapNotification()

    await pressButtons("Use recovery PIN")
    await submitPin(SAMPLE_RECOVERY_PIN)
    await advanceTime(durationsMs.unlock)

    expect(app.device.openedNotification.title).toBe("City Library")
  })

  it("does not open after a later tap on it", async () => {
    const app = await tapNotification()

    await pressButtons(/^Mail/)
    await unlockByDrawing()

    expect(app.device.openedNotification).toBeNull()
  })

  it("opens after a double tap", async () => {
    const app = await renderNotifications("icons")

    await doubleTapButtons("Mail", /^Mail/)
    await unlockByDrawing()

    expect(app.device.openedNotification.title).toBe("City Library")
  })

  it("does not open once the screen has been off", async () => {
    const app = await tapNotification()

    await turnScreenOffAndOn(app)
    await unlockByDrawing()

    expect(app.device.openedNotification).toBeNull()
  })

  it.each([
    ["opens", "Dismiss", "City Library"],
    ["does not open", "View", undefined],
  ])("%s after %s on the intruder notice", async (_result, label, expectedTitle) => {
    const app = await tapNotification({ intruderSettings: { threshold: 1 } })
    await drawShape("O")
    await unlockByDrawing()

    await pressButtons(label)
    await advanceTime(durationsMs.unlock)

    expect(app.device.openedNotification?.title).toBe(expectedTitle)
  })
})
