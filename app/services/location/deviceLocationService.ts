import { PermissionsAndroid } from "react-native"
import GetLocation, { isLocationError, type LocationErrorCode } from "react-native-get-location"

import type { EventLocation, LocationFailure } from "@core/intruder/location"

import type { LocationAccuracy, LocationService } from "./LocationService"

const REQUIRED_PERMISSIONS = {
  coarse: PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  fine: PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
}

const FAILURES_BY_CODE: Partial<Record<LocationErrorCode, LocationFailure>> = {
  TIMEOUT: "timeout",
  UNAUTHORIZED: "noPermission",
  UNAVAILABLE: "turnedOff",
}

async function requestLocation(
  accuracy: LocationAccuracy,
  timeoutMs: number
): Promise<EventLocation> {
  // The library would ask for a missing permission, in front of the intruder.
  if (!(await PermissionsAndroid.check(REQUIRED_PERMISSIONS[accuracy]))) {
    return { kind: "missing", reason: "noPermission" }
  }
  try {
    const position = await GetLocation.getCurrentPosition({
      enableHighAccuracy: accuracy === "fine",
      timeout: timeoutMs,
    })
    const { latitude, longitude } = position
    return {
      kind: "found",
      latitude,
      longitude,
      accuracyM: position.accuracy,
      locatedAt: Date.now(),
    }
  } catch (error) {
    const reason = isLocationError(error) && FAILURES_BY_CODE[error.code]
    if (!reason) throw error
    return { kind: "missing", reason }
  }
}

export const deviceLocationService: LocationService = { requestLocation }
