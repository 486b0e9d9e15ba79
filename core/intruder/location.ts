import { z } from "zod"

import { TimestampSchema } from "../time/timestamp"

/** Five decimal places resolve about one metre. */
const COORDINATE_DECIMAL_COUNT = 5

const LocationFixSchema = z.object({
  kind: z.literal("found"),
  latitude: z.number(),
  longitude: z.number(),
  accuracyM: z.number().nonnegative(),
  locatedAt: TimestampSchema,
})
export type LocationFix = z.infer<typeof LocationFixSchema>

const MissingLocationSchema = z.object({
  kind: z.literal("missing"),
  /** "unfinished" means that the request is pending, or that the process ended before its result. */
  reason: z.enum(["noPermission", "turnedOff", "timeout", "unfinished"]),
})
export type LocationFailure = z.infer<typeof MissingLocationSchema>["reason"]

export const EventLocationSchema = z.discriminatedUnion("kind", [
  LocationFixSchema,
  MissingLocationSchema,
])
export type EventLocation = z.infer<typeof EventLocationSchema>

/** Returns `next`, unless that would replace a fix with a failure. */
export function mergeLocations(previous: EventLocation | null, next: EventLocation): EventLocation {
  return previous?.kind === "found" && next.kind === "missing" ? previous : next
}

/** Returns the fix with the smaller error radius, or `first` when neither is a fix. */
export function selectMoreAccurate(first: EventLocation, second: EventLocation): EventLocation {
  if (second.kind === "missing") return first
  return first.kind === "found" && first.accuracyM < second.accuracyM ? first : second
}

export function formatCoordinates({ latitude, longitude }: LocationFix, separator = ", "): string {
  return [latitude, longitude]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(separator)
}

/** The URL opens the Maps app where it is installed, and a web page elsewhere. */
export function createMapUrl(fix: LocationFix): string {
  const query = encodeURIComponent(formatCoordinates(fix, ","))
  return `https://www.google.com/maps/search/?api=1&query=${query}`
}
