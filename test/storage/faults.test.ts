import formatV1 from "@dev/samples/formatV1.json"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import {
  createTestApp,
  failAttempts,
  flushPromises,
  loadTestApp,
  restartStores,
  type TestApp,
} from "../support/stores"

/** A change to each kind of stored key. */
const MUTATIONS = {
  settings: (app: TestApp) => app.settingsStore.setShuffleKeypad(false),
  timePassword: ({ timePinStore }: TestApp) =>
    timePinStore.setConfig({ ...timePinStore.config, preset: "swap" }),
  attempts: (app: TestApp) => failAttempts(app, 1),
  appearance: (app: TestApp) => app.appearanceStore.updateAppearance({ trailWidth: 9 }),
  intruderSettings: (app: TestApp) => app.intruderSettingsStore.setThreshold(9),
  capture: (app: TestApp) => failAttempts(app, 1),
  "gesture/z": (app: TestApp) => app.gestureStore.updateGesture("z", { name: "Zed" }),
  "intruderEvent/event-0": (app: TestApp) =>
    app.intruderLogStore.updateEvent("event-0", () => ({ seen: true })),
}

const CORRUPTIONS = {
  "truncated JSON": (json: string) => json.slice(0, -10),
  "a wrong shape": () => JSON.stringify({ version: 1, value: { unexpected: true } }),
  "wrong property types": (json: string) =>
    json.replace(/:(true|false|\d+)(?!,"value")/g, ':"text"'),
  "a newer format version": (json: string) => json.replace('"version":1', '"version":2'),
}

describe.each(Object.entries(MUTATIONS))("the key %s", (key, mutateValue) => {
  const { [key]: validJson, ...otherValues } = formatV1.storage

  describe.each(Object.entries(CORRUPTIONS))("with %s", (_name, corruptJson) => {
    function startApp() {
      return loadTestApp(
        createTestApp({ ...formatV1, storage: { ...otherValues, [key]: corruptJson(validJson) } })
      )
    }

    it("stays locked", async () => {
      const app = await startApp()

      expect(app.device.isLocked).toBe(true)
    })

    it("opens with the recovery PIN", async () => {
      const app = await startApp()

      app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

      expect(app.device.isLocked).toBe(false)
    })

    it("is still reported after a restart", async () => {
      const app = await restartStores(await startApp())

      expect(app.storageStatusStore.unacknowledgedKeys).toEqual([expect.stringContaining(key)])
    })

    it("quarantines only that value", async () => {
      const app = await startApp()

      const [reportedKey] = app.storageStatusStore.unacknowledgedKeys

      expect({ ...app.device.storage }).toEqual({
        ...otherValues,
        [reportedKey]: corruptJson(validJson),
      })
    })
  })

  describe("with a write that fails", () => {
    async function failWrite() {
      const app = await loadTestApp(createTestApp(formatV1))
      const { setItem } = app.services.storage
      const setItemSpy = jest
        .spyOn(app.services.storage, "setItem")
        .mockImplementation((itemKey, value) =>
          itemKey === key ? Promise.reject(new Error("disk full")) : setItem(itemKey, value)
        )
      await mutateValue(app)
      await flushPromises()
      return { ...app, setItemSpy }
    }

    it("reports the failure", async () => {
      const app = await failWrite()

      expect(app.storageStatusStore.failedFlushCount).toBeGreaterThan(0)
    })

    it("opens with the recovery PIN", async () => {
      const app = await failWrite()

      expect(app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)).toBe("accepted")
    })

    it("still writes the other keys", async () => {
      const app = await failWrite()

      app.gestureStore.updateGesture("cross", { name: "Renamed" })
      await flushPromises()

      expect(app.device.storage["gesture/cross"]).toContain("Renamed")
    })

    it("writes the value once storage recovers", async () => {
      const app = await failWrite()
      app.setItemSpy.mockRestore()

      await app.storageStatusStore.flushWrites()

      expect(app.device.storage[key]).not.toBe(validJson)
    })
  })
})

it("does not fall back to the Normal preset when the time PIN is unreadable", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { ...formatV1.storage, timePassword: "{" } })
  )

  app.unlockStore.submitTimePin("0935")

  expect(app.device.isLocked).toBe(true)
})

it("does not overwrite an unreadable value that could not be copied", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { appearance: "{" }, behaviors: { storage: "fail" } })
  )
  app.updateDevice({ behaviors: {} })

  MUTATIONS.appearance(app)
  await flushPromises()

  expect(app.device.storage.appearance).toBe("{")
})

it.each(Object.entries(CORRUPTIONS))(
  "reports a sending account with %s",
  async (_name, corruptJson) => {
    const app = await loadTestApp(
      createTestApp({
        ...formatV1,
        secrets: { smtpAccount: corruptJson(formatV1.secrets.smtpAccount) },
      })
    )

    expect(app.mailAccountStore.isUnreadable).toBe(true)
  }
)

describe("storage that cannot be read at all", () => {
  function startApp() {
    const app = createTestApp(formatV1)
    jest.spyOn(app.services.storage, "getMany").mockRejectedValue(new Error("I/O error"))
    jest.spyOn(app.services.storage, "getAllKeys").mockRejectedValue(new Error("I/O error"))
    return loadTestApp(app)
  }

  it("opens with the recovery PIN", async () => {
    const app = await startApp()

    expect(app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)).toBe("accepted")
  })

  it("is not overwritten with defaults", async () => {
    const app = await startApp()

    MUTATIONS.appearance(app)
    await failAttempts(app, 1)

    expect({ ...app.device.storage }).toEqual(formatV1.storage)
  })
})

it("accepts no gesture when the unlock mode is unreadable", async () => {
  const app = await loadTestApp(
    createTestApp({ ...formatV1, storage: { ...formatV1.storage, settings: "{" } })
  )

  app.unlockStore.submitGesture({ kind: "match", gesture: app.gestureStore.gestures[0] })

  expect(app.device.isLocked).toBe(true)
})
