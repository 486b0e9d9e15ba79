import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { fillField, openTab, pressButtons, pressControl } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"
import { restartStores } from "@test/support/stores"

async function openScreen(options = {}) {
  const app = await renderHome(options)
  await openTab("Appearance", /^On the lock screen/)
  return app
}

it.each([
  ["switch", /^Battery and next alarm/, { isStatusLineEnabled: false }],
  ["switch", /^Torch/, { isTorchEnabled: false }],
  ["switch", /^Music controls/, { isMusicEnabled: true }],
  ["radio", "Icons", { notificationMode: "icons" }],
  ["radio", "With text", { notificationMode: "text" }],
])("stores a press on the %s %s", async (role, name, expectedSettings) => {
  const app = await openScreen()

  await pressControl(role, name)

  expect((await restartStores(app)).widgetSettings.value).toMatchObject(expectedSettings)
})

describe("without notification access", () => {
  const grants = { ...ALL_GRANTS, notificationAccess: false }

  it("shows no warning while music and notifications are off", async () => {
    await openScreen({ grants })

    expect(screen.queryByText("Notification access is off")).toBeNull()
  })

  it.each([
    ["switch", /^Music controls/],
    ["radio", "Icons"],
  ])("opens the permission step from the %s %s", async (role, name) => {
    await openScreen({ grants })

    await pressControl(role, name)

    expect(screen.getByText(/^Android lets Paraph read your notifications/)).toBeOnTheScreen()
  })

  it.each([
    ["Agree and continue", true],
    ["Not now", false],
  ])("after %s on the disclosure has the grant %s", async (answer, expectedGrant) => {
    const app = await openScreen({ grants })
    await pressControl("radio", "Icons")

    await pressButtons(answer)

    expect(app.device.grants.notificationAccess).toBe(expectedGrant)
  })

  it("warns after the step was skipped", async () => {
    await openScreen({ grants })
    await pressControl("radio", "Icons")

    await pressButtons("Not now")

    expect(screen.getByText("Notification access is off")).toBeOnTheScreen()
  })
})

describe("the message", () => {
  async function saveMessage(input: string) {
    const app = await openScreen()
    await pressButtons(/^Message/)
    fillField("Message", input)
    await pressButtons("Save")
    return app
  }

  it.each([
    ["collapsed whitespace", "  If found,\ncall home ", "If found, call home"],
    ["80 emoji", "❤️".repeat(80), "❤️".repeat(80)],
    ["no text for a zero-width space", "\u200B", ""],
  ])("is stored with %s", async (_name, input, expectedMessage) => {
    const app = await saveMessage(input)

    expect(app.appearanceSettings.value.message).toBe(expectedMessage)
  })

  it("is refused at 81 characters", async () => {
    await saveMessage("a".repeat(81))

    expect(screen.getByText(/80 characters/)).toBeOnTheScreen()
  })
})
