import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { changeDevice, openTab, pressControl } from "@test/support/input"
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
