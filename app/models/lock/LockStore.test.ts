import { startStores } from "@test/support/stores"

it("turns the lock off when the deletions of the last two gestures overlap", async () => {
  const app = await startStores({ shapes: ["Z", "O"] })
  app.updateDevice({ isLocked: false })

  await Promise.all(app.gestureStore.ids.map((id) => app.lockStore.deleteGesture(id)))

  expect(app.lockStore.isEnabled).toBe(false)
})
