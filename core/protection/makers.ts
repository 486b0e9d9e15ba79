/** Settings of a phone maker's own that stop the lock. No API reads them. */
export const MAKER_STEPS = [
  "popupWindows",
  "autostart",
  "neverSleeping",
  "backgroundActivity",
  "appLaunch",
] as const
export type MakerStep = (typeof MAKER_STEPS)[number]

export type Maker = { name: string; steps: MakerStep[] }

const MAKERS: Maker[] = [
  { name: "Xiaomi", steps: ["popupWindows", "autostart"] },
  { name: "Redmi", steps: ["popupWindows", "autostart"] },
  { name: "Poco", steps: ["popupWindows", "autostart"] },
  { name: "Samsung", steps: ["neverSleeping"] },
  { name: "Oppo", steps: ["backgroundActivity"] },
  { name: "OnePlus", steps: ["backgroundActivity"] },
  { name: "Realme", steps: ["backgroundActivity"] },
  { name: "Vivo", steps: ["backgroundActivity"] },
  { name: "Huawei", steps: ["appLaunch"] },
  { name: "Honor", steps: ["appLaunch"] },
]

/** Returns undefined when `manufacturer`, Android's Build.MANUFACTURER, needs no steps. */
export function findMaker(manufacturer: string): Maker | undefined {
  const normalizedManufacturer = manufacturer.trim().toLowerCase()
  return MAKERS.find(({ name }) => normalizedManufacturer.startsWith(name.toLowerCase()))
}

export function isMakerStep(checkId: string): checkId is MakerStep {
  return MAKER_STEPS.some((step) => step === checkId)
}
