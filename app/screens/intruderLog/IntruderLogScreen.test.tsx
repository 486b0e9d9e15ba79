import { screen } from "@testing-library/react-native"

import { changeDevice, drawShape, openTab, pressButtons } from "@test/support/input"
import { failAndUnlock } from "@test/support/intrusion"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { MINUTE_MS, type OwnerOptions, START_TIME } from "@test/support/ownerState"
import { renderHome, renderLockScreen } from "@test/support/renderApp"

const DAY_MS = 24 * 60 * MINUTE_MS
const TWO_EVENTS = {
  events: ["/photos/a", "/photos/b"].map((path) => ({ photos: [{ path, takenAt: null }] })),
  files: { "/photos/a": "a", "/photos/b": "b" },
}

async function openLog(options?: OwnerOptions) {
  const app = await renderHome(options)
  await openTab("Intruder", "All records")
  return app
}

it("has an empty state", async () => {
  await openLog()

  expect(screen.getByText("No intruders recorded.")).toBeOnTheScreen()
})

it("leads from its empty state to the capture settings after a notice opened it", async () => {
  await renderLockScreen({ events: [{ isNew: true }, { isNew: true }] })
  await drawShape("Z")

  await pressButtons("View", "Delete all", "Delete", "Capture settings")

  expect(screen.getByRole("switch", { name: "Take a photo" })).toBeOnTheScreen()
})

it("groups the events by day", async () => {
  await openLog({
    events: [0, 0, 1, 3, 10].map((dayCount) => ({ occurredAt: START_TIME - dayCount * DAY_MS })),
  })

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children)

  expect(headings).toEqual([
    "Intruder log",
    "Today",
    "Yesterday",
    "Tuesday, 5 January",
    "29 December 2026",
  ])
})

it("names both methods of an event", async () => {
  await openLog({ events: [{ attemptCounts: { gesture: 5, recovery: 1 } }] })

  expect(screen.getByText("5 gestures, 1 recovery PIN")).toBeOnTheScreen()
})

it("clears the New badges once the owner has left it", async () => {
  await openLog({ events: [{ isNew: true }] })

  await pressButtons("Back")

  expect(screen.queryByText("New")).not.toBeOnTheScreen()
})

describe("Delete all", () => {
  it("deletes every photo", async () => {
    const app = await openLog(TWO_EVENTS)

    await pressButtons("Delete all", "Delete")

    expect(app.device.files).toEqual({})
  })

  it("deletes a photo that no event lists", async () => {
    const app = await openLog({ events: [{}] })
    await changeDevice(app, { files: { "/photos/unlisted": "a" } })

    await pressButtons("Delete all", "Delete")

    expect(app.device.files).toEqual({})
  })

  it.each([
    ["storage", /^That change couldn’t be saved/],
    ["files", /^Some records couldn’t be deleted/],
  ])("reports a failure of %s", async (service, expectedMessage) => {
    captureLoggedErrors()
    await openLog({ ...TWO_EVENTS, behaviors: { [service]: "fail" } })

    await pressButtons("Delete all", "Delete")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it("cannot be confirmed after the phone has been locked", async () => {
    const app = await openLog(TWO_EVENTS)
    await pressButtons("Delete all")

    await failAndUnlock(app, "Dismiss")

    expect(screen.queryByText("Delete all records?")).not.toBeOnTheScreen()
  })
})
