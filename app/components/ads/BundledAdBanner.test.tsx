import { screen } from "@testing-library/react-native"

import { pressButtons } from "@test/support/input"
import { renderApp } from "@test/support/renderApp"
import { startStores } from "@test/support/stores"

import { BundledAdBanner } from "./BundledAdBanner"

async function renderHomeWithAds(options = {}) {
  const app = await startStores({ isLockEnabled: false, ...options })
  await renderApp({ ...app, services: { ...app.services, AdBanner: BundledAdBanner } })
}

it("opens the recorder with Signature selected", async () => {
  await renderHomeWithAds()

  await pressButtons(/Sign to unlock/)

  expect(screen.getByRole("radio", { name: "Signature" })).toBeChecked()
})

it("promotes another feature to an owner who has a signature", async () => {
  await renderHomeWithAds({ signatureShapes: ["loops"] })

  expect(screen.getByText("Try Time PIN")).toBeOnTheScreen()
})

it("shows no ad to an owner who uses every promoted feature", async () => {
  const appearance = { bundledWallpaper: "dusk" }

  await renderHomeWithAds({ signatureShapes: ["loops"], timePin: {}, appearance })

  expect(screen.getByRole("switch", { name: "Lock enabled" })).toBeOnTheScreen()
  expect(screen.queryByText("Ad")).not.toBeOnTheScreen()
})
