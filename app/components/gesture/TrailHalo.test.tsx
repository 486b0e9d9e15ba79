import { screen } from "@testing-library/react-native"

import { createOwnerState } from "@test/support/ownerState"
import { renderApp } from "@test/support/renderApp"
import { createTestApp, loadTestApp } from "@test/support/stores"

it.each([
  ["shows a halo on a dark wallpaper on Android 11", "forest", 30, 1],
  ["shows no halo on a light wallpaper", "peaks", 30, 0],
  ["shows no halo on Android 12", "forest", 31, 0],
])("%s", async (_title, bundledWallpaper, apiLevel, expectedCount) => {
  const app = createTestApp(createOwnerState({ shapes: ["X"], appearance: { bundledWallpaper } }))
  app.services.phoneInfo.apiLevel = apiLevel
  await loadTestApp(app)

  await renderApp(app)

  expect(screen.queryAllByTestId("trail-halo")).toHaveLength(expectedCount)
})
