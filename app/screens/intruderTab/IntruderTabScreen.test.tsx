import { screen } from "@testing-library/react-native"

import { doubleTap, fillField, openTab, pressButtons, pressControl } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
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

it("leads to the set-up when e-mail is turned on without an account", async () => {
  await openIntruderTab({ secrets: {} })

  await pressControl("switch", "Send by e-mail")

  expect(screen.getByRole("heading", { name: "Step 1: Your address" })).toBeOnTheScreen()
})

describe("the recipient", () => {
  async function enterRecipient(address: string) {
    const app = await openIntruderTab({ intruderSettings: EMAIL_SETTINGS })
    await pressButtons(/^Send to/)
    fillField("E-mail address", address)
    await pressButtons("Save")
    return app
  }

  it("is saved in its normal form", async () => {
    const app = await enterRecipient(" jo@Example.com ")

    expect(app.intruderSettings.value.email).toBe("jo@example.com")
  })

  it("is refused when it was pasted with a name", async () => {
    const app = await enterRecipient("Anna Smith anna@example.com")

    expect(screen.getByText(/^An address can’t contain a space/)).toBeOnTheScreen()
    expect(app.intruderSettings.value.email).toBe("owner@example.com")
  })

  it("is the sending address once it has been cleared", async () => {
    const app = await enterRecipient("")

    await pressButtons("Send test")

    expect(app.device.outbox).toMatchObject([{ to: "sender@example.com" }])
  })
})

describe("Send test", () => {
  it.each([
    [{}, "Test sent to owner@example.com. Check that inbox."],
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
    captureLoggedErrors()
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
