import { type AttemptCounts, listMethods, sumAttempts } from "@core/intruder/attemptCounts"
import { createMapUrl, type EventLocation, formatCoordinates } from "@core/intruder/location"
import { i18n } from "@/i18n"

import { formatList } from "./formatList"

const METERS_PER_KILOMETER = 1_000

/** "headline" addresses the owner. In "sharedHeadline", the owner speaks. */
export function describeHeadline(
  counts: AttemptCounts,
  voice: "headline" | "sharedHeadline" = "headline"
): string {
  const count = sumAttempts(counts)
  if (!counts.pinChange) return i18n.t(`intruder.${voice}.unlock`, { count })
  return i18n.t(`intruder.${voice}.${counts.pinChange === count ? "pinChange" : "both"}`, { count })
}

/** For example, "5 gestures, 1 recovery PIN". */
export function describeAttempts(counts: AttemptCounts): string {
  const descriptions = listMethods(counts).map((method) =>
    i18n.t(`intruder.methodCount.${method}`, { count: counts[method] ?? 0 })
  )
  return formatList(descriptions)
}

/** For example, "Gesture · 3 attempts", or the result of describeAttempts for several methods. */
export function summarizeAttempts(counts: AttemptCounts): string {
  const methods = listMethods(counts)
  if (methods.length !== 1) return describeAttempts(counts)
  const method = i18n.t(`intruder.method.${methods[0]}`)
  return i18n.t("intruder.summary", { method, count: sumAttempts(counts) })
}

/** Rounds up, so that the stated radius is never smaller than the reported one. */
export function formatDistance(distanceM: number): string {
  const meters = Math.max(Math.ceil(distanceM), 1)
  if (meters < METERS_PER_KILOMETER) return i18n.t("intruder.location.meters", { distance: meters })
  const kilometers = Math.ceil((10 * meters) / METERS_PER_KILOMETER) / 10
  return i18n.t("intruder.location.kilometers", { distance: kilometers })
}

/** Plain-text lines with the coordinates, accuracy and map link, or the reason for none. */
export function describeLocation(location: EventLocation): string {
  if (location.kind === "missing") {
    const reason = i18n.t(`intruder.locationFailure.${location.reason}`)
    return i18n.t("intruder.location.missingText", { reason })
  }
  return i18n.t("intruder.location.foundText", {
    coordinates: formatCoordinates(location),
    distance: formatDistance(location.accuracyM),
    url: createMapUrl(location),
  })
}
