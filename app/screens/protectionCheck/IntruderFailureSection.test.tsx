import { screen } from "@testing-library/react-native"

import { createProtectedStatus } from "@dev/samples/systemStatus"
import { openTab, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS, START_TIME } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

function renderWithSendResult(lastSendResult: string) {
  const intruderSettings = { ...EMAIL_SETTINGS, lastSendResult }
  return renderHome({ intruderSettings, systemStatus: createProtectedStatus(START_TIME) })
}

it("counts failing e-mail on the Lock tab", async () => {
  await renderWithSendResult("wrongCredentials")

  expect(screen.getByRole("button", { name: "Protection check" })).toHaveTextContent(/1 to fix/)
})

it("leads from failing e-mail to its fix", async () => {
  await renderWithSendResult("wrongCredentials")

  await pressButtons("Protection check", "Not working")

  expect(screen.getByRole("button", { name: "Fix e-mail" })).toBeOnTheScreen()
})

it("is absent while e-mail works", async () => {
  await renderWithSendResult("sent")

  await pressButtons("Protection check")

  expect(screen.queryByText("Not working")).toBeNull()
})

it("reports a camera whose latest photo failed", async () => {
  captureLoggedErrors()
  await renderHome({ behaviors: { camera: "fail" } })
  await openTab("Intruder", "Take a test photo", "Close")

  await openTab("Lock", "Protection check")

  expect(screen.getByText("Not working")).toBeOnTheScreen()
})
