import { screen } from "@testing-library/react-native"

import { fillField, pressButtons } from "@test/support/input"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

async function openManager(options?: OwnerOptions) {
  const app = await renderHome(options)
  await pressButtons("Gestures")
  return app
}

it("has an empty state", async () => {
  await openManager({ shapes: [] })

  expect(screen.getByText("No gestures yet – draw your first one.")).toBeOnTheScreen()
})

it("refuses a 21st gesture", async () => {
  await openManager({ shapes: Array(20).fill("Z") })

  await pressButtons("Add gesture")

  expect(screen.getByText("You can keep 20 gestures. Delete one to add another.")).toBeOnTheScreen()
})

it.each([
  ["  My   zed ", "My zed"],
  ["😀".repeat(30), "😀".repeat(30)],
  ["x".repeat(31), "Use 30 characters or fewer."],
  ["   ", "Enter a name."],
  ["❤️".repeat(16), "❤️".repeat(16)],
  ["\u200B", "Enter a name."],
])("after renaming to %j, shows %j", async (name, expectedText) => {
  await openManager()
  await pressButtons("Options for Z", "Rename")

  fillField("Name", name)
  await pressButtons("Save")

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("keeps the lock on when another gesture remains", async () => {
  const app = await openManager({ shapes: ["Z", "X"] })

  await pressButtons("Options for Z", "Delete", "Delete")

  expect(app.gestureStore.gestures).toMatchObject([{ name: "X" }])
  expect(app.device.isLockEnabled).toBe(true)
})

describe("deleting the last gesture in Both", () => {
  const options = { timePin: {}, settings: { unlockMode: "both" } }

  it("says that Time PIN remains", async () => {
    await openManager(options)

    await pressButtons("Options for Z", "Delete")

    expect(screen.getByText(/Time PIN remains/)).toBeOnTheScreen()
  })

  it("continues with Time PIN", async () => {
    const app = await openManager(options)

    await pressButtons("Options for Z", "Delete", "Delete")

    expect([app.device.isLockEnabled, app.lockSettings.value.unlockMode]).toEqual([true, "timePin"])
  })
})

it("says that a duplicate still matches before a gesture is deleted", async () => {
  await renderHome({ shapes: ["Z", "Z"] })

  await pressButtons("Gestures", "Options for Z", "Delete")

  expect(screen.getByText("The same drawing will still match “Z”.")).toBeOnTheScreen()
})
