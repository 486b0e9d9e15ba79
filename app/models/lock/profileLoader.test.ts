import { createRecording } from "@core/gesture/enrollment"
import { createProfile } from "@core/gesture/profile"
import { createSignatureSamples } from "@dev/samples/drawings"

import { createProfileLoader } from "./profileLoader"

const GESTURE = { ...createRecording("signature", createSignatureSamples("Z")), learnedSamples: [] }

it("spreads the work for a signature over several tasks", async () => {
  const waitFor = jest.fn(() => Promise.resolve())

  createProfileLoader({ waitFor })(GESTURE)
  await new Promise(setImmediate)

  expect(waitFor.mock.calls.length).toBeGreaterThan(5)
})

it("finishes a profile that is needed before its tasks have run", () => {
  const waitFor = () => new Promise(() => undefined)

  const getProfile = createProfileLoader({ waitFor })(GESTURE)

  expect(getProfile()).toEqual(createProfile(GESTURE.samples, GESTURE))
})
