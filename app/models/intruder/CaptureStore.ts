import { when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import { nanoid } from "nanoid"

import { isWithinEvent } from "@core/intruder/intruderEvent"
import type { FailedAttempt } from "@core/unlock/attempt"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { CameraStore, PhotoResult } from "./CameraStore"
import type { IntruderLogStore } from "./IntruderLogStore"
import type { IntruderSettings } from "./intruderSettings"
import type { MailQueueStore } from "./MailQueueStore"

type Dependencies = Environment & {
  cameraStore: CameraStore
  intruderLogStore: IntruderLogStore
  intruderSettings: StoredValue<IntruderSettings>
  mailQueueStore: MailQueueStore
}

/** Turns consecutive failures into intruder events, photos and alerts. */
const CaptureModel = types
  .model("CaptureStore")
  .volatile(() => ({ isLoaded: false }))
  .actions((self) => ({
    completeLoading(): void {
      self.isLoaded = true
    },
  }))
  .actions((self) => {
    const {
      cameraStore,
      intruderLogStore,
      intruderSettings,
      mailQueueStore,
      fileStore,
      persistence,
    } = getEnv<Dependencies>(self)
    const capture = persistence.openValue("capture", { openEventId: null, recordedFailureCount: 0 })

    async function loadCapture(): Promise<void> {
      await capture.loadValue()
      // The next failure may join this event, so it cannot wait for the rest of the log.
      const { openEventId } = capture.value
      if (openEventId) await intruderLogStore.loadEvent(openEventId)
      self.completeLoading()
    }

    /** The lock does not wait for this store, so a failure can precede its loading. */
    async function recordFailure(attempt: FailedAttempt): Promise<void> {
      await when(() => self.isLoaded && intruderSettings.isLoaded)
      const { failedCount } = attempt
      const hasCountRestarted = failedCount <= capture.value.recordedFailureCount
      if (hasCountRestarted) capture.updateValue({ openEventId: null, recordedFailureCount: 0 })
      if (!intruderSettings.value.enabled) return

      const isCaptureDue = failedCount % intruderSettings.value.threshold === 0
      const eventId = findOpenEventId(attempt) ?? (isCaptureDue ? createEvent(attempt) : null)
      if (eventId === null) return

      const newFailureCount = failedCount - capture.value.recordedFailureCount
      intruderLogStore.updateEvent(eventId, ({ attempts }) => ({
        attempts: attempts + newFailureCount,
        seen: false,
      }))
      capture.updateValue({ openEventId: eventId, recordedFailureCount: failedCount })
      if (isCaptureDue) await captureIntruder(eventId, attempt)
    }

    function findOpenEventId({ time }: FailedAttempt): string | null {
      const event = intruderLogStore.findEvent(capture.value.openEventId)
      return event && isWithinEvent(event, time.epochMs) ? event.id : null
    }

    function createEvent({ method, time }: FailedAttempt): string {
      const id = nanoid()
      intruderLogStore.addEvent({
        id,
        occurredAt: time.epochMs,
        method,
        attempts: 0,
        photoPaths: [],
        photoFailure: null,
        alerts: [],
        seen: false,
      })
      return id
    }

    async function captureIntruder(eventId: string, attempt: FailedAttempt): Promise<void> {
      const alertId = intruderSettings.value.emailEnabled
        ? mailQueueStore.enqueueAlert(eventId)
        : null
      // The event and its alert reach storage first, in case the camera crashes the process.
      await persistence.waitForWrites()

      const photo: PhotoResult = attempt.isFromFallback
        ? { path: null, failure: "fallback" }
        : await cameraStore.captureStoredPhoto()

      intruderLogStore.updateEvent(eventId, ({ photoPaths }) =>
        photo.path === null
          ? { photoFailure: photo.failure }
          : { photoPaths: [...photoPaths, photo.path] }
      )
      if (alertId) mailQueueStore.releaseAlert(eventId, alertId, photo.path)

      const wasEventDeleted = !intruderLogStore.findEvent(eventId)
      if (wasEventDeleted && photo.path) await fileStore.removeFile(photo.path)
    }

    return { loadCapture, recordFailure }
  })

export type CaptureStore = Instance<typeof CaptureModel>

export function createCaptureStore(dependencies: Dependencies): CaptureStore {
  return CaptureModel.create({}, dependencies)
}
