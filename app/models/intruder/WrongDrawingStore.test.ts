import { MAX_POINT_COUNT } from "@core/gesture/drawing"
import { createDrawing } from "@dev/samples/drawings"
import {
  failAttempts,
  flushPromises,
  restartStores,
  sendDrawing,
  sendPin,
  startStores,
} from "@test/support/stores"

it("restores an event's drawings, those below the threshold included", async () => {
  const app = await startStores()
  await failAttempts(app, 4)
  const { id } = app.intruderLogStore.latestEvent
  const { wrongDrawingStore } = await restartStores(app)

  await wrongDrawingStore.loadDrawings(id)

  expect(wrongDrawingStore.getDrawings(id)).toHaveLength(4)
})

it("keeps every stored value under 1 MB after ten drawings of the maximum size", async () => {
  const app = await startStores()
  const spiral = Array.from({ length: MAX_POINT_COUNT }, (_, index) => ({
    x: 180 + (index / 27) * Math.cos(index / 20),
    y: 400 + (index / 27) * Math.sin(index / 20),
    t: index * 8.333,
  }))

  for (let index = 0; index < 10; index++) await sendDrawing(app, [spiral])

  const { id } = app.intruderLogStore.latestEvent
  const lengths = Object.values(app.device.storage).map((json) => json.length)
  expect(app.wrongDrawingStore.getDrawings(id)).toHaveLength(10)
  expect(Math.max(...lengths)).toBeLessThan(1_000_000)
})

it("discards the owner's near misses at the unlock", async () => {
  const app = await startStores()
  await failAttempts(app, 2)

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device.storage.capture).not.toContain('"x"')
})

it("stores no wrong PIN", async () => {
  const app = await startStores({ intruderSettings: { threshold: 1 } })

  await sendPin(app, "recovery", "86420975")

  expect(app.intruderLogStore.eventCount).toBe(1)
  expect(JSON.stringify(app.device.storage)).not.toContain("86420975")
})

it("deletes the drawings with their event", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  const event = app.intruderLogStore.latestEvent

  await app.intruderLogStore.deleteEvents([event])
  await flushPromises()

  expect(app.device.storage).not.toHaveProperty([`wrongDrawings/${event.id}`])
})
