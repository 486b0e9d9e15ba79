import { screen } from "@testing-library/react-native"

import { drawShape } from "@test/support/input"
import { createOwnerState } from "@test/support/ownerState"
import { renderApp } from "@test/support/renderApp"
import { createTestApp } from "@test/support/stores"

it("shows no trail until the appearance has loaded", async () => {
  const app = createTestApp(createOwnerState({ shapes: ["X"] }))
  await app.rootStore.startup.loadLock()
  await renderApp(app)

  await drawShape("O")

  expect(screen.queryByTestId("trail")).not.toBeOnTheScreen()
})
