import { autorun } from "mobx"
import type { ReactNode } from "react"
import { createRoot } from "react-dom/client"

import { BundledAdBanner } from "@/components/ads/BundledAdBanner"
import { createRootStore, type RootStore } from "@/models/RootStore"
import { RootStoreContext } from "@/models/useRootStore"
import type { Services } from "@/services/Services"
import { ServicesContext } from "@/services/useServices"

import { type Device, updateDevice } from "./device"
import { createBrowserImageReader } from "./preview/browserImageReader"
import {
  createBrowserPickers,
  createBrowserSoundPlayer,
  CssLinearGradient,
} from "./preview/browserServices"
import { bootStoredDevice, saveDevice } from "./preview/deviceDatabase"
import { DevicePanel } from "./preview/DevicePanel"
import { Phone } from "./preview/Phone"
import { simulateFontScale } from "./preview/simulateFontScale"
import { suppressRetargetedClicks } from "./preview/suppressRetargetedClicks"
import { loadSampleOwner } from "./samples/sampleOwner"
import { createStandIns } from "./standIns/createStandIns"

// "?reset" and "&sampleOwner" apply once, so that a reload keeps the data.
const options = new URLSearchParams(location.search)
history.replaceState(null, "", location.pathname)

const device = await bootStoredDevice({ isReset: options.has("reset") })
const services: Services = {
  ...createStandIns(device, () => rootStore.intruder.runMailTask()),
  imageReader: createBrowserImageReader(device),
  pickers: createBrowserPickers(device),
  soundPlayer: createBrowserSoundPlayer(device),
  AdBanner: BundledAdBanner,
  LinearGradient: CssLinearGradient,
}
const rootStore: RootStore = createRootStore(services)
await rootStore.startup.loadStores()
if (options.has("sampleOwner")) await loadSampleOwner(rootStore, device)

renderInto(
  document.getElementById("phone"),
  <Phone device={device} rootStore={rootStore} services={services} />
)
renderInto(parent.document.getElementById("panel"), <DevicePanel device={device} />)
autorun(updateFrame)
simulateFontScale(device)
suppressRetargetedClicks()

// For the Playwright tests and the browser's console.
Object.assign(window, {
  preview: {
    rootStore,
    services,
    saveDevice: () => saveDevice(device),
    updateDevice: (changes: Partial<Device>) => updateDevice(device, changes),
  },
})

/** The panel's element outlives this frame, so each root gets a new child of `parentElement`. */
function renderInto(parentElement: HTMLElement | null, content: ReactNode): void {
  if (!parentElement) return
  const container = parentElement.ownerDocument.createElement("div")
  parentElement.replaceChildren(container)
  createRoot(container).render(
    <ServicesContext value={services}>
      <RootStoreContext value={rootStore}>{content}</RootStoreContext>
    </ServicesContext>
  )
}

function updateFrame(): void {
  const isLandscape = device.isLandscape && !(device.isLockVisible && device.isPortraitLocked)
  frameElement?.classList.toggle("landscape", isLandscape)
}
