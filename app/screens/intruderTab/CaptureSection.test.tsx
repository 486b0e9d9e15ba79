import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { openTab, pressButtons, pressControl } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function openWithoutLocationGrant() {
  await renderHome({ grants: { ...ALL_GRANTS, location: false } })
  await openTab("Intruder")
}

it("has the location off by default", async () => {
  await openWithoutLocationGrant()

  expect(screen.getByRole("switch", { name: "Add location" })).not.toBeChecked()
})

it("asks for the permission when the location is turned on", async () => {
  await openWithoutLocationGrant()

  await pressControl("switch", "Add location")

  expect(screen.getByRole("button", { name: "Allow location" })).toBeOnTheScreen()
})

it("warns while the location is on without its permission", async () => {
  await openWithoutLocationGrant()
  await pressControl("switch", "Add location")

  await pressButtons("Not now")

  expect(screen.getByText("Location isn’t allowed")).toBeOnTheScreen()
})
