import { Linking } from "react-native"
import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import {
  changeDevice,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS } from "@test/support/ownerState"
import { renderFirstRun, renderHome } from "@test/support/renderApp"

it.each([
  ["its cause is fixed", (app) => changeDevice(app, { grants: ALL_GRANTS })],
  ["the owner leaves its screen", () => openTab("Intruder")],
])("hides an error when %s", async (_name, removeCause) => {
  const app = await renderHome({ grants: { ...ALL_GRANTS, overlay: false } })
  await pressControl("switch", "Lock enabled")
  expect(screen.getByText(/ first\.$/)).toBeOnTheScreen()

  await removeCause(app)

  expect(screen.queryByText(/ first\.$/)).toBeNull()
})

it("hides a write's error when its retry succeeds", async () => {
  captureLoggedErrors()
  const app = await renderHome({ behaviors: { storage: "fail" } })
  await runAndSettle(() => app.lockSettings.updateValue({ orientationLock: true }))
  await changeDevice(app, { behaviors: {} })
  expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen()

  await pressButtons("Try again")

  expect(screen.queryByText(/^That change couldn’t be saved/)).toBeNull()
})

it("hides the gesture limit's error when a gesture is deleted", async () => {
  await renderHome({ shapes: Array(20).fill("Z") })
  await pressButtons("Gestures", "Add gesture")
  expect(screen.getByText(/^You can keep 20 gestures/)).toBeOnTheScreen()

  await pressButtons("Options for Z", "Delete", "Delete")

  expect(screen.queryByText(/^You can keep 20 gestures/)).toBeNull()
})

it("hides an action's error when the action is repeated with success", async () => {
  captureLoggedErrors()
  const app = await renderHome({ events: [{}] })
  jest.spyOn(app.services.sharing, "shareContent").mockRejectedValueOnce(new Error("no Activity"))
  await openTab("Intruder", /3 attempts/, "Share")
  expect(screen.getByText(/^The record couldn’t be shared/)).toBeOnTheScreen()

  await pressButtons("Share")

  expect(screen.queryByText(/^The record couldn’t be shared/)).toBeNull()
})

it("hides the error of a Settings page when a retry opens it", async () => {
  captureLoggedErrors()
  const app = await renderFirstRun({ promptResult: "denied" })
  const openSettingsPage = jest.spyOn(app.services.permissions, "openSettingsPage")
  openSettingsPage.mockRejectedValue(new Error("no Activity"))
  await pressButtons("Get started", "Allow display over apps")
  expect(screen.getByText(/^Settings couldn’t be opened/)).toBeOnTheScreen()
  openSettingsPage.mockRestore()

  await pressButtons("Allow display over apps")

  expect(screen.queryByText(/^Settings couldn’t be opened/)).toBeNull()
})

it("hides a link's error when a retry opens it", async () => {
  captureLoggedErrors()
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("no Activity")).mockResolvedValue()
  const location = { kind: "found", latitude: 51.5, longitude: -0.1, accuracyM: 20, locatedAt: 0 }
  await renderHome({ events: [{ location }] })
  await openTab("Intruder", /3 attempts/)
  await pressControl("link", "Open map")
  expect(screen.getByText(/^No app on this phone/)).toBeOnTheScreen()

  await pressControl("link", "Open map")

  expect(screen.queryByText(/^No app on this phone/)).toBeNull()
})

it("hides a test message's offline error when the phone reconnects", async () => {
  const app = await renderHome({ intruderSettings: EMAIL_SETTINGS, isAirplaneMode: true })
  await openTab("Intruder", "Send test")
  expect(screen.getByText("Your phone is offline.")).toBeOnTheScreen()

  await changeDevice(app, { isAirplaneMode: false })

  expect(screen.queryByText("Your phone is offline.")).toBeNull()
})
