import type { EventLocation } from "@core/intruder/location"

/** "coarse" comes from networks, quickly and indoors. "fine" can need satellites, but no network. */
export type LocationAccuracy = "coarse" | "fine"

export interface LocationService {
  /** Never shows a prompt. Callers run one request at a time, because a new one cancels the last. */
  requestLocation(accuracy: LocationAccuracy, timeoutMs: number): Promise<EventLocation>
}
