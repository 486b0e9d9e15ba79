import type {
  CameraFactory,
  CameraSession,
  CameraSessionConnection,
  CapturePhotoSettings,
  PhotoOutputOptions,
} from "react-native-vision-camera"

import { computeRemainingMs, createDeadline, type Deadline } from "@core/time/deadline"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { deviceClock } from "@/services/clock/deviceClock"
import { logRejection } from "@/utils/logger"

const CAPTURE_TIMEOUT_MS = 6_000
const CLOSE_TIMEOUT_MS = 1_000
const AUTO_EXPOSURE_DELAY_MS = 800

const OUTPUT_OPTIONS: PhotoOutputOptions = {
  targetResolution: { width: 1440, height: 1920 },
  containerFormat: "jpeg",
  quality: 0.95,
  qualityPrioritization: "balanced",
}
const CAPTURE_SETTINGS: CapturePhotoSettings = { flashMode: "off", enableShutterSound: false }

/** Resolves with the path of a JPEG whose orientation is in its EXIF data. */
export async function captureFrontPhoto(cameraFactory: CameraFactory): Promise<string> {
  const deadline = createDeadline(deviceClock.getInstant(), CAPTURE_TIMEOUT_MS)
  const output = cameraFactory.createPhotoOutput(OUTPUT_OPTIONS)
  const connection: CameraSessionConnection = {
    input: "front",
    outputs: [{ output, mirrorMode: "off" }],
    constraints: [],
  }
  const orientationManager = cameraFactory.createOrientationManager("device")
  const pendingSession = cameraFactory.createCameraSession(false)

  try {
    orientationManager.startOrientationUpdates((orientation) => {
      output.outputOrientation = orientation
    })
    // The deadline applies to each step, so that no step starts after a timeout.
    const session = await applyDeadline(pendingSession, deadline)
    await applyDeadline(session.configure([connection]), deadline)
    await applyDeadline(startSession(session), deadline)
    await applyDeadline(deviceClock.waitFor(AUTO_EXPOSURE_DELAY_MS), deadline)
    const photo = await applyDeadline(output.capturePhotoToFile(CAPTURE_SETTINGS, {}), deadline)
    return photo.filePath
  } finally {
    orientationManager.stopOrientationUpdates()
    // dispose() unbinds every session's camera, so it must precede the next capture. A failure to
    // close does not discard the photo.
    const closing = applyTimeout(pendingSession.then(closeSession), CLOSE_TIMEOUT_MS, deviceClock)
    await logRejection("Closing the camera", closing)
  }
}

function applyDeadline<T>(operation: Promise<T>, deadline: Deadline): Promise<T> {
  const remainingMs = computeRemainingMs(deadline, deviceClock.getInstant())
  return applyTimeout(operation, remainingMs, deviceClock)
}

/** Resolves when the camera is open. `session.start()` resolves before that. */
function startSession(session: CameraSession): Promise<void> {
  return new Promise((resolve, reject) => {
    session.addOnStartedListener(resolve)
    session.addOnErrorListener(reject)
    session.start().catch(reject)
  })
}

async function closeSession(session: CameraSession): Promise<void> {
  try {
    await session.stop()
  } finally {
    session.dispose()
  }
}
