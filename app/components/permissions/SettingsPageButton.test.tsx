import { screen, within } from "@testing-library/react-native"

import { createProtectedStatus } from "@dev/samples/systemStatus"
import { pressButtons, pressControl } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { START_TIME } from "@test/support/ownerState"
import { renderFirstRun, renderHome } from "@test/support/renderApp"

const ERROR_TEXT = /^Settings couldn’t be opened/

function rejectSettingsPages(app) {
  captureLoggedErrors()
  return jest
    .spyOn(app.services.permissions, "openSettingsPage")
    .mockRejectedValue(new Error("no Activity"))
}

function getSheet(title: string | RegExp) {
  return within(screen.getByLabelText(title))
}

it("shows a failure inside a guide of the Protection check", async () => {
  const systemStatus = { ...createProtectedStatus(START_TIME), battery: "restricted" }
  rejectSettingsPages(await renderHome({ systemStatus }))

  await pressButtons("Protection check", "Remove battery limits", "Open settings")

  expect(getSheet(/^Battery/).getByText(ERROR_TEXT)).toBeOnTheScreen()
})

it("shows a failure inside the fingerprint's sheet", async () => {
  rejectSettingsPages(await renderHome({ fingerprintAvailability: "notEnrolled" }))
  await pressControl("switch", "Fingerprint")

  await pressButtons("Open settings")

  expect(getSheet("Add a fingerprint first").getByText(ERROR_TEXT)).toBeOnTheScreen()
})

it("shows a failure inside the help for a restricted setting", async () => {
  rejectSettingsPages(await renderFirstRun())

  await pressButtons("Get started", "Is the setting greyed out?", "Open app info")

  expect(getSheet("Allow restricted settings").getByText(ERROR_TEXT)).toBeOnTheScreen()
})

it("hides the failure when a retry opens Settings", async () => {
  const openSettingsPage = rejectSettingsPages(await renderFirstRun())
  await pressButtons("Get started", "Is the setting greyed out?", "Open app info")
  openSettingsPage.mockRestore()

  await pressButtons("Open app info")

  expect(screen.queryByText(ERROR_TEXT)).toBeNull()
})
