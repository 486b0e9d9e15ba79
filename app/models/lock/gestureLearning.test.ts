import { MAX_POINT_COUNT } from "@core/gesture/drawing"
import { createRecording } from "@core/gesture/enrollment"
import { rotateDrawing, roundDrawing } from "@core/gesture/transforms"
import { createDrawing, createSamples } from "@dev/samples/drawings"
import formatV1 from "@dev/samples/formatV1.json"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  createTestApp,
  loadTestApp,
  lockPhone,
  restartStores,
  sendDrawing,
  sendPin,
  startStores,
  type TestApp,
} from "@test/support/stores"

import { LEARNING_DELAY_MS } from "./GestureStore"

function endAnimation({ unlockStore }: TestApp) {
  unlockStore.sendEvent({ type: "unlockAnimationEnded" })
  return jest.advanceTimersByTimeAsync(LEARNING_DELAY_MS)
}

async function unlockWithDrawing(app: TestApp, drawing = createDrawing("Z")) {
  await sendDrawing(app, drawing)
  await endAnimation(app)
}

function countLearnedSamples({ gestureStore }: TestApp) {
  return gestureStore.gestures[0].profile.learnedSamples.length
}

it("keeps the drawing of an unlock across a restart", async () => {
  const app = await startStores()

  await unlockWithDrawing(app)

  expect(countLearnedSamples(await restartStores(app))).toBe(1)
})

it("learns nothing before the unlock animation has ended", async () => {
  const app = await startStores()

  await sendDrawing(app, createDrawing("Z"))
  await jest.advanceTimersByTimeAsync(LEARNING_DELAY_MS)

  expect(countLearnedSamples(app)).toBe(0)
})

it("does not learn a drawing again at a later unlock by PIN", async () => {
  const app = await startStores()
  await unlockWithDrawing(app)
  await lockPhone(app)

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)
  await endAnimation(app)

  expect(countLearnedSamples(app)).toBe(1)
})

it("learns only the matching stroke of an attempt", async () => {
  const app = await startStores({ shapes: ["Z", "X"] })

  await unlockWithDrawing(app, [...createDrawing("O"), ...createDrawing("Z")])

  expect(app.gestureStore.gestures[0].learnedSamples).toEqual([createDrawing("Z")])
})

it.each([
  ["a rename", { name: "Zed" }, 1],
  ["a re-recording", createRecording("single", createSamples("O")), 0],
])("counts the learned samples after %s", async (_, changes, expectedCount) => {
  const app = await startStores()
  await unlockWithDrawing(app)

  await app.gestureStore.updateGesture("gesture-0", changes)

  expect(countLearnedSamples(app)).toBe(expectedCount)
})

it("does not restore a gesture that was deleted before learning", async () => {
  const app = await startStores({ shapes: ["Z", "O"] })
  await sendDrawing(app, createDrawing("Z"))

  await app.gestureStore.removeGesture("gesture-0")
  await endAnimation(app)

  expect(app.device.storage["gesture/gesture-0"]).toBeUndefined()
})

it("stores the longest signature with five learned samples in under 1 MB", async () => {
  const app = await startStores({ shapes: [] })
  const drawing = roundDrawing([
    Array.from({ length: MAX_POINT_COUNT }, (_, index) => ({
      x: 1_000 + index / 13,
      y: 1_200 + 100 * Math.sin(index / 300),
      t: 30 * index,
    })),
  ])
  await app.gestureStore.addGesture("Long", createRecording("signature", Array(5).fill(drawing)))

  for (let index = 0; index < 5; index++) {
    await unlockWithDrawing(app, drawing)
    await lockPhone(app)
  }

  expect(countLearnedSamples(app)).toBe(5)
  expect(app.device.storage[`gesture/${app.gestureStore.ids[0]}`].length).toBeLessThan(1_000_000)
})

describe("a gesture stored by release 1.0.0", () => {
  const openFixture = () => loadTestApp(createTestApp({ ...formatV1, grants: ALL_GRANTS }))

  it("unlocks at a tilt of 20 degrees", async () => {
    const app = await openFixture()

    await sendDrawing(app, rotateDrawing(createDrawing("Z"), 20))

    expect(app.device.isLocked).toBe(false)
  })

  it("learns from an unlock", async () => {
    const app = await openFixture()

    await unlockWithDrawing(app)

    expect(countLearnedSamples(app)).toBe(1)
  })
})
