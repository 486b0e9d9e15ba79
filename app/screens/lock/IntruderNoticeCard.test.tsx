import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { advanceTime, drawShape, pressButtons, turnScreenOffAndOn } from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

async function unlockWithEvents(events = [{ isNew: true }], intruderSettings = {}) {
  const app = await renderLockScreen({ events, intruderSettings })
  await drawShape("Z")
  return app
}

it("uses the singular for one attempt", async () => {
  await unlockWithEvents([{ attemptCounts: { gesture: 1 }, isNew: true }])

  expect(screen.getByText("Someone tried to unlock your phone (1 attempt)")).toBeOnTheScreen()
})

it("totals the attempts of the unseen events only", async () => {
  await unlockWithEvents([
    { attemptCounts: { gesture: 3 }, isNew: true },
    { attemptCounts: { gesture: 4 }, isNew: true },
    { attemptCounts: { gesture: 9 } },
  ])

  expect(screen.getByText("Someone tried to unlock your phone (7 attempts)")).toBeOnTheScreen()
})

it("has no timeout", async () => {
  await unlockWithEvents()

  await advanceTime(60_000)

  expect(screen.getByRole("button", { name: "View" })).toBeOnTheScreen()
})

it("opens the event on View", async () => {
  await unlockWithEvents()

  await pressButtons("View")

  expect(screen.getByText("8:35 pm")).toBeOnTheScreen()
})

it("is replaced by the canvas when the phone locks again", async () => {
  const app = await unlockWithEvents()

  await turnScreenOffAndOn(app)

  expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
})

it("leaves the event for the tab's badge when the notice is off", async () => {
  await unlockWithEvents([{ isNew: true }], { notifyOnUnlock: false })

  await advanceTime(durationsMs.unlock)

  expect(screen.getByRole("tab", { name: "Intruder, 1 new" })).toBeOnTheScreen()
})
