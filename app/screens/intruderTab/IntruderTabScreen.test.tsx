import { screen } from "@testing-library/react-native"

import { doubleTap, fillField, openTab, pressButtons, pressControl } from "@test/support/input"
import { EMAIL_SETTINGS, type OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

async function openIntruderTab(options?: OwnerOptions) {
  const app = await renderHome(options)
  await openTab("Intruder")
  return app
}

it.each([
  [1, "Wrong attempts: decrease"],
  [10, "Wrong attempts: increase"],
])("stops the threshold at %i", async (threshold, name) => {
  await openIntruderTab({ intruderSettings: { threshold } })

  expect(screen.getByRole("button", { name })).toBeDisabled()
})

describe("turning e-mail on", () => {
  async function enterRecipient(address: string, options?: OwnerOptions) {
    const app = await openIntruderTab(options)
    await pressControl("switch", "Send by e-mail")
    fillField("E-mail address", address)
    await pressButtons("Save")
    return app
  }

  it("saves the address in its normal form", async () => {
    const app = await enterRecipient(" jo@Example.com ")

    expect(app.intruderSettings.value).toMatchObject({
      emailEnabled: true,
      email: "jo@example.com",
    })
  })

  it("names the fault in an invalid address", async () => {
    await enterRecipient("jo.example.com")

    expect(screen.getByText("An address needs an @, like name@example.com.")).toBeOnTheScreen()
  })

  it("leads to the sending account when there is none", async () => {
    await enterRecipient("jo@example.com", { secrets: {} })

    expect(screen.getByRole("heading", { name: "Sending account" })).toBeOnTheScreen()
  })
})

describe("Send test", () => {
  it.each([
    [{}, "Test sent. Check your inbox."],
    [{ behaviors: { mailer: "hang" } }, "Sending…"],
    [{ behaviors: { mailer: "fail" } }, "The address or password is wrong."],
    [{ isAirplaneMode: true }, "Your phone is offline."],
  ] as const)("with %j shows %j", async (options, expectedText) => {
    await openIntruderTab({ ...options, intruderSettings: EMAIL_SETTINGS })

    await pressButtons("Send test")

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("sends one plain message for a double tap", async () => {
    const app = await openIntruderTab({ intruderSettings: EMAIL_SETTINGS })

    await doubleTap("button", "Send test")

    expect(app.device.outbox).toMatchObject([{ to: "owner@example.com", attachmentPath: null }])
  })
})

describe("Take a test photo", () => {
  it.each([
    ["succeed", /^Capture works/],
    ["fail", "The camera was busy or didn’t respond."],
  ] as const)("reports a camera that is set to %s", async (camera, expectedText) => {
    await openIntruderTab({ behaviors: { camera } })

    await pressButtons("Take a test photo")

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("deletes the photo when the sheet closes", async () => {
    const app = await openIntruderTab()

    await pressButtons("Take a test photo", "Close")

    expect(Object.keys(app.device.files)).toEqual([])
  })
})
