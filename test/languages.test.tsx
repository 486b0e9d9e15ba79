import { screen } from "@testing-library/react-native"

import { applyLanguage, i18n } from "@/i18n"
import { de } from "@/i18n/de"
import { en } from "@/i18n/en"
import { es } from "@/i18n/es"
import { fr } from "@/i18n/fr"
import { pt } from "@/i18n/pt"
import { describeLocation } from "@/utils/describeEvent"

import { changeDevice, openTab, pressControl, pressKeys } from "./support/input"
import { captureWithEmail } from "./support/mail"
import { START_TIME } from "./support/ownerState"
import { renderHome, renderLockScreen } from "./support/renderApp"
import { flushPromises, startStores } from "./support/stores"

const TIME_PIN_OPTIONS = { settings: { unlockMode: "timePin" }, timePin: { preset: "revAll" } }

it.each([
  ["de-AT", de.lock.drawPrompt, /Freitag.* 8\. Januar/],
  ["es-MX", es.lock.drawPrompt, /viernes.* 8 de enero/],
  ["fr-CA", fr.lock.drawPrompt, /vendredi.* 8 janvier/],
  ["pt-PT", pt.lock.drawPrompt, /sexta-feira.* 8 de janeiro/],
  ["en-US", en.lock.drawPrompt, /Friday, January 8/],
  ["ja-JP", en.lock.drawPrompt, /Friday, 8 January/],
])("on a %s phone, shows %j and the date %s on the lock", async (languageTag, prompt, date) => {
  await renderLockScreen({ languageTag })

  expect(screen.getByText(prompt)).toBeOnTheScreen()
  expect(screen.getByText(date)).toBeOnTheScreen()
})

describe("a change to German", () => {
  const GERMAN = { languageTag: "de-DE" }

  it.each([de.lock.drawPrompt, /8\. Januar/])("shows %s on the mounted lock", async (text) => {
    const app = await renderLockScreen()

    await changeDevice(app, GERMAN)

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it("applies to the lock's hint", async () => {
    const app = await renderLockScreen()
    await pressControl("switch", "Torch")

    await changeDevice(app, GERMAN)

    expect(screen.getByText(de.widgets.torch.holdToTurnOn)).toBeOnTheScreen()
  })

  it("applies to the rows of the open log", async () => {
    const occurredAt = new Date(2026, 11, 4).getTime()
    const app = await renderHome({ events: [{ occurredAt }] })
    await openTab("Intruder", /^All records/)

    await changeDevice(app, GERMAN)

    expect(screen.getByText("4. Dezember 2026")).toBeOnTheScreen()
  })

  it("keeps the digits that have been typed", async () => {
    const app = await renderLockScreen(TIME_PIN_OPTIONS)
    await pressKeys(..."53")

    await changeDevice(app, GERMAN)
    await pressKeys(..."90")

    expect(app.device.isLocked).toBe(false)
  })

  it("applies to a queued alert, with no screen mounted", async () => {
    const app = await captureWithEmail({ isAirplaneMode: true })

    app.updateDevice(GERMAN)
    app.updateDevice({ isAirplaneMode: false })
    await flushPromises()

    expect(app.device.outbox).toMatchObject([
      {
        subject: de.intruder.headline.unlock_other.replace("{{count}}", "3"),
        body: expect.stringContaining("8. Januar 2027"),
      },
    ])
  })
})

it.each([
  ["de-DE", true],
  ["es-MX", false],
  ["fr-FR", true],
  ["pt-BR", true],
  ["en-US", true],
  ["ar-EG", true],
])("accepts the same time PIN on a %s phone with is24Hour = %s", async (languageTag, is24Hour) => {
  const app = await renderLockScreen({ ...TIME_PIN_OPTIONS, languageTag, is24Hour })

  await pressKeys(..."5390")

  expect(app.device.isLocked).toBe(false)
})

it.each([
  ["the accuracy with a decimal comma", "1,3"],
  ["the map's coordinates with decimal points", "query=52.52000%2C13.40500"],
])("in German, formats %s", (_description, expectedText) => {
  applyLanguage(["de-DE"])
  const position = { latitude: 52.52, longitude: 13.405, accuracyM: 1_250 }

  const text = describeLocation({ kind: "found", locatedAt: START_TIME, ...position })

  expect(text).toContain(expectedText)
})

it.each([
  ["es-ES", es],
  ["fr-FR", fr],
  ["pt-BR", pt],
])("in %s, has a plural form for a million", (languageTag, { keypad }) => {
  applyLanguage([languageTag])

  const text = i18n.t("keypad.digitCount", { count: 1_000_000 })

  expect(text).toBe(keypad.digitCount_many.replace("{{count}}", "1000000"))
})

it("uses the French singular for 0 in an engine that lacks Intl.PluralRules, as Hermes does", () => {
  const { PluralRules } = Intl
  Object.assign(Intl, { PluralRules: undefined })
  let text

  jest.isolateModules(() => {
    const isolated = jest.requireActual("@/i18n")
    isolated.applyLanguage(["fr-FR"])
    text = isolated.i18n.t("keypad.digitCount", { count: 0 })
  })
  Object.assign(Intl, { PluralRules })

  expect(text).toBe(fr.keypad.digitCount_one.replace("{{count}}", "0"))
})

it.each(["$t(common.save)", "{{name}}", "$& <b>"])(
  "inserts the gesture name %j as typed",
  (name) => {
    applyLanguage(["en-GB"])

    expect(i18n.t("gestures.deleteTitle", { name })).toBe(`Delete “${name}”?`)
  }
)

it("searches Unsplash for the English name of a translated topic", async () => {
  const app = await startStores({ languageTag: "de-DE" })
  const searchPhotos = jest.spyOn(app.services.wallpaperSearch, "searchPhotos")

  await app.wallpaperSearchStore.searchPhotos(de.unsplash.topic.nightSky)

  expect(searchPhotos).toHaveBeenCalledWith("Night sky", 1)
})
