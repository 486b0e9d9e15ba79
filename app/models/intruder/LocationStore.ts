import { getEnv, type Instance, types } from "mobx-state-tree"

import { type EventLocation, mergeLocations, selectMoreAccurate } from "@core/intruder/location"
import { applyTimeout } from "@/services/clock/applyTimeout"
import type { LocationAccuracy } from "@/services/location/LocationService"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"

const MAX_ALERT_DELAY_MS = 10_000
const REQUEST_TIMEOUTS_MS = { coarse: 4_000, fine: 30_000 }
/** Added to a request's own timeout, in case the service does not report it. */
const TIMEOUT_MARGIN_MS = 1_000
const SUFFICIENT_ACCURACY_M = 50
const UNFINISHED: EventLocation = { kind: "missing", reason: "unfinished" }

type Dependencies = Environment & {
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
}

type Lookup = { firstResult: Promise<EventLocation>; finalResult: Promise<EventLocation> }

/** Adds the phone's position to events: first a quick one, then a more accurate one. */
const LocationModel = types.model("LocationStore").actions((self) => {
  const { clock, intruderLogStore, intruderSettings, location } = getEnv<Dependencies>(self)
  /** Overlapping captures share it, because a second request would cancel the first. */
  let activeLookup: Lookup | null = null

  async function requestLocation(accuracy: LocationAccuracy): Promise<EventLocation> {
    const timeoutMs = REQUEST_TIMEOUTS_MS[accuracy]
    try {
      const request = location.requestLocation(accuracy, timeoutMs)
      return await applyTimeout(request, timeoutMs + TIMEOUT_MARGIN_MS, clock)
    } catch (error) {
      logError(`Requesting a ${accuracy} location`, error)
      return UNFINISHED
    }
  }

  async function refineLocation(coarse: EventLocation): Promise<EventLocation> {
    if (coarse.kind === "found" && coarse.accuracyM <= SUFFICIENT_ACCURACY_M) return coarse
    return selectMoreAccurate(coarse, await requestLocation("fine"))
  }

  function startLookup(): Lookup {
    const firstResult = requestLocation("coarse")
    const finalResult = firstResult.then(refineLocation).finally(() => (activeLookup = null))
    return { firstResult, finalResult }
  }

  function setLocation(eventId: string, result: EventLocation): void {
    intruderLogStore.updateEvent(eventId, (event) => ({
      location: mergeLocations(event.location, result),
    }))
  }

  async function applyLookup(eventId: string, { firstResult, finalResult }: Lookup): Promise<void> {
    setLocation(eventId, UNFINISHED)
    const firstLocation = await firstResult
    if (firstLocation.kind === "found") setLocation(eventId, firstLocation)
    setLocation(eventId, await finalResult)
  }

  /** Resolves within 10 s, and never rejects. A later result still reaches the event. */
  async function locateEvent(eventId: string): Promise<void> {
    if (!intruderSettings.value.locationEnabled) return
    activeLookup ??= startLookup()
    await Promise.race([applyLookup(eventId, activeLookup), clock.waitFor(MAX_ALERT_DELAY_MS)])
  }

  return { locateEvent }
})

export type LocationStore = Instance<typeof LocationModel>

export function createLocationStore(dependencies: Dependencies): LocationStore {
  return LocationModel.create({}, dependencies)
}
