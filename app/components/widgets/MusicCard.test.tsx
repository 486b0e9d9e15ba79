import { screen } from "@testing-library/react-native"

import { SERVICE_TIMEOUT_MS } from "@/models/widgets/serviceCall"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { advanceTime, changeDevice, pressButtons } from "@test/support/input"
import { renderMeasuredLockScreen } from "@test/support/lockLayout"
import { captureLoggedErrors } from "@test/support/loggedErrors"

function renderMusic(player = {}, options = {}) {
  return renderMeasuredLockScreen({
    player: { trackIndex: 0, playback: "playing", ...player },
    widgets: { isMusicEnabled: true },
    ...options,
  })
}

it.each(["Night Ferry", "The Lanterns"])("shows %s", async (text) => {
  await renderMusic()

  expect(screen.getByText(text)).toBeOnTheScreen()
})

it.each([
  ["by default", { widgets: {} }],
  ["without notification access", { grants: { ...ALL_GRANTS, notificationAccess: false } }],
])("is absent %s", async (_name, options) => {
  await renderMusic({}, options)

  expect(screen.queryByText("Night Ferry")).toBeNull()
})

it.each([
  ["Pause", { playback: "playing" }, { playback: "paused" }],
  ["Play", { playback: "paused" }, { playback: "playing" }],
  ["Next track", { trackIndex: 1 }, { trackIndex: 2 }],
  ["Previous track", { trackIndex: 1 }, { trackIndex: 0 }],
])("sends %s to the player", async (label, player, expectedPlayer) => {
  const app = await renderMusic(player)

  await pressButtons(label)

  expect(app.device.player).toMatchObject(expectedPlayer)
})

it("disables a command that the player does not offer", async () => {
  await renderMusic({ trackIndex: 2 })

  expect(screen.getByRole("button", { name: "Next track" })).toBeDisabled()
})

it("disappears when the player closes", async () => {
  const app = await renderMusic()

  await changeDevice(app, { player: null })

  expect(screen.queryByText("Night Ferry")).toBeNull()
})

it.each(["fail", "hang"])("reports a player that is set to %s", async (behavior) => {
  captureLoggedErrors()
  const app = await renderMusic()
  await changeDevice(app, { behaviors: { music: behavior } })

  await pressButtons("Pause")
  await advanceTime(SERVICE_TIMEOUT_MS)

  expect(screen.getByText("The player didn’t respond")).toBeOnTheScreen()
})
