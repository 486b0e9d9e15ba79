import { screen } from "@testing-library/react-native"

import { createAlert } from "@core/mail/mailAlert"
import { openTab, pressButtons, pressControl } from "@test/support/input"
import { EMAIL_SETTINGS, MINUTE_MS, type OwnerOptions, START_TIME } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

const DAY_MS = 24 * 60 * MINUTE_MS
const TWO_EVENTS = {
  events: [
    { attemptCounts: { gesture: 6 }, photoPaths: ["/photos/a", "/photos/b"] },
    { photoPaths: ["/photos/c"] },
  ],
  files: { "/photos/a": "a", "/photos/b": "b", "/photos/c": "c" },
}

async function openLog(options?: OwnerOptions) {
  const app = await renderHome(options)
  await openTab("Intruder", "Intruder log")
  return app
}

it("has an empty state", async () => {
  await openLog()

  expect(screen.getByText("No intruders recorded.")).toBeOnTheScreen()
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

it("marks the events seen once the owner has left it", async () => {
  const app = await openLog({ events: [{ seen: false }] })

  await pressButtons("Back")

  expect(app.intruderLogStore.unseenEvents).toEqual([])
})

it("deletes every photo on Delete all", async () => {
  const app = await openLog(TWO_EVENTS)

  await pressButtons("Delete all", "Delete")

  expect(Object.keys(app.device.files)).toEqual([])
})

it("deletes a photo that no event lists on Delete all", async () => {
  const app = await openLog({ events: [{}], files: { "/photos/unlisted": "a" } })

  await pressButtons("Delete all", "Delete")

  expect(Object.keys(app.device.files)).toEqual([])
})

it("keeps the records whose photos cannot be deleted", async () => {
  const app = await openLog({ ...TWO_EVENTS, behaviors: { files: "fail" } })

  await pressButtons("Delete all", "Delete")

  expect(screen.getByText(/^A photo couldn’t be deleted/)).toBeOnTheScreen()
  expect(app.intruderLogStore.events).toHaveLength(2)
})

describe("an event", () => {
  it("shows a later photo at full size", async () => {
    await openLog(TWO_EVENTS)
    await pressButtons("Gesture · 6 attempts")

    await pressControl("radio", "Photo 2 of 2")

    const photo = screen.getByRole("img", { name: "Front-camera photo" })
    expect(photo.findByType("Image").props.source).toEqual({ uri: "b" })
  })

  it("is deleted without the others", async () => {
    const app = await openLog(TWO_EVENTS)

    await pressButtons("Gesture · 6 attempts", "Delete record", "Delete")

    expect(screen.getByText(/attempts/)).toHaveTextContent("Gesture · 3 attempts")
    expect(Object.keys(app.device.files)).toEqual(["/photos/c"])
  })

  it("sends a failed alert again", async () => {
    const alerts = [{ ...createAlert("alert", null, START_TIME), status: "failed", tryCount: 6 }]
    await openLog({ events: [{ alerts }], intruderSettings: EMAIL_SETTINGS })

    await pressButtons("Failed", "Send again")

    expect(screen.getByText("Sent")).toBeOnTheScreen()
  })
})
