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
import { renderHome } from "@test/support/renderApp"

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
