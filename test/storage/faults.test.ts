import { encodeValue } from "@core/storage/storedFormat"
import { DEFAULT_WIDGET_SETTINGS } from "@/models/widgets/widgetSettings"
import formatV1 from "@dev/samples/formatV1.json"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { captureLoggedErrors } from "../support/loggedErrors"
import {
  createTestApp,
  flushPromises,
  loadTestApp,
  restartStores,
  sendPin,
  submitFallbackPin,
  type TestApp,
} from "../support/stores"

/** A change to each kind of stored key. */
const MUTATIONS = {
  settings: (app: TestApp) => app.lockSettings.updateValue({ shuffleKeypad: false }),
  timePin: ({ timePinSettings }: TestApp) =>
    timePinSettings.updateValue({ config: { ...timePinSettings.value.config, preset: "swap" } }),
  attempts: (app: TestApp) => submitFallbackPin(app, { isAccepted: false }),
  appearance: (app: TestApp) => app.appearanceSettings.updateValue({ trailWidth: 9 }),
  widgets: (app: TestApp) => app.widgetSettings.updateValue({ isMusicEnabled: true }),
  intruderSettings: (app: TestApp) => app.intruderSettings.updateValue({ threshold: 9 }),
  capture: (app: TestApp) => submitFallbackPin(app, { isAccepted: false }),
  "gesture/z": (app: TestApp) =>
    app.gestureStore.updateGesture("z", { name: "Zed" }).catch(() => undefined),
  "intruderEvent/event-0": (app: TestApp) =>
    app.intruderLogStore.updateEvent("event-0", () => ({ isNew: false })),
  intruderNotice: (app: TestApp) => app.noticeStore.consumeNotice(),
}

const CORRUPTIONS = {
  "truncated JSON": (json: string) => json.slice(0, -10),
  "a wrong shape": () => JSON.stringify({ version: 1, value: { unexpected: true } }),
  "wrong property types": (json: string) =>
    json.replace(/:(true|false|\d+)(?!,"value")/g, ':"text"'),
}

let loggedErrors: string[]
/** The fixture's keys after their migration, and a key that format 1 lacks. */
let validValues: Record<string, string>

beforeEach(async () => {
  loggedErrors = captureLoggedErrors()
  validValues = {
    ...(await loadTestApp(createTestApp(formatV1))).device.storage,
    widgets: encodeValue(DEFAULT_WIDGET_SETTINGS),
  }
})

function startWithValue(key: string, json: string) {
  return loadTestApp(createTestApp({ ...formatV1, storage: { ...validValues, [key]: json } }))
}

describe.each(Object.entries(MUTATIONS))("the key %s", (key, mutateValue) => {
  describe.each(Object.entries(CORRUPTIONS))("with %s", (_name, corruptJson) => {
    function startApp() {
      return startWithValue(key, corruptJson(validValues[key]))
    }

    it("stays locked", async () => {
      const app = await startApp()

      expect(app.device.isLocked).toBe(true)
    })

    it("opens with the recovery PIN", async () => {
      const app = await startApp()

      await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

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
        ...validValues,
        [key]: key === "intruderSettings" ? expect.stringContaining('"enabled":false') : undefined,
        intruderNotice: expect.any(String),
        gestureIndex: expect.any(String),
        [reportedKey]: corruptJson(validValues[key]),
      })
    })

    it("is logged", async () => {
      await startApp()

      expect(loggedErrors).toEqual([expect.stringContaining(`Decoding "${key}" failed`)])
    })
  })

  describe("with a newer format", () => {
    const newerJson = JSON.stringify({ version: 99, value: { newField: true } })

    it("opens with the recovery PIN", async () => {
      const app = await startWithValue(key, newerJson)

      await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

      expect(app.device.isLocked).toBe(false)
    })

    it("stays where it is", async () => {
      const app = await startWithValue(key, newerJson)

      await mutateValue(app)
      await flushPromises()

      expect(app.device.storage[key]).toBe(newerJson)
    })

    it("is reported", async () => {
      const app = await startWithValue(key, newerJson)

      expect(app.storageStatusStore.getProtectedKeys("newerFormat")).toEqual([key])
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

      expect(app.storageStatusStore.hasUnsavedChanges).toBe(true)
    })

    it("opens with the recovery PIN", async () => {
      const app = await failWrite()

      await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

      expect(app.device.isLocked).toBe(false)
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

      expect(app.device.storage[key]).not.toBe(validValues[key])
    })
  })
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

    expect(app.mailAccountStore.accountStatus).toBe("unreadable")
  }
)
