import { Image } from "react-native"
import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { advanceTime, drawShape, pressButtons, turnScreenOffAndOn } from "@test/support/input"
import { failAndUnlock } from "@test/support/intrusion"
import { captureLoggedErrors } from "@test/support/loggedErrors"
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

it("shows the photo on which the record opens", async () => {
  const photos = ["/photos/a", "/photos/b"].map((path) => ({ path, takenAt: null }))
  const files = { "/photos/a": "a", "/photos/b": "b" }
  const { services } = await renderLockScreen({ events: [{ isNew: true, photos }], files })

  await drawShape("Z")

  const image = screen.getByRole("img", { name: "Front-camera photo" }).findByType(Image)
  expect(image.props.source.uri).toBe(services.fileStore.getUri("/photos/a"))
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

describe("View on a notice about three events", () => {
  const events = [3, 4, 5].map((gesture) => ({ attemptCounts: { gesture }, isNew: true }))

  it("opens the log, where all three are New", async () => {
    await unlockWithEvents(events)

    await pressButtons("View")

    expect(screen.getAllByText("New")).toHaveLength(3)
  })

  it("leaves the others New after one has been opened", async () => {
    await unlockWithEvents(events)

    await pressButtons("View", "Gesture · 4 attempts", "Back")

    expect(screen.getAllByText("New")).toHaveLength(2)
  })
})

describe("That was me", () => {
  it("is not offered for an older event", async () => {
    await unlockWithEvents()

    expect(screen.queryByRole("button", { name: "That was me" })).not.toBeOnTheScreen()
  })

  it.each([
    [19_000, true],
    [21_000, false],
  ])(
    "is offered %i ms after an unlock that followed the failures by 40 s: %s",
    async (durationMs, isOffered) => {
      await renderLockScreen()
      for (const shape of ["O", "O", "O"] as const) await drawShape(shape)
      await advanceTime(40_000)
      await drawShape("Z")

      await advanceTime(durationMs)

      expect(screen.queryByRole("button", { name: "That was me" }) !== null).toBe(isOffered)
    }
  )

  it("deletes the event", async () => {
    const app = await renderLockScreen()

    await failAndUnlock(app, "That was me")

    expect(app.intruderLogStore.events).toEqual([])
  })

  it("dismisses the lock", async () => {
    const app = await renderLockScreen()

    await failAndUnlock(app, "That was me")

    expect(app.device.isLockVisible).toBe(false)
  })

  it("says when the deletion was not stored", async () => {
    captureLoggedErrors()
    const app = await renderLockScreen({ behaviors: { storage: "fail" } })

    await failAndUnlock(app, "That was me")

    expect(screen.getByText("The record couldn’t be deleted. Try again.")).toBeOnTheScreen()
  })
})
