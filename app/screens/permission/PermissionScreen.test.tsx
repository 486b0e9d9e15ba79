import { screen } from "@testing-library/react-native"

import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { advanceTime, pressButtons } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

import { ADVANCE_DELAY_MS } from "../onboarding/useAdvanceOnGrant"

const HEADLINE = "See who tried to get in"

async function openCameraScreen({ isGranted }: { isGranted: boolean }) {
  await renderHome({ grants: { ...ALL_GRANTS, camera: isGranted } })
  await pressButtons("Protection check", /^Camera/)
}

it("closes once its permission is granted", async () => {
  await openCameraScreen({ isGranted: false })

  await pressButtons("Allow camera")
  await advanceTime(ADVANCE_DELAY_MS)

  expect(screen.queryByText(HEADLINE)).toBeNull()
})

it("stays open for a permission that was granted before", async () => {
  await openCameraScreen({ isGranted: true })

  await advanceTime(ADVANCE_DELAY_MS)

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen()
})
