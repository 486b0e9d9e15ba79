import { screen } from "@testing-library/react-native"

import { readAccount } from "@/services/mailer/storedAccount"
import { changeDevice, fillField, openTab, pressButtons, pressControl } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function enterCredentials(address: string, password = "secret") {
  const app = await renderHome({ secrets: {} })
  await openTab("Intruder", "Sending account")
  fillField("E-mail address", address)
  fillField("Password", password)
  return app
}

it("saves a Gmail account as people paste it", async () => {
  const app = await enterCredentials("Jo@GMail.com ", "abcd efgh ijkl mnop")

  await pressButtons("Save")

  expect(await readAccount(app.services.secretStore, app.services.clock)).toMatchObject({
    host: "smtp.gmail.com",
    username: "Jo@gmail.com",
    password: "abcdefghijklmnop",
  })
})

it("saves a custom server with the default port of its security", async () => {
  const app = await enterCredentials("jo@example.com")
  fillField("SMTP server", "mail.example.com")

  await pressControl("radio", "STARTTLS")
  await pressButtons("Save")

  expect(await readAccount(app.services.secretStore, app.services.clock)).toMatchObject({
    host: "mail.example.com",
    port: 587,
  })
})

it("keeps a provider that the owner chose when the address changes", async () => {
  await enterCredentials("jo@example.com")
  await pressButtons("Provider")
  await pressControl("radio", "Fastmail")

  fillField("E-mail address", "joanna@example.com")

  expect(screen.getByText(/^Fastmail needs an app password/)).toBeOnTheScreen()
})

it("says at once that Outlook cannot send", async () => {
  await enterCredentials("jo@outlook.com")

  expect(screen.getByText(/^Outlook and Hotmail can receive alerts/)).toBeOnTheScreen()
})

it("keeps the typed values when saving fails", async () => {
  const app = await enterCredentials("jo@gmail.com")
  await changeDevice(app, { behaviors: { storage: "fail" } })

  await pressButtons("Save")

  expect(screen.getByText("The account couldn’t be saved. Try again.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("secret")
})

it("erases the password when the account is deleted", async () => {
  const app = await renderHome()

  await openTab("Intruder", "Sending account", "Delete account", "Delete")

  expect(Object.keys(app.device.secrets)).toEqual([])
})
