import { createRecording } from "@core/gesture/enrollment"
import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { createAlert, type MailAlert } from "@core/mail/mailAlert"
import { PRESET_SERVERS } from "@core/mail/providers"
import type { SmtpAccount } from "@core/mail/smtpAccount"
import { createDeadline } from "@core/time/deadline"
import { INITIAL_TIME_PIN_CONFIG } from "@core/timePin/timePin"
import type { RootStore } from "@/models/RootStore"

import { type Device, getDeviceInstant, updateDevice } from "../device"
import { createFile } from "../standIns/fileStore"
import { createDrawing, createSamples, type ShapeName } from "./drawings"
import { createPortraitUri } from "./pictures"
import { SAMPLE_POSITION } from "./position"
import { createProtectedStatus } from "./systemStatus"

export const SAMPLE_RECOVERY_PIN = "482916"

/** Computed with Python's hashlib. RecoveryPinVerifier's Kotlin tests use the same vector. */
export const SAMPLE_RECOVERY_PIN_RECORD = {
  hash: "19e7c23c03d6d00793e4948c5290ffc01c3b6c09b5d7c5e226a6773291ef776d",
  salt: "000102030405060708090a0b0c0d0e0f",
  iterationCount: 1_000,
  pinLength: 6,
}

export const SAMPLE_ACCOUNT: SmtpAccount = {
  ...PRESET_SERVERS.gmail,
  provider: "gmail",
  address: "sender@example.com",
  username: "sender@example.com",
  password: "sample-app-password",
}

export const ALL_GRANTS = {
  overlay: true,
  accessibility: true,
  camera: true,
  notifications: true,
  location: true,
  notificationAccess: true,
}

const MINUTE_MS = 60_000
const PHOTO_INTERVAL_MS = 23_000

type SampleEvent = Pick<IntruderEvent, "attemptCounts"> & {
  ageMinutes: number
  photoCount: number
  shapes?: ShapeName[]
  hasLocation?: boolean
  alert?: Partial<MailAlert>
}

const SAMPLE_EVENTS: SampleEvent[] = [
  {
    ageMinutes: 203,
    attemptCounts: { gesture: 3 },
    shapes: ["I", "L", "O"],
    hasLocation: true,
    photoCount: 1,
    alert: { status: "sent", sendAttemptCount: 1 },
  },
  {
    ageMinutes: 468,
    attemptCounts: { timePin: 6 },
    photoCount: 2,
    alert: { sendAttemptCount: 5, lastFailure: "serverBusy" },
  },
  {
    ageMinutes: 4_232,
    attemptCounts: { recovery: 3 },
    photoCount: 1,
    alert: { status: "failed", sendAttemptCount: 6, lastFailure: "wrongCredentials" },
  },
  { ageMinutes: 5_115, attemptCounts: { gesture: 4 }, photoCount: 0 },
]

/** Sets up a new installation the way an owner would have after a few days. */
export async function loadSampleOwner(rootStore: RootStore, device: Device): Promise<void> {
  const {
    gestureStore,
    lockSettings,
    lockStore,
    permissionStore,
    recoveryPinStore,
    timePinSettings,
  } = rootStore.lock
  const { intruderLogStore, intruderSettings, mailAccountStore, wrongDrawingStore } =
    rootStore.intruder
  updateDevice(device, {
    grants: ALL_GRANTS,
    systemStatus: createProtectedStatus(Date.now() - 23 * MINUTE_MS),
  })
  await permissionStore.refreshGrants()
  await recoveryPinStore.savePin(SAMPLE_RECOVERY_PIN)
  await mailAccountStore.saveAccount(SAMPLE_ACCOUNT)

  await gestureStore.addGesture("Loops", createRecording("single", createSamples("loops")))
  await gestureStore.addGesture("Z", createRecording("single", createSamples("Z")))
  await gestureStore.addGesture("Cross", createRecording("multi", createSamples("X")))
  timePinSettings.updateValue({ config: { ...INITIAL_TIME_PIN_CONFIG, preset: "revAll" } })
  lockSettings.updateValue({ unlockMode: "both", isOnboardingComplete: true })
  intruderSettings.updateValue({ email: "owner@example.com", lastSendResult: "sent" })
  SAMPLE_EVENTS.forEach((sample, index) => {
    const event = createEvent(device, sample, index)
    const drawings = (sample.shapes ?? []).map((shape) => createDrawing(shape))
    intruderLogStore.putEvent(event)
    wrongDrawingStore.setDrawings(event.id, drawings)
  })

  await lockStore.setEnabled(true)
  await rootStore.storageStatusStore.flushWrites()
}

function createEvent(device: Device, sample: SampleEvent, index: number): IntruderEvent {
  const { ageMinutes, attemptCounts, photoCount, hasLocation, alert } = sample
  const now = Date.now() + device.clockOffsetMs
  const occurredAt = now - ageMinutes * MINUTE_MS
  const photoPaths = Array.from({ length: photoCount }, () =>
    createFile(device, createPortraitUri(index), "photos")
  )
  const queuedAlert = {
    ...createAlert(`alert-${index}`, { capturedAt: occurredAt, attemptCounts }),
    photoPath: photoPaths[0],
    retryDeadline: createDeadline(getDeviceInstant(device), 90 * MINUTE_MS),
  }
  return {
    id: `event-${index}`,
    occurredAt,
    sortKey: null,
    attemptCounts,
    photos: photoPaths.map((path, photoIndex) => ({
      path,
      takenAt: occurredAt + photoIndex * PHOTO_INTERVAL_MS,
    })),
    location: hasLocation ? { kind: "found", ...SAMPLE_POSITION, locatedAt: occurredAt } : null,
    photoFailure: photoCount === 0 ? "noPermission" : null,
    alerts: alert ? [{ ...queuedAlert, ...alert }] : [],
    isNew: index === 0,
    noticeNumber: 0,
  }
}
